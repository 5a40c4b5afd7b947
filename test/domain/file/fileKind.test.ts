import { findRefusal, getFileKind } from '../../../src/domain/file/fileKind';

test.each([
  ['50%off.PDF', 'application/octet-stream', 'pdf'],
  ['scan', 'application/pdf', 'pdf'],
  ['IMG_0001.HEIC', '', 'image'],
  ['photo', 'image/jpeg', 'image'],
  ['orders.csv', 'application/vnd.ms-excel', 'text'],
  ['script.py', 'text/x-python', 'text'],
  ['route.gpx', 'application/gpx+xml', 'text'],
  ['README', '', 'text'],
  ['logo.svg', 'image/svg+xml', 'unsupported'],
  ['report.pdf.zip', 'application/zip', 'unsupported'],
  [
    'plan.docx',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'unsupported',
  ],
])('getFileKind of %s with type "%s" is %s', (name, mime, expectedKind) => {
  expect(getFileKind({ name, mime })).toBe(expectedKind);
});

test.each([
  ['a.txt', 10_485_760, undefined],
  ['a.txt', 10_485_761, 'textTooLarge'],
  ['a.pdf', 10_485_761, undefined],
])('findRefusal of %s with %d bytes is %s', (name, sizeBytes, expected) => {
  expect(findRefusal({ name, mime: '', sizeBytes })).toBe(expected);
});
