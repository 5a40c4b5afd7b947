import { useTranslation } from 'react-i18next';
import {
  getActivityStatus,
  type Activity,
} from '../../domain/timer/activities';
import { useFinishTime } from './useFinishTime';

/** The finishing time of a running countdown, or else the status in a word. */
export function useStatusText(activity: Activity): string {
  const { t } = useTranslation();
  const time = useFinishTime(activity.countdown);
  return time
    ? t('timer.endsAt', { time })
    : t(`timer.statuses.${getActivityStatus(activity)}`);
}
