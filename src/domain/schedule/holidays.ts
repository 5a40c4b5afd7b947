import JapaneseHolidays from 'japanese-holidays';
import moment from 'moment';
import type { Strings } from '../../i18n/resources';

type HolidayId = keyof Strings['schedule']['holidays'];

/** Keyed by the names that japanese-holidays returns. */
const HOLIDAY_IDS: Partial<Record<string, HolidayId>> = {
  元日: 'newYear',
  成人の日: 'comingOfAge',
  建国記念の日: 'foundation',
  天皇誕生日: 'emperorsBirthday',
  春分の日: 'vernalEquinox',
  昭和の日: 'showa',
  憲法記念日: 'constitution',
  みどりの日: 'greenery',
  こどもの日: 'children',
  海の日: 'marine',
  山の日: 'mountain',
  敬老の日: 'respectForTheAged',
  秋分の日: 'autumnalEquinox',
  スポーツの日: 'sports',
  文化の日: 'culture',
  勤労感謝の日: 'labourThanksgiving',
  振替休日: 'substitute',
};

/** The public holiday on `date`. Only the region `JP` has holiday data. */
export function findHoliday(
  date: string,
  region: string,
): HolidayId | undefined {
  if (region !== 'JP') {
    return undefined;
  }
  const name = JapaneseHolidays.isHoliday(moment(date).toDate());
  return name === undefined ? undefined : (HOLIDAY_IDS[name] ?? 'other');
}
