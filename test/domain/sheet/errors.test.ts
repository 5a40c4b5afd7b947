import {
  explainError,
  FUNCTION_FAMILIES,
  getInputViolation,
  getSheetSizeBytes,
} from '../../../src/domain/sheet';
import { formula as strings } from '../../../src/i18n/formula';
import { evaluateInput, evaluateToText } from '../../support/sheetEngine';

const CELLS = {
  A1: '10',
  A2: 'pen',
  B1: '=1/0',
  C1: '=C2',
  C2: '=C1',
  C3: '=C2',
};

function buildNestedFormula(depth) {
  return `=${'ABS(-'.repeat(depth)}1${')'.repeat(depth)}`;
}

describe('explainError names the cell at fault', () => {
  test.each([
    ['=A1/A3', 'Can’t divide by A3, because it is zero or empty.'],
    ['=1/0/A1', 'The formula in H1 divides by zero.'],
    ['=SUM(A1:B5)', 'The formula in B1 divides by zero.'],
    ['=A1-1:00', 'Put the time in H1 in quotes, as in "1:00".'],
    ['=A1+A2', 'A2 holds text where a number is needed.'],
    ['=ROUND(A2,0)', 'A2 holds text where a number is needed.'],
    ['=A1*"x"', 'The formula in H1 can’t calculate with the text “x”.'],
    ['=#REF+1', 'The formula in H1 refers to a cell that is no longer there.'],
    [
      '=SUM(A101:A200)',
      'The formula in H1 refers to A101:A200, which is outside the sheet.',
    ],
    ['=SUM(H:H)', 'The formula in H1 refers to its own cell.'],
    ['=C3', 'C1 refers to C2, which leads back to C1.'],
    ['=MID("pen",1)', 'MID in H1 has too many or too few values.'],
    [
      '=合計(A1)',
      '“合計” in H1 is not a function or a cell. Check the spelling, or put text in quotes.',
    ],
  ])('%s: %s', (formula, expected) => {
    expect(explainError(evaluateInput(formula, CELLS))).toBe(expected);
  });
});

test.each(['=SUM()', '=ABS(1,2)', '=SUMIFS(A:A,B:B)', '=IFERROR(ABS(),0)'])(
  'a wrong number of arguments in %s is #ERROR',
  formula => {
    expect(evaluateToText(formula)).toBe('#ERROR');
  },
);

test.each(['arguments', 'descriptions'])(
  'the strings have the %s of every function',
  key => {
    const names = FUNCTION_FAMILIES.flatMap(family => family.functionNames);

    expect(Object.keys(strings.en[key])).toEqual(names);
  },
);

describe('limits', () => {
  test.each([
    ['5,000 characters', 'a'.repeat(5000), undefined],
    ['5,001 characters', 'a'.repeat(5001), 'tooLong'],
    ['50 levels', buildNestedFormula(50), undefined],
    ['51 levels', buildNestedFormula(51), 'tooDeep'],
  ])('getInputViolation for %s', (_, input, expected) => {
    expect(getInputViolation(input)).toBe(expected);
  });

  test('getSheetSizeBytes counts UTF-8 bytes', () => {
    expect(getSheetSizeBytes({ A1: 'pen', A2: '付箋' })).toBe(9);
  });

  test.each([
    ['50 levels', buildNestedFormula(50), '1'],
    ['4,000 opening parentheses', `=${'('.repeat(4000)}`, '#ERROR'],
    ['2,500 terms', `=1${'+1'.repeat(2499)}`, '2500'],
    ['more than 5,000 characters', `=1${'+1'.repeat(2500)}`, '#ERROR'],
    ['4,000 minus signs', `=${'-'.repeat(4000)}1`, '1'],
    ['4,000 percent signs', `=1${'%'.repeat(4000)}`, '0'],
    ['2,000 array operations', `=SUM(I:Z${'*1'.repeat(2000)})`, '#NUM'],
    ['a range scan per element', '=SUM(COUNTIF(I:Z,I:Z))', '#NUM'],
    ['100 wildcards', `=COUNTIF(A1,"${'*a'.repeat(100)}*b")`, '0'],
    ['a long concatenation', '=A1&"a"', '#VALUE'],
    ['a long substitution', '=SUBSTITUTE(A1,"a",A1)', '#VALUE'],
  ])('a formula with %s finishes', (_, formula, expected) => {
    expect(evaluateToText(formula, { A1: 'a'.repeat(5000) })).toBe(expected);
  });
});
