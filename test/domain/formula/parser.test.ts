import fc from 'fast-check';
import { parseFormula } from '../../../src/domain/formula/parser';

test('a reference node indexes the list of references', () => {
  expect(parseFormula('=B3')).toEqual({
    ast: { type: 'reference', index: 0 },
    references: [
      { range: { top: 2, left: 1, bottom: 2, right: 1 }, start: 1, end: 3 },
    ],
  });
});

test('the leading equals sign is optional', () => {
  expect(parseFormula('true').ast).toEqual({ type: 'boolean', value: true });
});

test.each([
  '=',
  '=(1',
  '=1)',
  '=()',
  '=1 2',
  '=1..2',
  '=*2',
  '="a',
  '=A1:',
  '={}',
  '={1,2;3}',
  '={A1}',
])('%s is a syntax failure', source => {
  expect(parseFormula(source)).toEqual({ failure: 'syntax' });
});

test('no input makes the parser throw', () => {
  const fragment = fc.constantFrom(
    ...'=+-*/^%&<>(){},;:."“$# 019eEAZ×あ',
    'A1',
    'SUM(',
    '#REF',
    'TRUE',
  );
  const source = fc.oneof(
    fc.string({ unit: fragment, maxLength: 20 }),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(source, text => {
      expect(() => parseFormula(text)).not.toThrow();
    }),
    { seed: 20270108, numRuns: 3000 },
  );
});
