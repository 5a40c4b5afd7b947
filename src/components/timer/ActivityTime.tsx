import type { ReactElement } from 'react';
import { SECOND_MS } from '../../constants/time';
import type { Activity } from '../../domain/timer/activities';
import { formatElapsed } from '../../domain/timer/format';
import { useElapsedTime } from '../../hooks/timer/useElapsedTime';
import { useRemainingText } from '../../hooks/timer/useRemainingText';
import type { Countdown, Stopwatch } from '../../types/timer';

type ActivityTimeProps = { activity: Activity };

/** The remaining or elapsed time, for use inside a `Text`. It updates by itself. */
export function ActivityTime({
  activity: { countdown, stopwatch },
}: ActivityTimeProps): ReactElement {
  return countdown ? (
    <RemainingTime countdown={countdown} />
  ) : (
    <ElapsedTime stopwatch={stopwatch} />
  );
}

function RemainingTime({ countdown }: { countdown: Countdown }): string {
  return useRemainingText(countdown);
}

function ElapsedTime({ stopwatch }: { stopwatch: Stopwatch }): string {
  return formatElapsed(useElapsedTime(stopwatch, SECOND_MS));
}
