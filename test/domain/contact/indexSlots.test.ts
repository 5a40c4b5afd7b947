import { range, uniq } from 'es-toolkit';
import {
  createIndexSlots,
  findSectionAtPosition,
} from '../../../src/domain/contact/indexSlots';

const TITLES = 'ABCDEFGHI';

test.each([
  [9, 'ABCDEFGHI'],
  [8, 'A•D•F•I'],
  [5, 'A•E•I'],
  [0, 'A•I'],
])('nine sections in at most %i slots read %s', (maxSlotCount, expected) => {
  const labels = createIndexSlots(9, maxSlotCount).map(slot =>
    slot.isDot ? '•' : TITLES[slot.firstSection],
  );
  expect(labels.join('')).toBe(expected);
});

test.each([
  [-3, 'A'],
  [1.5, 'C'],
  [2, 'E'],
  [2.99, 'E'],
  [40, 'I'],
])('position %d of A•E•I selects %s', (position, expected) => {
  expect(TITLES[findSectionAtPosition(createIndexSlots(9, 5), position)]).toBe(
    expected,
  );
});

test.each([3, 12, 25, 36, 37])(
  'a drag over %i slots passes all 37 sections in order',
  maxSlotCount => {
    const slots = createIndexSlots(37, maxSlotCount);
    const sections = range(maxSlotCount * 100).map(step =>
      findSectionAtPosition(slots, step / 100),
    );
    expect(uniq(sections)).toEqual(range(37));
  },
);
