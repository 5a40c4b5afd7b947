import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DEFAULT_CHECKLIST_SETTINGS,
  PERIODS,
  type Period,
} from '../../../types/checklist';
import { RowGroup, SegmentedControl, Text } from '../../common';
import { formatMinuteOfDay } from '../formatting';
import { ActiveWeekdaysRow } from './ActiveWeekdaysRow';
import { DayOfMonthRow } from './DayOfMonthRow';
import { PickerRow, type SettingRowProps } from './PickerRow';
import { ReminderRows } from './ReminderRows';
import { ResetWeekdayRow } from './ResetWeekdayRow';
import { TimeSheet } from './TimeSheet';

const DAY_ROWS = {
  daily: ActiveWeekdaysRow,
  weekly: ResetWeekdayRow,
  monthly: DayOfMonthRow,
};

export function ScheduleFields({
  settings,
  onChange,
}: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  const DayRow = DAY_ROWS[settings.period];

  function handleChangePeriod(period: Period): void {
    if (period !== settings.period) {
      // Each period has its own choices for reminderDaysBeforeReset.
      const { reminderDaysBeforeReset } = DEFAULT_CHECKLIST_SETTINGS;
      onChange({ period, reminderDaysBeforeReset });
    }
  }

  return (
    <>
      <View style={styles.period}>
        <Text variant="label" weight="semibold">
          {t('checklist.form.resets')}
        </Text>
        <SegmentedControl
          options={PERIODS.map(value => ({
            value,
            label: t(`checklist.periods.${value}`),
          }))}
          value={settings.period}
          onChange={handleChangePeriod}
        />
      </View>
      <RowGroup variant="inset">
        <DayRow settings={settings} onChange={onChange} />
        <PickerRow
          title={t('checklist.form.resetTime')}
          value={formatMinuteOfDay(settings.resetMinuteOfDay)}
        >
          {onClosed => (
            <TimeSheet
              title={t('checklist.form.resetTime')}
              initialMinuteOfDay={settings.resetMinuteOfDay}
              onSubmit={resetMinuteOfDay => onChange({ resetMinuteOfDay })}
              onClosed={onClosed}
            />
          )}
        </PickerRow>
        <ReminderRows settings={settings} onChange={onChange} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  period: { gap: 6 },
});
