import moment from 'moment';
import { SECOND_MS } from '../../constants/time';

const APPLE_EPOCH_MS = Date.UTC(2001, 0, 1);

/** The URL that opens the system calendar app at noon on `date`. */
export function buildCalendarAppUrl(
  platform: 'ios' | 'android',
  date: string,
): string {
  const noonMs = moment(date).hour(12).valueOf();
  return platform === 'ios'
    ? `calshow:${(noonMs - APPLE_EPOCH_MS) / SECOND_MS}`
    : `content://com.android.calendar/time/${noonMs}`;
}
