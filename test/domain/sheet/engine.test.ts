import { range } from 'es-toolkit';
import {
  createSheetEngine,
  formatCellRef,
  getDisplayText,
} from '../../../src/domain/sheet';
import { FUNCTION_DEFINITIONS } from '../../../src/domain/sheet/functions';
import { buildEngine } from '../../support/sheetEngine';

const ALL_CELL_REFS = range(2600).map(index =>
  formatCellRef({
    rowIndex: index % 100,
    columnIndex: Math.floor(index / 100),
  }),
);

function getTexts(engine, ...cellRefs) {
  return cellRefs.map(cellRef => getDisplayText(engine.getValue(cellRef)));
}

afterEach(() => jest.restoreAllMocks());

describe('setCells', () => {
  test('returns only the cells whose value changed', () => {
    const engine = buildEngine({
      A1: '1',
      B1: '=A1*2',
      C1: '=SIGN(A1)',
      D1: '=5',
    });

    expect(engine.setCells({ A1: '2' })).toEqual(['A1', 'B1']);
  });

  test('returns a cell whose inherited format changed', () => {
    const engine = buildEngine({ A1: '500', B1: '=A1*2' });

    expect(engine.setCells({ A1: '¥500' })).toEqual(['A1', 'B1']);
  });

  test('evaluates only the dependents', () => {
    const engine = buildEngine({ B1: '=SUM(A1:A5)', B2: '=SUM(A6:A9)' });
    const evaluateSum = jest.spyOn(FUNCTION_DEFINITIONS.get('SUM'), 'evaluate');

    engine.setCells({ A5: '1' });

    expect(evaluateSum).toHaveBeenCalledTimes(1);
  });

  test('clears a cell given an empty string', () => {
    const engine = buildEngine({ A1: '=1' });

    engine.setCells({ A1: '' });

    expect(engine.getValue('A1')).toBeNull();
  });

  test('recalculates SUMIF for a cell that its short sum range implies', () => {
    const engine = buildEngine({ A2: 'ink', C1: '=SUMIF(A1:A2,"ink",B1)' });

    engine.setCells({ B2: '7' });

    expect(getTexts(engine, 'C1')).toEqual(['7']);
  });

  test('ignores a cell outside the grid', () => {
    expect(buildEngine({}).setCells({ A101: '1', AA1: '1' })).toEqual([]);
  });
});

test('a chain through every cell does not overflow the stack', () => {
  const entries = ALL_CELL_REFS.map((cellRef, index) => [
    cellRef,
    `=${ALL_CELL_REFS[index + 1] ?? 0}+1`,
  ]);

  expect(getTexts(buildEngine(Object.fromEntries(entries)), 'A1')).toEqual([
    '2600',
  ]);
});

test.each([
  ['=A2+1', '21'],
  ['=A2+10', '30'],
  ['=$a$2+1', '21'],
  ['=Ａ２+1', '21'],
  ['=A2:A3+1', '#VALUE'],
  ['=A200+1', '#REF'],
  ['=A2+1+', '#ERROR'],
  ['=9:05+1', '#ERROR'],
])('%s below a similar formula is %s', (formula, expected) => {
  const engine = buildEngine({ A1: '10', A2: '20', B1: '=A1+1', B2: formula });

  expect(getTexts(engine, 'B1', 'B2')).toEqual(['11', expected]);
});

describe('cycles', () => {
  const cells = { A1: '=B1', B1: '=A1', C1: '=IFERROR(A1,0)' };

  test('every cell in or after a cycle is #CYCLE', () => {
    expect(getTexts(buildEngine(cells), 'A1', 'B1', 'C1')).toEqual([
      '#CYCLE',
      '#CYCLE',
      '#CYCLE',
    ]);
  });

  test('breaking a cycle restores its cells', () => {
    const engine = buildEngine(cells);

    engine.setCells({ B1: '3' });

    expect(getTexts(engine, 'A1', 'B1', 'C1')).toEqual(['3', '3', '3']);
  });
});

describe('evaluateDraft', () => {
  const cells = { A1: '1', A2: '¥200', B1: '=A1*2', C1: '=C1' };

  test.each([
    ['=A2*3', '¥600'],
    ['8%', '8%'],
    ['=A1', '#CYCLE'],
    ['=SUM(B:B)', '#CYCLE'],
    ['=C1', '#CYCLE'],
    ['=A2+', '#ERROR'],
  ])('%s in A1 is %s', (input, expected) => {
    expect(getDisplayText(buildEngine(cells).evaluateDraft('A1', input))).toBe(
      expected,
    );
  });

  test('leaves the sheet unchanged', () => {
    const engine = buildEngine(cells);

    engine.evaluateDraft('A1', '=A2');

    expect(getTexts(engine, 'A1', 'B1')).toEqual(['1', '2']);
  });
});

test('refreshToday recalculates TODAY() and its dependents after local midnight', () => {
  let nowMs = new Date(2027, 0, 8, 23, 59).getTime();
  const engine = createSheetEngine(
    { A1: '=TODAY()', A2: '=A1+1' },
    { getNowMs: () => nowMs },
  );

  nowMs += 60_000;
  engine.refreshToday();

  expect(getTexts(engine, 'A1', 'A2')).toEqual(['2027/1/9', '2027/1/10']);
});
