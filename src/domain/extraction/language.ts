import { countCharacters } from '../../utils/text';

const MIN_JAPANESE_RATIO = 0.5;

/** Japanese has no spaces, so a URL or an address also ends at a non-ASCII character. */
const ASCII_TOKEN_PATTERN = /[!-~]+/g;
const URL_OR_EMAIL_PATTERN = /:\/\/|\bwww\.|\w@\w|\w\.(?:com|net|org|jp)\b/i;

const NON_LETTER_PATTERN = /\P{L}/gu;

/** The Han script includes 々. */
const JAPANESE_LETTER_PATTERN =
  /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}ー]/gu;

/** True when at least half of the letters outside URLs and e-mail addresses are kana or kanji. */
export function isMainlyJapanese(text: string): boolean {
  const letters = text
    .normalize('NFKC')
    .replace(ASCII_TOKEN_PATTERN, token =>
      URL_OR_EMAIL_PATTERN.test(token) ? '' : token,
    )
    .replace(NON_LETTER_PATTERN, '');
  const letterCount = countCharacters(letters);
  const japaneseCount = letters.match(JAPANESE_LETTER_PATTERN)?.length ?? 0;
  return letterCount > 0 && japaneseCount / letterCount >= MIN_JAPANESE_RATIO;
}
