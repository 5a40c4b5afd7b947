import fc from 'fast-check';
import { eraseStrokes } from '../../../src/domain/drawing/eraser';
import { getOutlinePath } from '../../../src/domain/drawing/outline';
import { serializeStrokeData } from '../../../src/domain/drawing/strokeData';
import { createThumbnail } from '../../../src/domain/drawing/thumbnail';
import { strokeDataSchema } from '../../../src/types/drawing';
import { buildStroke, buildVectorData } from '../../fixtures/drawing';

test.each([
  ['a tap between two points of a stroke', [200, 100], [200, 100], 0],
  ['a tap on the edge of the ink', [200, 108], [200, 108], 0],
  ['a tap beside the ink', [200, 109], [200, 109], 1],
  ['a fast drag across a stroke', [200, 0], [200, 400], 0],
  ['a drag past the end of a stroke', [320, 0], [320, 400], 1],
])(
  'eraseStrokes: %s from %j to %j leaves %i strokes',
  (_name, start, end, expectedCount) => {
    expect(eraseStrokes([buildStroke()], start, end, 12)).toHaveLength(
      expectedCount,
    );
  },
);

test('eraseStrokes removes a dot', () => {
  expect(
    eraseStrokes([buildStroke({ points: [[5, 5]] })], [6, 6], [6, 6], 12),
  ).toEqual([]);
});

test('getOutlinePath returns integer path data for any points, repeated ones included', () => {
  const coordinate = fc.integer({ min: -3, max: 12 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }),
      points => {
        expect(getOutlinePath(buildStroke({ points }))).toMatch(
          /^M-?\d+ -?\d+Q-?\d+( -?\d+){3}(T-?\d+ -?\d+)+Z$/,
        );
      },
    ),
    {
      seed: 1,
      numRuns: 500,
      examples: [
        [
          [
            [1, 1],
            [1, 1],
          ],
        ],
      ],
    },
  );
});

test('serializeStrokeData equals JSON.stringify', () => {
  const strokeData = buildVectorData(3);
  expect(serializeStrokeData(strokeData)).toBe(JSON.stringify(strokeData));
});

test.each([[[]], [[[1]]], [[[1, null]]], ['1,2']])(
  'strokeDataSchema rejects the points %j',
  points => {
    const strokeData = { format: 'vector', strokes: [buildStroke({ points })] };
    expect(strokeDataSchema.safeParse(strokeData).success).toBe(false);
  },
);

test.each([
  ['joins strokes of one pen', [{}, {}], ['M100 100L300 100M100 100L300 100']],
  [
    'separates colours',
    [{}, { color: '#DC2626' }],
    ['M100 100L300 100', 'M100 100L300 100'],
  ],
  [
    'drops close points',
    [
      {
        points: [
          [0, 0],
          [2, 0],
          [8, 0],
          [9, 0],
        ],
      },
    ],
    ['M0 0L8 0L9 0'],
  ],
  ['keeps a dot', [{ points: [[5, 5]] }], ['M5 5L5 5']],
])('createThumbnail %s', (_name, changes, expectedPaths) => {
  const { paths } = createThumbnail({
    format: 'vector',
    strokes: changes.map(buildStroke),
  });
  expect(paths.map(path => path.pathData)).toEqual(expectedPaths);
});
