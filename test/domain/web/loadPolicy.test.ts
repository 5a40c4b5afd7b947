import { getLoadPolicy } from '../../../src/domain/web/loadPolicy';
import { SCRIPT_URL } from '../../fixtures/web';

test.each([
  ['https://example.com/', 'mainFrame', 'load'],
  ['http://example.com/', 'newWindow', 'load'],
  ['about:srcdoc', 'subframe', 'load'],
  ['data:text/html,hello', 'subframe', 'load'],
  ['tel:0300000000', 'mainFrame', 'confirm'],
  ['exampleapp://open', 'newWindow', 'confirm'],
  ['exampleapp://open', 'subframe', 'ignore'],
  ['file:///notes.txt', 'subframe', 'ignore'],
  ['about:blank', 'newWindow', 'ignore'],
  ['', 'newWindow', 'ignore'],
  ['FILE:///notes.txt', 'mainFrame', 'refuse'],
  ['content://example/1', 'mainFrame', 'refuse'],
  ['intent://open#Intent;end', 'mainFrame', 'refuse'],
  ['data:text/html,hello', 'mainFrame', 'refuse'],
  [SCRIPT_URL, 'newWindow', 'refuse'],
])('getLoadPolicy of %j in a %s is %s', (url, target, expectedPolicy) => {
  expect(getLoadPolicy({ url, target })).toBe(expectedPolicy);
});
