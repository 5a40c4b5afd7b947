/** Zero-width and direction marks, which address books add to a copied value. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** A Japanese keyboard types ー or − for a hyphen. */
const HYPHEN_PATTERN = /[\u2010-\u2015−ー.・]/g;

/** The (0) of +44 (0)20, which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d{1,3})[ -]?\(0\)[ -]?/;

function normalizeCharacters(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Converts a number as typed or pasted to its stored form: `(03) 0000-0000` to `03-0000-0000`. */
export function normalizePhone(input: string): string {
  return normalizeCharacters(input)
    .replace(/^tel[:. ]*/i, '')
    .replace(HYPHEN_PATTERN, '-')
    .replace(TRUNK_PREFIX_PATTERN, '$1 ')
    .replace(/^\( ?| ?\)$/g, '')
    .replace(/[ -]?[()][ -]?/g, '-');
}

/** Converts an address as typed or pasted to its stored form: `Aya <aya@example.com>` to `aya@example.com`. */
export function normalizeEmail(input: string): string {
  return normalizeCharacters(input)
    .replace(/^[^<@]*<([^>]+)>$/, '$1')
    .replace(/^(?:mailto|e-?mail|mail) ?: ?/i, '')
    .replace(/。/g, '.');
}
