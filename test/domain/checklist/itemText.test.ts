import {
  parseItemTexts,
  validateNewItems,
} from '../../../src/domain/checklist';

describe('parseItemTexts', () => {
  test.each([
    '- Tea',
    '* Tea',
    '• Tea',
    '・Tea',
    '12. Tea',
    '3) Tea',
    '１．Tea',
    '- [x] Tea',
    '[ ] Tea',
    '☑ Tea',
    '\u3000Tea\t',
  ])('reads %j as "Tea"', line => {
    expect(parseItemTexts(line)).toEqual(['Tea']);
  });

  test.each([
    '-5°C check',
    '1.5 litres',
    '１．５リットル',
    '10:30 call',
    '[urgent] call',
    '○○さんに電話',
  ])('leaves %j unchanged', line => {
    expect(parseItemTexts(line)).toEqual([line]);
  });

  test('drops blank lines and lines with only a marker', () => {
    expect(parseItemTexts('Tea\r\n\r\n  \n-\nMilk\n')).toEqual(['Tea', 'Milk']);
  });
});

test.each([
  ['no text', [], 0, 'blank'],
  ['500 emoji', ['🍵'.repeat(500)], 0, undefined],
  ['501 characters', ['Tea', 'a'.repeat(501)], 0, 'tooLong'],
  ['the 500th item', ['Tea'], 499, undefined],
  ['the 501st item', ['Tea', 'Milk'], 499, 'tooMany'],
])('validateNewItems with %s', (_case, texts, existingCount, expectedError) => {
  expect(validateNewItems(texts, existingCount)).toBe(expectedError);
});
