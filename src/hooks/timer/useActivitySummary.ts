import { useTranslation } from 'react-i18next';
import {
  getActivityStatus,
  getPrimaryActivity,
  listActivities,
  type Activity,
} from '../../domain/timer/activities';
import { truncateText } from '../../utils/text';
import { useTimerState } from './useTimerState';

type ActivitySummary = {
  activities: Activity[];
  primaryActivity: Activity | undefined;
  /** Names `primaryActivity`, and counts the others. */
  label: string;
};

const MAX_NAME_LENGTH = 12;

export function useActivitySummary(): ActivitySummary {
  const { t } = useTranslation();
  const activities = listActivities(useTimerState());
  const primaryActivity = getPrimaryActivity(activities);
  if (!primaryActivity) {
    return { activities, primaryActivity, label: t('timer.summary.empty') };
  }
  const name =
    getActivityStatus(primaryActivity) === 'paused'
      ? t('timer.statuses.paused')
      : primaryActivity.name;
  const otherCount = activities.length - 1;
  const label =
    otherCount > 0
      ? `${truncateText(name, MAX_NAME_LENGTH)} +${otherCount}`
      : name;
  return { activities, primaryActivity, label };
}
