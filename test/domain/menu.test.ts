import {
  getOrderedToolIds,
  getVisibleToolIds,
  isDefaultLayout,
  moveTool,
  toggleToolVisibility,
} from '../../src/domain/menu';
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

test.each([
  [0, 2, ['sheet', 'timer', 'checklist']],
  [13, 0, ['photo', 'checklist', 'sheet']],
])(
  'moveTool from index %i to %i starts the menu with %j',
  (fromIndex, toIndex, expectedIds) => {
    expect(moveTool([], fromIndex, toIndex).slice(0, 3)).toEqual(expectedIds);
  },
);

test.each([
  [['map'], ['map', 'web']],
  [['web', 'map'], ['map']],
])(
  'toggling web changes hiddenTools from %j to %j',
  (hiddenTools, expectedTools) => {
    expect(toggleToolVisibility(hiddenTools, 'web')).toEqual(expectedTools);
  },
);

test.each([
  [true, { menuOrder: ['checklist', 'sheet'], hiddenTools: ['ruler'] }],
  [false, { menuOrder: ['sheet'], hiddenTools: [] }],
  [false, { menuOrder: [], hiddenTools: ['web'] }],
])('isDefaultLayout is %s for %j', (expected, layout) => {
  expect(isDefaultLayout(layout)).toBe(expected);
});
