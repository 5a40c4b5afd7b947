/** Shortens `text` to one line of `maxLength` code points, for use inside a message. */
export function truncateText(text: string, maxLength = 30): string {
  const codePoints = Array.from(
    text.slice(0, maxLength * 2 + 1).replace(/\s+/g, ' '),
  );
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength).join('')}…`
    : codePoints.join('');
}
