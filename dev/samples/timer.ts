import { range } from 'es-toolkit';
import moment from 'moment';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import type { FocusLogEntry } from '../../src/types/timer';
import type { SampleContext } from './sampleContext';

const WORK_MS = 25 * MINUTE_MS;
const REMAINING_MS = 18 * MINUTE_MS + 24 * SECOND_MS;
const HISTORY_DAY_COUNT = 35;

/** Sunday first. */
const SESSION_COUNTS_BY_WEEKDAY = [0, 6, 8, 4, 7, 5, 1];

const PRESETS = [
  { id: 'default3', minutes: 3, en: 'Tea', ja: 'お茶' },
  { id: 'nap', minutes: 20, en: 'Nap', ja: '仮眠' },
  { id: 'laundry', minutes: 45, en: 'Laundry', ja: '洗濯' },
];

function buildDayEntries(nowMs: number, daysAgo: number): FocusLogEntry[] {
  const firstEnd = moment(nowMs)
    .subtract(daysAgo, 'days')
    .startOf('day')
    .hour(8)
    .minute(55);
  const weeklyVariation = Math.floor(daysAgo / 7) % 3;
  const sessionCount = Math.max(
    SESSION_COUNTS_BY_WEEKDAY[firstEnd.day()] - weeklyVariation,
    0,
  );
  return range(sessionCount).map(index => {
    const endedAt = firstEnd.valueOf() + index * 35 * MINUTE_MS;
    return { id: `focus${endedAt - WORK_MS}`, endedAt, durationMs: WORK_MS };
  });
}

export async function addTimerSamples({
  stores: { collections, timer },
  language,
  nowMs,
  scale,
}: SampleContext): Promise<void> {
  collections.focusLog.putRecords(
    range(HISTORY_DAY_COUNT * scale)
      .flatMap(daysAgo => buildDayEntries(nowMs, daysAgo))
      .filter(({ endedAt }) => endedAt <= nowMs),
  );

  await timer.ensureLoaded();
  for (const { id, minutes, [language]: label } of PRESETS) {
    timer.dispatchAction({
      type: 'savePreset',
      preset: { id, label, durationMs: minutes * MINUTE_MS },
    });
  }
  // Paused, so that moving the preview's clock does not raise an alert.
  timer.dispatchAction({
    type: 'restoreFocus',
    focus: {
      ...timer.state.getState().focus,
      phase: {
        kind: 'work',
        round: 3,
        startedAt: nowMs - WORK_MS + REMAINING_MS,
        countdown: {
          status: 'paused',
          totalMs: WORK_MS,
          remainingMs: REMAINING_MS,
        },
      },
    },
  });
}
