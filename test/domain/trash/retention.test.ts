import { DAY_MS } from '../../../src/constants/time';
import {
  getRemainingDays,
  isExpired,
} from '../../../src/domain/trash/retention';

const TOMBSTONE = { deleted: true, updatedAt: 0, trashedAt: 100 * DAY_MS };
const SYNC_ON = { premium: true, syncEnabled: true };

test.each([
  [30, 100],
  [30, 100.5],
  [29, 101],
  [1, 129.5],
  [1, 200],
  [30, 0],
])(
  'getRemainingDays is %i on day %d for a deletion on day 100',
  (expectedDays, day) => {
    expect(getRemainingDays(TOMBSTONE, day * DAY_MS)).toBe(expectedDays);
  },
);

test.each([
  [false, 'just before 30 days', {}, 130 * DAY_MS - 1],
  [true, 'after 30 days', {}, 130 * DAY_MS],
  [
    false,
    'when the last sync was before the expiry',
    { ...SYNC_ON, lastSyncAt: 129 * DAY_MS },
    145 * DAY_MS,
  ],
  [false, 'when sync is on and has never completed', SYNC_ON, 145 * DAY_MS],
  [
    true,
    'when the last sync was after the expiry',
    { ...SYNC_ON, lastSyncAt: 131 * DAY_MS },
    145 * DAY_MS,
  ],
  [
    false,
    'when the last sync had a clock in the future',
    { ...SYNC_ON, lastSyncAt: 900 * DAY_MS },
    101 * DAY_MS,
  ],
])('isExpired is %s %s', (expectedResult, _description, settings, nowMs) => {
  expect(isExpired(TOMBSTONE, settings, nowMs)).toBe(expectedResult);
});
