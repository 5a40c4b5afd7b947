import { isEqual, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ISO_WEEKDAYS } from '../../../types/checklist';
import { useModal } from '../../../hooks/useModal';
import { BottomSheet, RowGroup, SwitchRow, Text } from '../../common';
import { formatShortWeekday, formatWeekday } from '../formatting';
import { PickerRow, type SettingRowProps } from './PickerRow';

const WORKWEEK = [1, 2, 3, 4, 5];

export function ActiveWeekdaysRow(props: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { activeWeekdays } = props.settings;

  function formatValue(): string {
    if (isEqual(activeWeekdays, ISO_WEEKDAYS)) {
      return t('checklist.form.everyDay');
    }
    return isEqual(activeWeekdays, WORKWEEK)
      ? t('checklist.form.workweek')
      : activeWeekdays
          .map(formatShortWeekday)
          .join(t('checklist.form.weekdaySeparator'));
  }

  return (
    <PickerRow title={t('checklist.form.activeDays')} value={formatValue()}>
      {onClosed => <ActiveWeekdaysSheet {...props} onClosed={onClosed} />}
    </PickerRow>
  );
}

function ActiveWeekdaysSheet({
  settings,
  onChange,
  onClosed,
}: SettingRowProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);

  function toggleWeekday(weekday: number): void {
    const activeWeekdays = xor(settings.activeWeekdays, [weekday]).sort();
    if (activeWeekdays.length > 0) {
      onChange({ activeWeekdays });
    }
  }

  return (
    <BottomSheet modal={modal} title={t('checklist.form.activeDays')}>
      <Text variant="caption" color="textMuted">
        {t('checklist.form.activeDaysHint')}
      </Text>
      <RowGroup variant="inset">
        {ISO_WEEKDAYS.map(weekday => (
          <SwitchRow
            key={weekday}
            title={formatWeekday(weekday)}
            isOn={settings.activeWeekdays.includes(weekday)}
            onChange={() => toggleWeekday(weekday)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
