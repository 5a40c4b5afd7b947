import {
  getRebootShiftMs,
  stabilizeReading,
} from '../../../src/domain/timer/clock';

const SAVED = { nowMs: 5000, wallOffsetMs: 100_000 };

test.each([
  ['no reboot', { nowMs: 9000, wallOffsetMs: 100_000 }, 0],
  ['a clock set forward', { nowMs: 9000, wallOffsetMs: 103_000 }, 0],
  ['a clock set back', { nowMs: 9000, wallOffsetMs: 20_000 }, 0],
  [
    'a reboot with a shorter uptime',
    { nowMs: 1000, wallOffsetMs: 107_000 },
    -7000,
  ],
  [
    'a reboot with a longer uptime',
    { nowMs: 9000, wallOffsetMs: 107_000 },
    -7000,
  ],
  [
    'a reboot and a clock set back',
    { nowMs: 1000, wallOffsetMs: 20_000 },
    -5000,
  ],
])(
  'without a boot id, getRebootShiftMs handles %s',
  (_situation, current, expectedMs) => {
    expect(getRebootShiftMs(SAVED, current)).toBe(expectedMs);
  },
);

test('an equal boot id rules out a reboot however far the clock moved', () => {
  expect(
    getRebootShiftMs(
      { ...SAVED, bootId: '1' },
      { nowMs: 9000, wallOffsetMs: 900_000, bootId: '1' },
    ),
  ).toBe(0);
});

test.each([
  [100_002, 100_000],
  [101_000, 101_000],
])(
  'stabilizeReading turns wallOffsetMs %i into %i',
  (wallOffsetMs, expectedMs) => {
    expect(
      stabilizeReading(SAVED, { nowMs: 9000, wallOffsetMs }).wallOffsetMs,
    ).toBe(expectedMs);
  },
);
