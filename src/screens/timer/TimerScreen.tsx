import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LoadGate,
  Screen,
  type IconButtonProps,
} from '../../components/common';
import { AlertAccessBanner } from '../../components/timer/AlertAccessBanner';
import { FocusSettingsSheet } from '../../components/timer/FocusSettingsSheet';
import { FocusView } from '../../components/timer/FocusView';
import { ModeBar } from '../../components/timer/ModeBar';
import { PresetFormSheet } from '../../components/timer/PresetFormSheet';
import { PresetListSheet } from '../../components/timer/PresetListSheet';
import { StopwatchView } from '../../components/timer/StopwatchView';
import { TimersView } from '../../components/timer/TimersView';
import { useStores } from '../../context/StoresContext';
import { listUpcomingAlerts } from '../../domain/timer/alerts';
import { formatLapTable } from '../../domain/timer/format';
import { useActivitySummary } from '../../hooks/timer/useActivitySummary';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useTextActions } from '../../hooks/useTextActions';
import type { ScreenProps } from '../../types/navigation';
import type { Preset, TimerMode } from '../../types/timer';

export function TimerScreen(props: ScreenProps<'Timer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadGate sources={[useStores().timer]} screenTitle={t('tools.timer')}>
      <LoadedTimerScreen {...props} />
    </LoadGate>
  );
}

function LoadedTimerScreen({
  navigation,
  route,
}: ScreenProps<'Timer'>): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  const state = useTimerState();
  const { primaryActivity } = useActivitySummary();
  const [defaultMode] = useState(primaryActivity?.mode ?? 'timer');
  const [openSheet, setOpenSheet] = useState<'presets' | 'focusSettings'>();
  const [presetForm, setPresetForm] = useState<{ preset?: Preset }>();
  const mode = route.params?.mode ?? defaultMode;
  const { splitsMs } = state.stopwatch;
  const hasUpcomingAlert = listUpcomingAlerts(state).some(
    alert => alert.mode === mode,
  );

  const statisticsAction: IconButtonProps = {
    icon: 'stats-chart-outline',
    label: t('timer.statistics.title'),
    onPress: () => navigation.navigate('FocusStatistics'),
  };
  const actionsByMode: Record<TimerMode, IconButtonProps[]> = {
    timer: [
      {
        icon: 'bookmarks-outline',
        label: t('timer.presets.manage'),
        onPress: () => setOpenSheet('presets'),
      },
      statisticsAction,
    ],
    focus: [
      {
        icon: 'options-outline',
        label: t('timer.focus.settings'),
        onPress: () => setOpenSheet('focusSettings'),
      },
      statisticsAction,
    ],
    stopwatch: [
      {
        icon: 'share-outline',
        label: t('timer.laps.share'),
        isDisabled: splitsMs.length === 0,
        onPress: () => shareText(formatLapTable(splitsMs)),
      },
    ],
  };

  return (
    <Screen title={t('tools.timer')} actions={actionsByMode[mode]}>
      <ModeBar
        mode={mode}
        onChange={nextMode => navigation.setParams({ mode: nextMode })}
      />
      {hasUpcomingAlert && <AlertAccessBanner />}
      {mode === 'timer' && <TimersView />}
      {mode === 'focus' && <FocusView />}
      {mode === 'stopwatch' && <StopwatchView />}
      {openSheet === 'presets' && (
        <PresetListSheet
          onEdit={preset => setPresetForm({ preset })}
          onClosed={() => setOpenSheet(undefined)}
        />
      )}
      {presetForm && (
        <PresetFormSheet
          preset={presetForm.preset}
          onClosed={() => {
            setPresetForm(undefined);
            setOpenSheet('presets');
          }}
        />
      )}
      {openSheet === 'focusSettings' && (
        <FocusSettingsSheet onClosed={() => setOpenSheet(undefined)} />
      )}
    </Screen>
  );
}
