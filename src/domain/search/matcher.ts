import { deburr } from 'es-toolkit';
import { memoizeWeakly } from '../../utils/memoizeWeakly';
import { extractPhoneDigits, parsePhoneFragment } from './phoneNumbers';

/** `deburr` gets only these, because it would also separate a kana from its voicing mark. */
const ACCENTED_LATIN_PATTERN = /[\u00c0-\u036f\u1e00-\u1eff]+/g;

const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export const KANA_OR_KANJI = '[\\u3005-\\u9fff]';
const OPTIONAL_SPACE_PATTERN = new RegExp(
  `(${KANA_OR_KANJI}) (?=${KANA_OR_KANJI})`,
  'g',
);

/** Folds width, letter case, accents and kana script, so that ﾐｰﾃｨﾝｸﾞ equals みーてぃんぐ. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(ACCENTED_LATIN_PATTERN, deburr)
    .replace(KATAKANA_PATTERN, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    );
}

/** A normalized word of the query. `phoneDigits` is set when it may be part of a phone number. */
export type SearchTerm = { word: string; phoneDigits: string | undefined };

export function parseQuery(query: string): SearchTerm[] {
  const words = new Set(normalizeSearchText(query).match(/\S+/g));
  return [...words].map(word => ({
    word,
    phoneDigits: parsePhoneFragment(word),
  }));
}

/** `phoneDigits` is extracted on the first search for a number. */
type IndexEntry = { text: string; phoneDigits?: string };

/** Drops a space between Japanese characters, so that 山田太郎 finds 山田 太郎. */
function createIndexEntry(text: string): IndexEntry {
  return {
    text: normalizeSearchText(text).replace(OPTIONAL_SPACE_PATTERN, '$1'),
  };
}

function containsTerm(entry: IndexEntry, term: SearchTerm): boolean {
  if (entry.text.includes(term.word)) {
    return true;
  }
  if (term.phoneDigits === undefined) {
    return false;
  }
  entry.phoneDigits ??= extractPhoneDigits(entry.text);
  return entry.phoneDigits.includes(term.phoneDigits);
}

/** The lines of `text` that contain at least one word of `query`. */
export function findMatchingLines(text: string, query: string): string[] {
  const terms = parseQuery(query);
  return text.split('\n').filter(line => {
    const entry = createIndexEntry(line);
    return terms.some(term => containsTerm(entry, term));
  });
}

export type RecordFilter<T> = {
  (records: readonly T[], query: string): readonly T[];
  /** Normalizes a record's text ahead of the first query, which would otherwise do so. */
  indexRecord(record: T): void;
};

/**
 * Creates a filter that keeps the records containing every word of the query. A phone
 * number matches with or without its separators. Records are immutable, so each one's
 * text is normalized once.
 */
export function createRecordFilter<T extends object>(
  getText: (record: T) => string,
): RecordFilter<T> {
  const getIndexEntry = memoizeWeakly((record: T) =>
    createIndexEntry(getText(record)),
  );

  function filterRecords(records: readonly T[], query: string): readonly T[] {
    return parseQuery(query).reduce(
      (matches, term) =>
        matches.filter(record => containsTerm(getIndexEntry(record), term)),
      records,
    );
  }

  return Object.assign(filterRecords, { indexRecord: getIndexEntry });
}
