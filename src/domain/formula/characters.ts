const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS: Record<string, string> = {
  '−': '-',
  '–': '-',
  // A Japanese keyboard types the long vowel mark on its minus key.
  ー: '-',
  '×': '*',
  '÷': '/',
  '“': '"',
  '”': '"',
  '￥': '¥',
};

const VARIANT_PATTERN = new RegExp(
  `[！-～${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function getReplacement(character: string): string {
  return (
    REPLACEMENTS[character] ??
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET)
  );
}

/**
 * Replaces full-width and typographic characters with the plain ones.
 * Unlike NFKC, it preserves every offset and does not turn `2²` into `22`.
 */
export function normalizeCharacters(text: string): string {
  return VARIANT_PATTERN.test(text)
    ? text.replace(VARIANT_PATTERN, getReplacement)
    : text;
}
