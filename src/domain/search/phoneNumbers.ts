// The patterns apply to normalized text. A Japanese keyboard types ー or − for a hyphen.
const SEPARATOR = '[-‐–—−ー() ]';

/** Six digits or more, so that "1 2" or "10-12" is not read as one number. */
const PHONE_NUMBER_PATTERN = new RegExp(`\\d(?:${SEPARATOR}{0,3}\\d){5,}`, 'g');
const FRAGMENT_PATTERN = new RegExp(`^\\+?(?:\\d|${SEPARATOR})+$`);

function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** The digits of each phone number in `text`, one number a line. */
export function extractPhoneDigits(text: string): string {
  return (text.match(PHONE_NUMBER_PATTERN) ?? [])
    .map(removeNonDigits)
    .join('\n');
}

/** The digits of `word`, or undefined when it cannot be part of a phone number. */
export function parsePhoneFragment(word: string): string | undefined {
  const digits = removeNonDigits(word);
  return digits !== '' && FRAGMENT_PATTERN.test(word) ? digits : undefined;
}

/** The `[start, end)` range of `digits` in each phone number of `text`, separators included. */
export function findPhoneRanges(
  text: string,
  digits: string,
): [number, number][] {
  const pattern = new RegExp([...digits].join(`${SEPARATOR}*`));
  const ranges: [number, number][] = [];
  for (const phoneNumber of text.matchAll(PHONE_NUMBER_PATTERN)) {
    const match = pattern.exec(phoneNumber[0]);
    if (match) {
      const start = phoneNumber.index + match.index;
      ranges.push([start, start + match[0].length]);
    }
  }
  return ranges;
}
