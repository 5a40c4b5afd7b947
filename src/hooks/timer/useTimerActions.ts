import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { STOPWATCH_ID } from '../../domain/timer/actions';
import { formatTimerName } from '../../domain/timer/format';
import { MAX_PRESET_COUNT, MAX_TIMER_COUNT } from '../../domain/timer/limits';
import type { Countdown, Preset, Timer } from '../../types/timer';
import { createId } from '../../utils/id';
import { truncateText } from '../../utils/text';
import { showErrorToast, showUndoToast } from '../../utils/toast';

type TimerActions = {
  /** Pauses the activity when `status` is `running`, and starts it otherwise. */
  toggleActivity: (id: string, status: Countdown['status']) => void;
  addTimer: (timer: Omit<Preset, 'id'>) => void;
  deleteTimer: (timer: Timer) => void;
  deletePreset: (preset: Preset) => void;
  /** Runs `addItem` if `list` has room for one more, and shows its limit otherwise. */
  runWithinLimit: (list: 'timers' | 'presets', addItem: () => void) => void;
};

const LIMITS = {
  timers: { maxCount: MAX_TIMER_COUNT, messageKey: 'timer.errors.timerLimit' },
  presets: {
    maxCount: MAX_PRESET_COUNT,
    messageKey: 'timer.errors.presetLimit',
  },
} as const;

/** The timer store's actions that come with a permission prompt or a toast. */
export function useTimerActions(): TimerActions {
  const { t } = useTranslation();
  const { permission, timer: store } = useStores();
  const { dispatchAction } = store;

  function requestNotifications(): void {
    const { notifications = 'undetermined' } = permission.statuses.getState();
    if (notifications === 'undetermined') {
      void permission.requestPermission('notifications');
    }
  }

  function runWithinLimit(
    list: keyof typeof LIMITS,
    addItem: () => void,
  ): void {
    const { maxCount, messageKey } = LIMITS[list];
    if (store.state.getState()[list].length < maxCount) {
      addItem();
    } else {
      showErrorToast(t(messageKey, { maxCount }));
    }
  }

  function formatDeletion(item: Preset): string {
    return t('common.deleted', { title: truncateText(formatTimerName(item)) });
  }

  return {
    runWithinLimit,
    toggleActivity(id, status) {
      const type = status === 'running' ? 'pause' : 'start';
      dispatchAction({ type, id });
      if (type === 'start' && id !== STOPWATCH_ID) {
        requestNotifications();
      }
    },
    addTimer(timer) {
      dispatchAction({ type: 'addTimer', ...timer, id: createId() });
      requestNotifications();
    },
    deleteTimer(timer) {
      dispatchAction({ type: 'removeTimer', id: timer.id });
      showUndoToast(formatDeletion(timer), () =>
        runWithinLimit('timers', () =>
          dispatchAction({ type: 'restoreTimer', timer }),
        ),
      );
    },
    deletePreset(preset) {
      dispatchAction({ type: 'removePreset', id: preset.id });
      showUndoToast(formatDeletion(preset), () =>
        runWithinLimit('presets', () =>
          dispatchAction({ type: 'savePreset', preset }),
        ),
      );
    },
  };
}
