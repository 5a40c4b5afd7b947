import moment from 'moment';

// The first day of the week by region, from Unicode CLDR. Other regions start on Monday.
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_FIRST_REGIONS =
  'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

/** 0 is Sunday and 6 is Saturday, as in `Date.prototype.getDay`. */
export function getFirstWeekday(region: string): number {
  if (SUNDAY_FIRST_REGIONS.includes(region)) {
    return 0;
  }
  return SATURDAY_FIRST_REGIONS.includes(region) ? 6 : 1;
}

/** The date in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number): string {
  return moment(timeMs).format('YYYY-MM-DD');
}
