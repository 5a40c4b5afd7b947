import fc from 'fast-check';
import { FUNCTION_FAMILIES, getDisplayText } from '../../../src/domain/sheet';
import { buildEngine, evaluateInput } from '../../support/sheetEngine';

const OPTIONS = { seed: 20270108, numRuns: 300 };

// A small area makes cycles and overlapping ranges common.
const CELL_REFS = [...'ABCD'].flatMap(column =>
  [1, 2, 3, 4, 5].map(row => column + row),
);

const cellRef = fc.constantFrom(...CELL_REFS);

const input = fc.oneof(
  fc.constantFrom('', '0', '3', '-0.7', '1e30', '¥500', '9:30', 'pen', '=1+'),
  fc
    .tuple(cellRef, cellRef, cellRef)
    .chain(([first, second, third]) =>
      fc.constantFrom(
        `=${first}`,
        `=${first}+${second}`,
        `=${first}/${second}`,
        `=IFERROR(${first},${second})`,
        `=SUM(${first}:${second})`,
        `=MAX(${first}:${second})`,
        `=SUMIF(${first}:${second},">0",${third})`,
      ),
    ),
);

const cells = fc.dictionary(cellRef, input, { maxKeys: 12 });

const edits = fc.array(fc.dictionary(cellRef, input, { maxKeys: 3 }));

function listValues(engine) {
  return CELL_REFS.map(ref => {
    const value = engine.getValue(ref);
    // The string form makes 0 and -0 equal.
    return value?.number
      ? { ...value, number: value.number.toString() }
      : value;
  });
}

test('incremental results equal those of a fresh engine', () => {
  fc.assert(
    fc.property(cells, edits, (initialCells, changeSets) => {
      const engine = buildEngine(initialCells);

      changeSets.forEach(changes => engine.setCells(changes));

      const freshEngine = buildEngine(
        Object.assign({}, initialCells, ...changeSets),
      );
      expect(listValues(engine)).toEqual(listValues(freshEngine));
    }),
    OPTIONS,
  );
});

test('setCells returns exactly the cells with a new value', () => {
  fc.assert(
    fc.property(cells, cells, (initialCells, changes) => {
      const engine = buildEngine(initialCells);
      const previousValues = CELL_REFS.map(engine.getValue);

      const changedRefs = engine.setCells(changes);

      expect(changedRefs.sort()).toEqual(
        CELL_REFS.filter(
          (ref, index) => engine.getValue(ref) !== previousValues[index],
        ),
      );
    }),
    OPTIONS,
  );
});

test('a draft shows what the cell shows once it is committed', () => {
  fc.assert(
    fc.property(cells, cellRef, input, (initialCells, ref, draft) => {
      const engine = buildEngine(initialCells);
      const draftText = getDisplayText(engine.evaluateDraft(ref, draft));

      engine.setCells({ [ref]: draft });

      expect(getDisplayText(engine.getValue(ref))).toBe(draftText);
    }),
    OPTIONS,
  );
});

test('no function throws or shows NaN, whatever its arguments', () => {
  const name = fc.constantFrom(
    ...FUNCTION_FAMILIES.flatMap(family => family.functionNames),
  );
  const argument = fc.constantFrom(
    ...[
      '',
      '0',
      '1',
      '2',
      '-1',
      '0.5',
      '1E308',
      '-1E308',
      '1E-308',
      '""',
      '"a"',
      'TRUE',
    ],
    ...['1/0', 'A1', 'B2', 'C1', 'A1:A2', 'A1:B2', 'C1:C2', '{1,2}'],
  );
  const sheet = { A1: '2027/1/8', A2: 'pen', B1: '¥500', B2: '9:30' };

  fc.assert(
    fc.property(
      name,
      fc.array(argument, { minLength: 1, maxLength: 4 }),
      (functionName, args) => {
        const value = evaluateInput(`=${functionName}(${args.join()})`, sheet);

        expect(getDisplayText(value)).not.toMatch(
          /NaN|Infinity|Invalid|undefined/,
        );
      },
    ),
    { ...OPTIONS, numRuns: 3000 },
  );
});
