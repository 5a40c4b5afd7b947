import { completeDate } from '../../../../src/domain/sheet/editing/dateCompletion';

test.each([
  ['1/8', 'JP', '2027/1/8'],
  ['１／８', 'JP', '2027/1/8'],
  ['1月8日', 'GB', '2027年1月8日'],
  ['1/8', 'US', '2027/1/8'],
  ['1/8', 'GB', '2027/8/1'],
  ['12/25/2026', 'US', '2026/12/25'],
  ['25/12/26', 'GB', '2026/12/25'],
])('%s typed in %s becomes %s', (input, region, expected) => {
  expect(completeDate(input, { region, currentYear: 2027 })).toBe(expected);
});

test.each([
  ['1/2/2027', 'JP'],
  ['2/30', 'JP'],
  ['25/12', 'US'],
  ["'1/2", 'US'],
  ['=1/2', 'US'],
])('%s typed in %s is left as it is', (input, region) => {
  expect(completeDate(input, { region, currentYear: 2027 })).toBe(input);
});
