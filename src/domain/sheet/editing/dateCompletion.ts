import moment from 'moment';
import { normalizeCharacters } from '../../formula/characters';
import { parseDateOrTime } from '../values/dateInput';

type DateContext = { region: string; currentYear: number };

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU'];
const YEAR_FIRST_REGIONS = [
  'JP',
  'CN',
  'KR',
  'TW',
  'MN',
  'HU',
  'LT',
  'CA',
  'ZA',
];

const JAPANESE_DATE_PATTERN = /^\d\d?月\d\d?日$/;
const SLASHED_DATE_PATTERN = /^(\d\d?)\/(\d\d?)(?:\/(\d\d|\d{4}))?$/;

function convertToYearFirst(
  text: string,
  { region, currentYear }: DateContext,
): string | undefined {
  if (JAPANESE_DATE_PATTERN.test(text)) {
    return `${currentYear}年${text}`;
  }
  const [, first, second, typedYear] = SLASHED_DATE_PATTERN.exec(text) ?? [];
  const isYearFirst = YEAR_FIRST_REGIONS.includes(region);
  // A region that writes the year first has no order for `1/2/2027`.
  if (!first || (typedYear && isYearFirst)) {
    return undefined;
  }
  const year =
    typedYear?.length === 2
      ? moment.parseTwoDigitYear(typedYear)
      : (typedYear ?? currentYear);
  return isYearFirst || MONTH_FIRST_REGIONS.includes(region)
    ? `${year}/${first}/${second}`
    : `${year}/${second}/${first}`;
}

/**
 * Rewrites `1/8`, `1/8/2027` or `1月8日` with the year first, so that the stored input
 * means the same day in any year and region. Other `input` is returned as it is.
 */
export function completeDate(input: string, context: DateContext): string {
  const date = convertToYearFirst(normalizeCharacters(input).trim(), context);
  return date && parseDateOrTime(date) ? date : input;
}
