import edgeCases from '../../fixtures/formula-edge-cases.json';
import referenceCases from '../../fixtures/formulas.json';
import { evaluateToText } from '../../support/sheetEngine';

// The reference engines use binary floating point, so their last digits differ from ours.
function roundToTenDigits(text) {
  return /^-?[\d.]+$/.test(text) ? Number(text).toPrecision(10) : text;
}

describe('results that LibreOffice Calc, IronCalc and HyperFormula agree on', () => {
  test.each(referenceCases.cases)(
    '$formula is $expected',
    ({ formula, expected }) => {
      const actual = evaluateToText(formula, referenceCases.cells);

      expect(roundToTenDigits(actual)).toBe(roundToTenDigits(expected));
    },
  );
});

describe('decimal arithmetic, typed input and errors', () => {
  test.each(edgeCases.cases)(
    '$formula is $expected',
    ({ formula, expected }) => {
      expect(evaluateToText(formula, edgeCases.cells)).toBe(expected);
    },
  );
});
