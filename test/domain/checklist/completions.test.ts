import {
  createCompletionEntries,
  isDoneInPeriod,
  parseEpochDay,
} from '../../../src/domain/checklist';
import { completionLogSchema } from '../../../src/types/checklist';

const today = parseEpochDay('2027-01-08');
const period = { startDay: today, endDay: today + 1 };

function buildLog(deviceId, done, changedAt, date = '2027-01-08') {
  return { id: `item-${deviceId}`, entries: { [date]: { done, changedAt } } };
}

describe('isDoneInPeriod', () => {
  test.each([
    ['2027-01-07', false],
    ['2027-01-08', true],
    ['2027-01-10', true],
    ['2027-01-11', false],
  ])('on January 8, a completion dated %s gives %s', (date, expected) => {
    expect(isDoneInPeriod([buildLog('a', true, 1, date)], period, today)).toBe(
      expected,
    );
  });

  test('the latest changedAt wins across devices', () => {
    const logs = [buildLog('a', false, 20), buildLog('b', true, 10)];
    expect(isDoneInPeriod(logs, period, today)).toBe(false);
  });

  test.each([
    ['last', [buildLog('a', false, 10), buildLog('b', true, 10)]],
    ['first', [buildLog('b', true, 10), buildLog('a', false, 10)]],
  ])(
    'the greater device id breaks a tie when its log is %s',
    (_position, logs) => {
      expect(isDoneInPeriod(logs, period, today)).toBe(true);
    },
  );
});

describe('createCompletionEntries', () => {
  test('changedAt exceeds that of a device whose clock is ahead', () => {
    const change = { done: false, period, today, nowMs: 100 };
    expect(createCompletionEntries([buildLog('b', true, 900)], change)).toEqual(
      {
        '2027-01-08': { done: false, changedAt: 901 },
      },
    );
  });

  test('unchecking clears every date that counts and no other', () => {
    const logs = [
      buildLog('a', true, 1, '2027-01-07'),
      buildLog('b', true, 1, '2027-01-08'),
      buildLog('c', true, 1, '2027-01-09'),
    ];
    const entries = createCompletionEntries(logs, {
      done: false,
      period,
      today,
      nowMs: 100,
    });
    expect(Object.keys(entries)).toEqual(['2027-01-08', '2027-01-09']);
  });
});

test.each([
  [null],
  [[]],
  [{ '2027-01-08': null }],
  [{ '2027-01-08': { done: 1, changedAt: 1 } }],
])('the log schema rejects the entries %j', entries => {
  expect(completionLogSchema.shape.entries.safeParse(entries).success).toBe(
    false,
  );
});
