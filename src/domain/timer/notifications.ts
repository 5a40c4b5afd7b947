import { i18n } from '../../i18n';
import type { PlannedNotification } from '../../types/notification';
import type { ClockReading, TimerState } from '../../types/timer';
import { formatDate } from '../../utils/formatting';
import { listActivities } from './activities';
import { listDueAlerts, listUpcomingAlerts, type Alert } from './alerts';
import { getWallTime } from './clock';

/** Every combination of actions that an alarm can have. iOS registers them in advance. */
export const ALARM_ACTION_SETS = {
  standard: ['dismiss', 'extend'],
  withStart: ['dismiss', 'extend', 'start'],
} as const;

type PlanOptions = { isAppVisible: boolean; supportsCountdowns: boolean };

function planAlert(
  alert: Alert,
  kind: 'alarm' | 'countdown',
  clock: ClockReading,
): PlannedNotification {
  const fireAtMs = getWallTime(clock, alert.deadlineMs);
  return {
    id: `${kind}-${alert.id}`,
    kind,
    title: alert.title,
    body: i18n.t('timer.endedAt', { time: formatDate(fireAtMs, 'time') }),
    fireAtMs,
    url: `fudebako://${alert.mode}`,
    actions: ALARM_ACTION_SETS[alert.idlePhaseKind ? 'withStart' : 'standard'],
    targetId: alert.targetId,
  };
}

function planRunningCountdowns(state: TimerState): PlannedNotification[] {
  return listActivities(state).flatMap(({ id, mode, name, countdown }) => {
    if (countdown?.status !== 'running') {
      return [];
    }
    const fireAtMs = getWallTime(state.clock, countdown.deadlineMs);
    return {
      id: `countdown-${id}`,
      kind: 'countdown',
      title: name,
      body: i18n.t('timer.endsAt', { time: formatDate(fireAtMs, 'time') }),
      fireAtMs,
      url: `fudebako://${mode}`,
    };
  });
}

export function planTimerNotifications(
  state: TimerState,
  { isAppVisible, supportsCountdowns }: PlanOptions,
): PlannedNotification[] {
  // A visible app presents a due alert itself, so its notification is cancelled.
  const dueAlerts = isAppVisible ? [] : listDueAlerts(state);
  const alarms = [...dueAlerts, ...listUpcomingAlerts(state)].map(alert =>
    planAlert(alert, 'alarm', state.clock),
  );
  if (!supportsCountdowns) {
    return alarms;
  }
  return [
    ...alarms,
    ...planRunningCountdowns(state),
    // Android removes an alarm when its sound ends. This remains, and counts the overtime.
    ...dueAlerts
      .filter(alert => alert.mode === 'timer' || alert.idlePhaseKind)
      .map(alert => planAlert(alert, 'countdown', state.clock)),
  ];
}
