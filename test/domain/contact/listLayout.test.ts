import {
  createListLayout,
  findSectionAtOffset,
} from '../../../src/domain/contact/listLayout';

const LAYOUT = createListLayout(
  [
    { title: 'A', data: [{ id: 'alice' }, { id: 'amir' }] },
    { title: 'B', data: [{ id: 'ben' }] },
  ],
  { headerHeight: 40, rowHeight: 60 },
);

test('each item starts where the previous one ends', () => {
  expect(LAYOUT.items.map(item => item.offset)).toEqual([0, 40, 100, 160, 200]);
});

test('a section starts at its header', () => {
  expect(LAYOUT.sectionOffsets).toEqual([0, 160]);
});

test.each([
  [-30, 0],
  [158, 0],
  [159.7, 1],
  [500, 1],
])('scroll offset %d is in section %i', (scrollOffset, expectedIndex) => {
  expect(findSectionAtOffset([0, 160], scrollOffset)).toBe(expectedIndex);
});
