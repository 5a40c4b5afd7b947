import {
  findContentProblem,
  getQuietZoneRatio,
} from '../../../src/domain/qr/symbol';

test.each([
  ['あ', 777, undefined],
  ['あ', 778, 'tooLong'],
  ['a', 2331, undefined],
  ['a', 2332, 'tooLong'],
  ['😀', 583, 'tooLong'],
  ['a', 0, 'blank'],
  ['\u3000', 2, 'blank'],
])('findContentProblem of "%s" × %d is %s', (character, count, expected) => {
  expect(findContentProblem(character.repeat(count))).toBe(expected);
});

// The digit capacity at level M, and the module count, of versions 1, 2, 5, 10 and 20.
test.each([
  [34, 21],
  [63, 25],
  [202, 37],
  [513, 57],
  [1600, 97],
])(
  'the quiet zone of %d digits is at least 4 of %d modules',
  (digitCount, moduleCount) => {
    expect(
      getQuietZoneRatio('1'.repeat(digitCount)) * moduleCount,
    ).toBeGreaterThanOrEqual(4);
  },
);
