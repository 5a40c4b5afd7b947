import { minBy } from 'es-toolkit';
import { accents } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { i18n } from '../../i18n';
import type {
  Countdown,
  Stopwatch,
  Timer,
  TimerMode,
  TimerState,
} from '../../types/timer';
import { FOCUS_ID, STOPWATCH_ID } from './actions';
import { formatTimerName } from './format';
import { getStopwatchStatus } from './stopwatch';

export const PHASE_ACCENTS = {
  work: TOOLS.timer.accent,
  shortBreak: accents.emerald,
  longBreak: accents.sky,
};

type BaseActivity = {
  id: string;
  mode: TimerMode;
  name: string;
  accent: string;
};

export type CountdownActivity = BaseActivity & {
  countdown: Countdown;
  stopwatch?: undefined;
};

type StopwatchActivity = BaseActivity & {
  countdown?: undefined;
  stopwatch: Stopwatch;
};

/** A timer, the focus cycle or the stopwatch, in the form that lists and summaries share. */
export type Activity = CountdownActivity | StopwatchActivity;

export function getActivityStatus({
  countdown,
  stopwatch,
}: Activity): Countdown['status'] {
  return countdown ? countdown.status : getStopwatchStatus(stopwatch);
}

export function createTimerActivity(timer: Timer): CountdownActivity {
  const { id, countdown } = timer;
  return {
    id,
    mode: 'timer',
    name: formatTimerName(timer),
    accent: TOOLS.timer.accent,
    countdown,
  };
}

/** Whatever is running or paused, in an order that pausing does not change. */
export function listActivities({
  timers,
  focus,
  stopwatch,
}: TimerState): Activity[] {
  const { kind, countdown } = focus.phase;
  const activities: Activity[] = [
    {
      id: FOCUS_ID,
      mode: 'focus',
      name: i18n.t(`timer.phases.${kind}`),
      accent: PHASE_ACCENTS[kind],
      countdown,
    },
    ...timers.map(createTimerActivity),
    {
      id: STOPWATCH_ID,
      mode: 'stopwatch',
      name: i18n.t('timer.modes.stopwatch'),
      accent: TOOLS.timer.accent,
      stopwatch,
    },
  ];
  return activities.filter(activity =>
    ['running', 'paused'].includes(getActivityStatus(activity)),
  );
}

/** The countdown that ends first, or else the running stopwatch, or else the first activity. */
export function getPrimaryActivity<T extends Activity>(
  activities: readonly T[],
): T | undefined {
  const runningActivities = activities.filter(
    activity => getActivityStatus(activity) === 'running',
  );
  return (
    minBy(runningActivities, ({ countdown }) =>
      countdown?.status === 'running' ? countdown.deadlineMs : Number.MAX_VALUE,
    ) ?? activities[0]
  );
}
