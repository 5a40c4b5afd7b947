import { parseQrLink } from '../../../src/domain/qr/link';

test.each([
  ['https://example.com/menu', 'example.com'],
  ['HTTP://EXAMPLE.COM/MENU', 'example.com'],
  [' https://example.com/\n', 'example.com'],
])('%j is a link to %s', (content, expectedHostName) => {
  expect(parseQrLink(content).hostName).toBe(expectedHostName);
});

test.each([
  'example.com',
  'hello desk',
  'https://',
  'https://example.com/menu is the new menu',
  'https://example.com/\nsecond line',
  'file:///notes.txt',
  'fudebako://memo',
  'tel:0300000000',
])('%j is not a link', content => {
  expect(parseQrLink(content)).toBeUndefined();
});
