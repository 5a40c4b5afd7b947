import { orderBy } from 'es-toolkit';
import { i18n } from '../../i18n';
import type { Phase, Timer, TimerMode, TimerState } from '../../types/timer';
import { truncateText } from '../../utils/text';
import { FOCUS_ID } from './actions';
import { listPhaseChanges, type PhaseChange } from './focus';
import { formatTimerName } from './format';
import { ALERT_SOUND_MS } from './limits';
import { listCountdowns } from './state';

/** What the user is told at a deadline, in the app or by a notification. */
export type Alert = {
  /** The same before and after the deadline. */
  id: string;
  /** A timer's id or `FOCUS_ID`. */
  targetId: string;
  mode: TimerMode;
  title: string;
  deadlineMs: number;
  /** The kind of the next phase, when it has to be started by the user. */
  idlePhaseKind?: Phase['kind'];
};

function createPhaseAlert({
  deadlineMs,
  endedPhase,
  phase,
}: PhaseChange): Alert {
  return {
    id: `${FOCUS_ID}-${endedPhase.round}-${endedPhase.kind}`,
    targetId: FOCUS_ID,
    mode: 'focus',
    title:
      endedPhase.kind === 'longBreak'
        ? i18n.t('timer.alert.cycleDone')
        : i18n.t(`timer.alert.timeFor.${phase.kind}`),
    deadlineMs,
    idlePhaseKind: phase.countdown.status === 'idle' ? phase.kind : undefined,
  };
}

function listTimerAlerts(
  timers: Timer[],
  status: 'running' | 'ended',
): Alert[] {
  return timers.flatMap(timer => {
    const { id, countdown } = timer;
    if (countdown.status !== status) {
      return [];
    }
    const name = truncateText(formatTimerName(timer));
    return {
      id,
      targetId: id,
      mode: 'timer',
      title: i18n.t('timer.alert.timerDone', { name }),
      deadlineMs: countdown.deadlineMs,
    };
  });
}

/** The alerts that are due and not dismissed, latest first. */
export function listDueAlerts({ timers, focus }: TimerState): Alert[] {
  const { phase, endedPhase } = focus;
  const alerts = listTimerAlerts(timers, 'ended');
  if (endedPhase?.countdown.status === 'ended') {
    const { deadlineMs } = endedPhase.countdown;
    alerts.push(createPhaseAlert({ deadlineMs, endedPhase, phase }));
  }
  return orderBy(alerts, ['deadlineMs'], ['desc']);
}

export function listUpcomingAlerts({
  clock,
  timers,
  focus,
}: TimerState): Alert[] {
  return [
    ...listTimerAlerts(timers, 'running'),
    ...listPhaseChanges(focus, clock).map(createPhaseAlert),
  ];
}

/** A deadline up to `visibleSinceMs` has sounded as a notification, so the app stays silent. */
export function shouldSoundAlarm(
  state: TimerState,
  visibleSinceMs: number,
  nowMs: number,
): boolean {
  return listCountdowns(state).some(
    countdown =>
      countdown.status === 'ended' &&
      countdown.deadlineMs > visibleSinceMs &&
      nowMs < countdown.deadlineMs + ALERT_SOUND_MS,
  );
}

/** The next time at which an alert begins or its sound ends: Infinity when there is none. */
export function getNextAlertChangeMs(state: TimerState, nowMs: number): number {
  const timesMs = listCountdowns(state).map(countdown => {
    if (countdown.status === 'ended') {
      const soundEndMs = countdown.deadlineMs + ALERT_SOUND_MS;
      return soundEndMs > nowMs ? soundEndMs : Infinity;
    }
    return countdown.status === 'running' ? countdown.deadlineMs : Infinity;
  });
  return Math.min(...timesMs);
}
