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

type RecordFilter<T> = (records: readonly T[], query: string) => readonly T[];

/**
 * Creates a filter that keeps the records containing every word of the query.
 * Records are immutable, so each one's text is normalized once.
 */
export function createRecordFilter<T extends object>(
  getText: (record: T) => string,
): RecordFilter<T> {
  const normalizedTexts = new WeakMap<T, string>();

  function getNormalizedText(record: T): string {
    let text = normalizedTexts.get(record);
    if (text === undefined) {
      text = normalizeSearchText(getText(record));
      normalizedTexts.set(record, text);
    }
    return text;
  }

  return (records, query) => {
    const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    return terms.reduce(
      (matches, term) =>
        matches.filter(record => getNormalizedText(record).includes(term)),
      records,
    );
  };
}
