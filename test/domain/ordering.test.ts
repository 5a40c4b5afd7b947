import fc from 'fast-check';
import {
  getMoveChanges,
  getNextOrder,
  sortByOrder,
} from '../../src/domain/ordering';

const RECORDS = [
  { id: 'a', order: 1 },
  { id: 'b', order: 2 },
  { id: 'c', order: 3 },
];

function applyMove(records, [fromIndex, toIndex]) {
  const changes = getMoveChanges(records, fromIndex, toIndex);
  return sortByOrder(
    records.map(record => changes.find(({ id }) => id === record.id) ?? record),
  );
}

function spliceMove(records, [fromIndex, toIndex]) {
  return records
    .toSpliced(fromIndex, 1)
    .toSpliced(toIndex, 0, records[fromIndex]);
}

function joinIds(records) {
  return records.map(({ id }) => id).join('');
}

test('sortByOrder breaks a tie by id', () => {
  expect(
    joinIds(
      sortByOrder([
        { id: 'b', order: 1 },
        { id: 'a', order: 1 },
      ]),
    ),
  ).toBe('ab');
});

test('getNextOrder follows the last record', () => {
  expect(getNextOrder(RECORDS)).toBe(4);
});

test.each([
  [2, 0, { id: 'c', order: 0 }],
  [0, 1, { id: 'a', order: 2.5 }],
  [0, 2, { id: 'a', order: 4 }],
])(
  'a move from %i to %i changes only the moved record',
  (fromIndex, toIndex, expectedChange) => {
    expect(getMoveChanges(RECORDS, fromIndex, toIndex)).toEqual([
      expectedChange,
    ]);
  },
);

test('a record moves between two records of equal order', () => {
  const records = RECORDS.map(({ id }) => ({ id, order: 1 }));
  expect(joinIds(applyMove(records, [2, 1]))).toBe('acb');
});

test('any sequence of moves gives the order of the same array splices', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(2), fc.nat(2)), {
        minLength: 100,
        maxLength: 200,
      }),
      moves => {
        expect(joinIds(moves.reduce(applyMove, RECORDS))).toBe(
          joinIds(moves.reduce(spliceMove, RECORDS)),
        );
      },
    ),
    { seed: 1 },
  );
});
