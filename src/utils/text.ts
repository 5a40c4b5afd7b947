const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts code points, so that 𠮷 or 😀 is one character. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Shortens `text` to one line of `maxLength` code points, for use inside a message. */
export function truncateText(text: string, maxLength = 30): string {
  const codePoints = Array.from(
    text.slice(0, maxLength * 2 + 1).replace(/\s+/g, ' '),
  );
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength).join('').trimEnd()}…`
    : codePoints.join('');
}
