import fc from 'fast-check';
import { getDisplayContent } from '../../src/domain/calculator/display';
import { applyKey, EMPTY_STATE } from '../../src/domain/calculator/state';

const NAMED_KEYS = {
  '(': 'parenthesis',
  ')': 'parenthesis',
  '⌫': 'backspace',
  C: 'clear',
};

function pressKeys(keys) {
  return getDisplayContent(
    [...keys].map(key => NAMED_KEYS[key] ?? key).reduce(applyKey, EMPTY_STATE),
  );
}

test.each([
  ['0.1+0.2=', '0.3'],
  ['2+3×4=', '14'],
  ['(2+3)×4=', '20'],
  ['2×(3+4=', '14'],
  ['−5×−3=', '15'],
  ['2−5=×2=', '−6'],
  ['100−10%=', '90'],
  ['900÷10%=', '9,000'],
  ['164+(265−20%)=', '376'],
  ['200×5%=', '10'],
  ['50%=', '0.5'],
  ['2÷3=', '0.666666666667'],
  ['1÷3=×3=', '1'],
  ['1÷3×3−1=', '0'],
  ['0×−1=', '0'],
  ['−0=', '0'],
  ['5=×2=', '10'],
  ['999999999999+1=', '1e+12'],
  ['1÷80000000000=', '1.25e-11'],
])('%s gives %s', (keys, expectedValue) => {
  expect(pressKeys(keys).value).toBe(expectedValue);
});

test.each([
  ['', '0'],
  ['007', '7'],
  ['.5.0', '0.50'],
  ['1234567.1234', '1,234,567.1234'],
  ['123⌫', '12'],
  ['1+2C', '0'],
  ['1+2=7', '7'],
  ['5=3', '3'],
  ['12×3', '36'],
  ['12×3+(', '36'],
  ['1÷0', ''],
])('while typing, "%s" shows "%s"', (keys, expectedValue) => {
  expect(pressKeys(keys).value).toBe(expectedValue);
});

test.each([
  ['5+×2', '5 × 2'],
  ['5×−+2', '5 + 2'],
  ['×2', '0 × 2'],
  ['2(3)4', '2 × (3) × 4'],
  ['1+(×2', '1 + (2'],
  ['5%%', '5%'],
  ['1+25=⌫', '1 + 2'],
])('%s builds the expression %s', (keys, expectedExpression) => {
  expect(pressKeys(keys).expression).toBe(expectedExpression);
});

test.each([
  ['1÷0=', 'divisionByZero'],
  ['1÷(1÷0)=', 'divisionByZero'],
  ['1÷(1÷3×3−1)=', 'divisionByZero'],
  [`${'999999999999999×'.repeat(21)}=`, 'overflow'],
])('%s fails with %s', (keys, expectedFailure) => {
  expect(pressKeys(keys).failure).toBe(expectedFailure);
});

test.each([
  ['123456789012345', '123456789012345'],
  ['(−1234', '-1234'],
  ['−(−5', '5'],
  ['2÷3=', '0.666666666667'],
])('%s is copied as %s', (keys, expectedText) => {
  expect(pressKeys(keys).clipboardText).toBe(expectedText);
});

test('no key sequence throws', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'019.+−×÷%(⌫='), {
        maxLength: 40,
        size: 'max',
      }),
      keys => {
        expect(() => pressKeys(keys)).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
