import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { TimerMode } from '../../types/timer';
import { KeepAwakeButton, SegmentedControl, TopBar } from '../common';

type ModeBarProps = { mode: TimerMode; onChange: (mode: TimerMode) => void };

const MODES: TimerMode[] = ['timer', 'focus', 'stopwatch'];

export function ModeBar({ mode, onChange }: ModeBarProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <TopBar>
      <View style={styles.row}>
        <View style={styles.modes}>
          <SegmentedControl
            options={MODES.map(value => ({
              value,
              label: t(`timer.modes.${value}`),
            }))}
            value={mode}
            onChange={onChange}
          />
        </View>
        {isLandscape && <KeepAwakeButton key={mode} />}
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  modes: { flex: 1 },
});
