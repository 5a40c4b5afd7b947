import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { blackTheme, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BlackThemeScope } from '../common';
import { DeskCalendar } from '../schedule/DeskCalendar';
import { WeatherChip } from '../weather/WeatherChip';
import { BatteryChip } from './BatteryChip';
import { BurnInShift } from './BurnInShift';
import { DeskClock } from './DeskClock';
import { DeskDate } from './DeskDate';
import { DeskToolbar } from './DeskToolbar';

type DeskDisplayProps = { onOpenMenu: () => void };

export function DeskDisplay({ onOpenMenu }: DeskDisplayProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(top, spacing.lg),
    paddingBottom: Math.max(bottom, spacing.lg),
    paddingHorizontal: Math.max(left, right, spacing.lg) + spacing.xs,
  };
  return (
    <BlackThemeScope>
      <View style={[styles.display, padding]}>
        <BurnInShift>
          <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
            <View
              style={
                isLandscape
                  ? styles.landscapeClockPane
                  : styles.portraitClockPane
              }
            >
              <View style={styles.chips}>
                <BatteryChip />
                <WeatherChip />
              </View>
              <DeskClock />
              <DeskDate />
            </View>
            <View style={styles.calendarPane}>
              <DeskCalendar />
            </View>
          </View>
          <DeskToolbar onOpenMenu={onOpenMenu} />
        </BurnInShift>
      </View>
    </BlackThemeScope>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, backgroundColor: blackTheme.colors.background },
  panes: {
    flex: 1,
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  landscapePanes: { flexDirection: 'row' },
  landscapeClockPane: { flex: 1.7 },
  portraitClockPane: { flex: 0.8 },
  calendarPane: { flex: 1 },
  chips: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
