import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { blackTheme, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BlackThemeScope } from '../common';
import { DeskCalendar } from '../schedule/DeskCalendar';
import { WeatherChip } from '../weather/WeatherChip';
import { BatteryChip } from './BatteryChip';
import { BurnInShift } from './BurnInShift';
import { DeskDateTime } from './DeskDateTime';
import { DeskToolbar } from './DeskToolbar';

type DeskDisplayProps = { onOpenMenu: () => void };

/** The screen margin, as a fraction of the window's shorter side. */
const MARGIN_RATIO = 0.042;

export function DeskDisplay({ onOpenMenu }: DeskDisplayProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const margin = Math.round(Math.min(width, height) * MARGIN_RATIO);
  const padding = {
    paddingTop: Math.max(top, margin),
    paddingBottom: Math.max(bottom, margin),
    paddingHorizontal: Math.max(left, right, margin) + spacing.xs,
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
              <DeskDateTime />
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
