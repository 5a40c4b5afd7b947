import { getInitials } from '../../../src/domain/contact/text';

test.each([
  ['Abigail Shaw', 'AS'],
  ['élodie de la Tour', 'ÉT'],
  ['Ben (plumber)', 'B'],
  ['渡辺 誠', '渡'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
