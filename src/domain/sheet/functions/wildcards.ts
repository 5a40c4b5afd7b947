import { escapeRegExp } from 'es-toolkit';

const ANY_CODE_POINT =
  '(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[^\\ud800-\\udfff])';

/** The regular expression source of each part of `pattern` between asterisks. */
function splitAtAsterisks(pattern: string): string[] {
  const sources = ['^'];
  for (const piece of pattern.match(/~[*?~]|[^]/g) ?? []) {
    if (piece === '*') {
      sources.push('');
    } else {
      sources[sources.length - 1] +=
        piece === '?' ? ANY_CODE_POINT : escapeRegExp(piece.slice(-1));
    }
  }
  sources[sources.length - 1] += '$';
  return sources.filter(source => source !== '');
}

/**
 * Matches whole texts, ignoring case: `*` is any run of characters, `?` is one,
 * and `~` escapes either. The parts are searched for in order, because a single
 * regular expression for `*a*a*a*b` backtracks exponentially.
 */
export function createWildcardMatcher(
  pattern: string,
): (text: string) => boolean {
  const lowerPattern = pattern.toLowerCase();
  if (!/[*?~]/.test(pattern)) {
    return text => text.toLowerCase() === lowerPattern;
  }
  const parts = splitAtAsterisks(lowerPattern).map(
    source => new RegExp(source, 'g'),
  );
  return text => {
    const lowerText = text.toLowerCase();
    let offset = 0;
    return parts.every(part => {
      part.lastIndex = offset;
      const isFound = part.test(lowerText);
      offset = part.lastIndex;
      return isFound;
    });
  };
}
