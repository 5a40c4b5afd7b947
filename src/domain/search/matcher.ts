import { memoizeWeakly } from '../../utils/memoizeWeakly';
import { extractPhoneDigits, parsePhoneFragment } from './phoneNumbers';

const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds width, letter case and kana script, so that ﾐｰﾃｨﾝｸﾞ equals みーてぃんぐ. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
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
  const getIndexEntry = memoizeWeakly((record: T): IndexEntry => ({
    text: normalizeSearchText(getText(record)),
  }));

  function filterRecords(records: readonly T[], query: string): readonly T[] {
    return parseQuery(query).reduce(
      (matches, term) =>
        matches.filter(record => containsTerm(getIndexEntry(record), term)),
      records,
    );
  }

  return Object.assign(filterRecords, { indexRecord: getIndexEntry });
}
