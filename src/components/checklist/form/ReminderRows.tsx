import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { usePermission } from '../../../hooks/usePermission';
import { formatMinuteOfDay, formatWeekday } from '../formatting';
import { OptionRow } from './OptionRow';
import { PickerRow, type SettingRowProps } from './PickerRow';
import { TimeSheet } from './TimeSheet';

const DEFAULT_MINUTE_OF_DAY = 9 * 60;

const DAYS_BEFORE_RESET_CHOICES = {
  weekly: [7, 6, 5, 4, 3, 2, 1],
  monthly: [1, 2, 3, 5, 7, 14],
};

export function ReminderRows({
  settings,
  onChange,
}: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { requestPermission } = usePermission('notifications');
  const { period, resetWeekday, reminderMinuteOfDay } = settings;
  const isOn = reminderMinuteOfDay !== undefined;

  function handleSetTime(minuteOfDay: number): void {
    onChange({ reminderMinuteOfDay: minuteOfDay });
    void requestPermission();
  }

  function formatReminderDay(daysBeforeReset: number): string {
    return period === 'weekly'
      ? formatWeekday(resetWeekday + DAYS_PER_WEEK - daysBeforeReset)
      : t('checklist.reminder.daysBefore', { count: daysBeforeReset });
  }

  return (
    <>
      <PickerRow
        title={t('checklist.reminder.title')}
        value={
          isOn
            ? formatMinuteOfDay(reminderMinuteOfDay)
            : t('checklist.reminder.off')
        }
      >
        {onClosed => (
          <TimeSheet
            title={t('checklist.reminder.title')}
            initialMinuteOfDay={reminderMinuteOfDay ?? DEFAULT_MINUTE_OF_DAY}
            onSubmit={handleSetTime}
            onClear={
              isOn
                ? () => onChange({ reminderMinuteOfDay: undefined })
                : undefined
            }
            onClosed={onClosed}
          />
        )}
      </PickerRow>
      {isOn && period !== 'daily' && (
        <OptionRow
          title={t('checklist.reminder.day')}
          choices={DAYS_BEFORE_RESET_CHOICES[period]}
          value={settings.reminderDaysBeforeReset}
          formatChoice={formatReminderDay}
          onChange={reminderDaysBeforeReset =>
            onChange({ reminderDaysBeforeReset })
          }
        />
      )}
    </>
  );
}
