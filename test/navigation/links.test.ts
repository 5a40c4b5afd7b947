import { getLinkedRoutes } from '../../src/navigation/links';

test.each([
  ['fudebako://checklist', 'ChecklistList'],
  ['fudebako://sheet', 'SheetList'],
  ['fudebako://timer', 'Timer'],
  ['fudebako://memo', 'MemoList'],
  ['fudebako:///memo', 'MemoList'],
  ['FUDEBAKO://Memo/', 'MemoList'],
  ['fudebako://schedule', 'Schedule'],
  ['fudebako://calculator', 'Calculator'],
  ['fudebako://contact', 'ContactList'],
  ['fudebako://ocr', 'Ocr'],
  ['fudebako://drawing', 'DrawingList'],
  ['fudebako://qr', 'Qr'],
  ['fudebako://web', 'BookmarkList'],
  ['fudebako://file', 'FileList'],
  ['fudebako://map', 'MapNotes'],
  ['fudebako://photo', 'PhotoList'],
  ['fudebako://desk', 'Desk'],
  ['fudebako://settings', 'Settings'],
])('%s opens %s', (url, expectedName) => {
  expect(getLinkedRoutes(url)).toMatchObject([{ name: expectedName }]);
});

test.each([
  ['fudebako://stopwatch', { mode: 'stopwatch' }],
  ['fudebako://checklist/abc123', { checklistId: 'abc123' }],
  ['fudebako://calculator?entryId=abc', undefined],
])('%s has the parameters %j', (url, expectedParams) => {
  expect(getLinkedRoutes(url)[0].params).toEqual(expectedParams);
});

test.each([
  'fudebako://',
  'fudebako://unknown',
  'fudebako://browser?url=https://example.com',
  'fudebako://%E0%A4%A',
  'https://example.com/memo',
])('%s opens the menu', url => {
  expect(getLinkedRoutes(url)).toEqual([]);
});
