import { canImportFiles } from '../../../src/domain/sync/recordFiles';

test.each([
  ['drawings/first.json', true],
  ['../first.json', false],
  ['drawings/../../first.json', false],
  ['/drawings/first.json', false],
  ['drawings\\..\\first.json', false],
  ['drawings/%2e%2e.json', false],
])('canImportFiles for the path %s is %s', (path, expectedResult) => {
  expect(canImportFiles([path], { [path]: 'strokes' })).toBe(expectedResult);
});

test('canImportFiles is false when the text of a path is absent', () => {
  expect(canImportFiles(['drawings/first.json'], {})).toBe(false);
});
