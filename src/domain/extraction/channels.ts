import { escapeRegExp } from 'es-toolkit';
import { normalizeEmail } from '../contact/normalization';

const EMAIL_PATTERN = /\w[\w.%+'-]*@[\w-]+(?:\.[\w-]+)*/g;

/** The content of a character class. Text recognition returns any of these for a hyphen. */
const HYPHENS = 'ー−\\u2010-\\u2015-';
const PHONE_SEPARATORS = `[ ().・${HYPHENS}]*`;

/** Digits that follow + or start with 0, and more of them than a date or a postal code has. */
const PHONE_FORMATS = [
  `\\+\\d(?:[ ()${HYPHENS}]{0,2}\\d){9,14}`,
  `0(?:(?:\\) |[()${HYPHENS}])?\\d){9,14}`,
  '0\\d{1,3} \\d{3,4} \\d{4}',
];
const PHONE_PATTERN = new RegExp(
  `(?<!\\d[${HYPHENS}]?)(?:${PHONE_FORMATS.join('|')})(?!\\d)`,
  'g',
);

const FULL_WIDTH_ASCII_PATTERN = /[！-～]+/g;

export function findPhones(text: string): string[] {
  return text.normalize('NFKC').match(PHONE_PATTERN) ?? [];
}

export function findEmails(text: string): string[] {
  // Text recognition often puts a space beside the @ of an address.
  return (
    text
      .normalize('NFKC')
      .replace(/ ?@ ?(?=[\w-]+\.[a-z])/gi, '@')
      .match(EMAIL_PATTERN) ?? []
  );
}

/** Ignores separators and character width. A match cannot start or end inside a run of digits. */
export function containsPhone(text: string, phone: string): boolean {
  const dialCharacters = phone.normalize('NFKC').match(/[\d+]/g);
  if (!dialCharacters) {
    return false;
  }
  const pattern = dialCharacters.map(escapeRegExp).join(PHONE_SEPARATORS);
  return new RegExp(`(?<!\\d)${pattern}(?!\\d)`).test(text.normalize('NFKC'));
}

/** Compares whole addresses, and ignores case and character width. */
export function containsEmail(text: string, email: string): boolean {
  return findEmails(text.toLowerCase()).includes(
    normalizeEmail(email).toLowerCase(),
  );
}

/** Removes from `text` each phone number and e-mail address that `sourceText` lacks. */
export function removeUngroundedValues(
  text: string,
  sourceText: string,
): string {
  const halfWidthText = text.replace(FULL_WIDTH_ASCII_PATTERN, characters =>
    characters.normalize('NFKC'),
  );
  const groundedText = halfWidthText
    .replace(EMAIL_PATTERN, email =>
      containsEmail(sourceText, email) ? email : '',
    )
    .replace(PHONE_PATTERN, phone =>
      containsPhone(sourceText, phone) ? phone : '',
    );
  return groundedText === halfWidthText ? text : groundedText;
}
