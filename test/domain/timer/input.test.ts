import {
  appendDigits,
  focusSettingsFormSchema,
  getDurationMs,
  isValidDuration,
  parseDigits,
  presetFormSchema,
} from '../../../src/domain/timer/input';

test.each([
  ['12', '3', '123'],
  ['', '00', ''],
  ['5', '00', '500'],
  ['12345', '00', '123450'],
  ['123456', '7', '123456'],
])('appendDigits(%j, %j) is %j', (digits, typedDigits, expected) => {
  expect(appendDigits(digits, typedDigits)).toBe(expected);
});

test.each([
  ['1', 1000],
  ['1230', 750_000],
  ['9000', 5_400_000],
  ['995959', 359_999_000],
])('the digits %s mean %i ms', (digits, expectedMs) => {
  expect(getDurationMs(parseDigits(digits))).toBe(expectedMs);
});

test.each([
  [0, false],
  [1000, true],
  [359_999_000, true],
  [360_000_000, false],
])('isValidDuration(%i) is %s', (durationMs, expected) => {
  expect(isValidDuration(durationMs)).toBe(expected);
});

describe('presetFormSchema', () => {
  const EMPTY_FORM = { label: '', hours: '', minutes: '', seconds: '' };

  test.each(['90', '９０', ' 90 ', '090'])(
    'reads %j as 90 minutes',
    minutes => {
      expect(presetFormSchema.parse({ ...EMPTY_FORM, minutes })).toEqual({
        label: '',
        durationMs: 5_400_000,
      });
    },
  );

  test.each([
    [{}, 'Enter a time from 1 second to 99:59:59.'],
    [{ hours: '99', minutes: '60' }, 'Enter a time from 1 second to 99:59:59.'],
    [{ minutes: '1.5' }, 'Enter a whole number from 0 to 999.'],
    [{ minutes: '1e2' }, 'Enter a whole number from 0 to 999.'],
    [{ minutes: '1', label: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
  ])('rejects %j', (values, expectedMessage) => {
    const { error } = presetFormSchema.safeParse({ ...EMPTY_FORM, ...values });
    expect(error.issues).toMatchObject([{ message: expectedMessage }]);
  });
});

test('focusSettingsFormSchema rejects a phase of 0 minutes', () => {
  const { error } = focusSettingsFormSchema.safeParse({
    workMinutes: '0',
    shortBreakMinutes: '5',
    longBreakMinutes: '15',
    roundCount: '4',
    isAutoStart: false,
  });
  expect(error.issues).toMatchObject([
    { path: ['workMinutes'], message: 'Enter a whole number from 1 to 180.' },
  ]);
});
