import { getOrderedToolIds, getVisibleToolIds } from '../../src/domain/menu';
import { DEFAULT_SETTINGS } from '../../src/types/settings';

test('tools missing from the saved order follow the saved ones', () => {
  expect(getOrderedToolIds(['photo', 'timer']).slice(0, 4)).toEqual([
    'photo',
    'timer',
    'checklist',
    'sheet',
  ]);
});

test('an unknown id in the saved order is dropped', () => {
  expect(getOrderedToolIds(['ruler'])).not.toContain('ruler');
});

test.each([
  [true, 13],
  [false, 14],
])(
  'with premium %s and one hidden tool, %i tools are visible',
  (premium, expectedCount) => {
    expect(
      getVisibleToolIds({ ...DEFAULT_SETTINGS, premium, hiddenTools: ['web'] }),
    ).toHaveLength(expectedCount);
  },
);
