import type { Language } from '../../i18n/resources';
import { normalizeSearchText } from '../search/matcher';

/** The kana table: one row a section, and one column a vowel. */
const KANA_ROWS = [
  'あいうえお',
  'かきくけこ',
  'さしすせそ',
  'たちつてと',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'やいゆえよ',
  'らりるれろ',
  'わゐうゑをん',
];
const [VOWELS] = KANA_ROWS;

const KANA_TITLES = KANA_ROWS.map(row => row[0]);
const LATIN_TITLES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const OTHER_TITLE = '#';

export const SECTION_TITLES: Record<Language, readonly string[]> = {
  en: [...LATIN_TITLES, ...KANA_TITLES, OTHER_TITLE],
  ja: [...KANA_TITLES, ...LATIN_TITLES, OTHER_TITLE],
};

const VOICING_MARK_PATTERN = /\u3099|\u309a/g;

/** In Unicode, each of these directly precedes its full-size form. */
const SMALL_KANA_PATTERN = /[ぁぃぅぇぉっゃゅょゎ]/g;

function findKanaRow(character: string): string | undefined {
  return KANA_ROWS.find(row => row.includes(character));
}

function getVowel(kana: string): string {
  const row = findKanaRow(kana);
  return row ? VOWELS.charAt(row.indexOf(kana)) : '';
}

/**
 * A key whose code unit order is dictionary order. It ignores width, case, accents,
 * voicing and kana size, and reads ー as the preceding vowel. `Intl.Collator` would
 * make a native call for each comparison on Hermes.
 */
export function createSortKey(text: string): string {
  return normalizeSearchText(text)
    .normalize('NFD')
    .replace(VOICING_MARK_PATTERN, '')
    .replace(SMALL_KANA_PATTERN, kana =>
      String.fromCharCode(kana.charCodeAt(0) + 1),
    )
    .replace(/(.)ー/g, (_, kana: string) => kana + getVowel(kana));
}

export function getSectionTitle(sortKey: string): string {
  const [initial = OTHER_TITLE] = sortKey.toUpperCase();
  return LATIN_TITLES.includes(initial)
    ? initial
    : (findKanaRow(initial)?.[0] ?? OTHER_TITLE);
}
