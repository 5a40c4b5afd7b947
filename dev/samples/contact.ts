import { range } from 'es-toolkit';
import type { Language } from '../../src/i18n/resources';
import type { ContactContent } from '../../src/types/contact';
import type { SampleContext } from './sampleContext';

type SampleName = { name: string; reading: string; mailbox: string };

const USUAL_CONTACT_COUNT = 300;

/** One name in this many is in the other language. */
const FOREIGN_NAME_INTERVAL = 8;

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

// The list lengths are prime, so that pairs of names rarely repeat.
const ENGLISH_GIVEN_NAMES = splitWords(`
  Alice Ben Chloe Daniel Élodie Farah George Hannah Isaac Julia Kofi Laura Maya
  Noah Olivia Priya Quentin Rosa Samuel Tessa Uma Victor Wendy Xavier Yasmin Zoe
  Amir Bella Callum Dina Ethan Freya Grace Hugo Imogen Jonah Keira Leo Marcus Nina
  Oscar Paul Ravi Sofia Theo Anna Arthur Ava Adrian Beatrice Bruno Clara Aisha
`);
const ENGLISH_FAMILY_NAMES = splitWords(`
  Bennett Carter Diaz Ellis Foster Gupta Hughes Ivanov Jensen Khan Lewis Morgan
  Novak Okafor Patel Quinn Rossi Silva Turner
`);
const JAPANESE_FAMILY_NAMES = splitWords(`
  青木/あおき/aoki 東/あずま/azuma 石川/いしかわ/ishikawa 井上/いのうえ/inoue
  上田/うえだ/ueda 遠藤/えんどう/endo 岡本/おかもと/okamoto 加藤/かとう/kato
  木村/きむら/kimura 後藤/ごとう/goto 佐藤/さとう/sato 清水/しみず/shimizu
  鈴木/すずき/suzuki 高橋/たかはし/takahashi 田中/たなか/tanaka 千葉/ちば/chiba
  中村/なかむら/nakamura 西田/にしだ/nishida 野口/のぐち/noguchi 林/はやし/hayashi
  藤井/ふじい/fujii 本田/ほんだ/honda 松本/まつもと/matsumoto 三浦/みうら/miura
  森/もり/mori 山口/やまぐち/yamaguchi 吉田/よしだ/yoshida 力石/りきいし/rikiishi
  渡辺/わたなべ/watanabe
`);
const JAPANESE_GIVEN_NAMES = splitWords(`
  健太/けんた 美咲/みさき 翔/しょう 陽菜/ひな 大輔/だいすけ 結衣/ゆい 蓮/れん
  千尋/ちひろ 直樹/なおき 葵/あおい 誠/まこと 真由美/まゆみ 拓也/たくや
`);

const DETAILED_CONTACTS: Record<Language, ContactContent> = {
  en: {
    name: 'Abigail Shaw',
    reading: '',
    phones: ['020 7946 0018', '+44 7700 900142'],
    emails: ['abigail@example.com'],
    note: 'Print buyer at Example Press. Prefers a call before noon, and is out on Fridays.',
  },
  ja: {
    name: '相沢 彩',
    reading: 'あいざわ あや',
    phones: ['03-0000-0018', '090-0000-0142'],
    emails: ['aizawa@example.com'],
    note: '見本印刷 営業部。電話は午前中がつながりやすい。金曜は不在。',
  },
};

/** These sort before the composed names, and vary the first screen of the list. */
const LEADING_NAMES: Record<Language, SampleName[]> = {
  en: [
    { name: 'Aaron Mills', reading: '', mailbox: 'aaron' },
    { name: 'Acorn Dental', reading: '', mailbox: 'reception' },
    { name: 'Ada Whitlock', reading: '', mailbox: 'ada' },
    { name: 'Adam Reyes', reading: '', mailbox: 'reyes' },
    { name: 'Adèle Fournier', reading: '', mailbox: 'adele' },
    { name: 'Aditi Nair', reading: '', mailbox: 'aditi' },
  ],
  ja: [
    { name: 'アーク歯科', reading: 'あーくしか', mailbox: 'reception' },
    { name: '会田 修', reading: 'あいだ おさむ', mailbox: 'aida' },
    { name: '藍野 千夏', reading: 'あいの ちなつ', mailbox: 'aino' },
    { name: '饗庭 亮', reading: 'あいば りょう', mailbox: 'aiba' },
    { name: '蒼井 奈々', reading: 'あおい なな', mailbox: 'aoi' },
    { name: '葵文具店', reading: 'あおいぶんぐてん', mailbox: 'shop' },
  ],
};

function getCyclicItem(items: string[], index: number): string {
  return items[index % items.length];
}

function composeEnglishName(index: number): SampleName {
  const familyName = getCyclicItem(ENGLISH_FAMILY_NAMES, index);
  return {
    name: `${getCyclicItem(ENGLISH_GIVEN_NAMES, index)} ${familyName}`,
    reading: '',
    mailbox: familyName.toLowerCase(),
  };
}

function composeJapaneseName(index: number): SampleName {
  const [familyName, familyReading, mailbox] = getCyclicItem(
    JAPANESE_FAMILY_NAMES,
    index,
  ).split('/');
  const [givenName, givenReading] = getCyclicItem(
    JAPANESE_GIVEN_NAMES,
    index,
  ).split('/');
  return {
    name: `${familyName} ${givenName}`,
    reading: `${familyReading} ${givenReading}`,
    mailbox,
  };
}

function composeContact(language: Language, index: number): ContactContent {
  const isForeign = index % FOREIGN_NAME_INTERVAL === 0;
  const isJapanese = language === 'ja' ? !isForeign : isForeign;
  const composeName = isJapanese ? composeJapaneseName : composeEnglishName;
  const { name, reading, mailbox } =
    LEADING_NAMES[language][index - 1] ?? composeName(index);
  const digits = String(index).padStart(4, '0');
  const phone = isJapanese
    ? `090-0000-${digits}`
    : `07700 900${digits.slice(1)}`;
  const hasPhone = index % 3 !== 0;
  const hasEmail = index % 3 !== 1;
  return {
    name,
    reading,
    phones: hasPhone ? [phone] : [],
    emails: hasEmail ? [`${mailbox}@example.com`] : [],
    note: '',
  };
}

/** The contact benchmark uses them too. */
export function buildSampleContacts({
  language,
  scale,
}: Pick<SampleContext, 'language' | 'scale'>): ContactContent[] {
  return [
    DETAILED_CONTACTS[language],
    ...range(1, USUAL_CONTACT_COUNT * scale).map(index =>
      composeContact(language, index),
    ),
  ];
}

export function addContactSamples(context: SampleContext): void {
  buildSampleContacts(context).forEach((content, index) =>
    context.stores.collections.contacts.createRecord(
      content,
      `contact${index}`,
    ),
  );
}
