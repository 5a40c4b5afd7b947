import fc from 'fast-check';
import { createContactGrouper } from '../../../src/domain/contact/sections';

function buildContact(name, reading = '') {
  return { id: name, name, reading };
}

function groupNames(names, language = 'ja') {
  return createContactGrouper()(
    names.map(name => buildContact(name)),
    language,
  );
}

test.each([
  ['東', 'あずま', 'あ'],
  ['後藤', 'ごとう', 'か'],
  ['渡辺', 'わたなべ', 'わ'],
  ['馬場', 'ﾊﾞﾊﾞ', 'は'],
  ['伊藤', 'イトウ', 'あ'],
  ['湯川', 'ゆかわ', 'や'],
  ['東', 'Azuma', 'A'],
  ['ヴィクトル', '', 'あ'],
  ['ンドゥール', '', 'わ'],
  ['élodie', '', 'E'],
  ['Øystein', '', 'O'],
  ['Ｚｏｅ', '', 'Z'],
  ['東', '', '#'],
  ['24h Clinic', '', '#'],
  ['🍕 Pizza', '', '#'],
  ['', '', '#'],
])('%j with the reading %j is in section %s', (name, reading, expected) => {
  const [section] = createContactGrouper()([buildContact(name, reading)], 'ja');
  expect(section.title).toBe(expected);
});

test.each([
  ['en', ['B', 'あ', '#']],
  ['ja', ['あ', 'B', '#']],
])('the sections in %s are ordered %j', (language, expectedTitles) => {
  const sections = groupNames(['110', 'あや', 'Ben'], language);
  expect(sections.map(section => section.title)).toEqual(expectedTitles);
});

test.each([
  ['case', 'adam', 'Alice'],
  ['accents', 'Élodie', 'Emma'],
  ['kana script', 'アオキ', 'あずま'],
  ['voicing', 'ごとう', 'こばやし'],
  ['kana size', 'きよかわ', 'きょたに'],
  ['a long vowel mark', 'カーター', 'かとう'],
  ['a shorter family name', 'もり れん', 'もりた あや'],
  ['a tie in all but voicing', 'かとう', 'かどう'],
])('sorting handles %s: %s precedes %s', (_, first, second) => {
  const [{ data }] = groupNames([second, first]);
  expect(data.map(contact => contact.name)).toEqual([first, second]);
});

test('grouping after a change equals grouping from scratch', () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom(...'abあかがー1'),
    maxLength: 3,
  });
  const snapshotsArbitrary = fc.array(nameArbitrary).chain(names => {
    const contacts = names.map((name, index) => ({
      ...buildContact(name),
      id: `${index}`,
    }));
    return fc.tuple(
      fc.shuffledSubarray(contacts),
      fc.shuffledSubarray(contacts),
    );
  });
  fc.assert(
    fc.property(snapshotsArbitrary, ([before, after]) => {
      const groupContacts = createContactGrouper();
      groupContacts(before, 'en');
      expect(groupContacts(after, 'en')).toEqual(
        createContactGrouper()(after, 'en'),
      );
    }),
    { seed: 1 },
  );
});
