import { range } from 'es-toolkit';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModal } from '../../../hooks/useModal';
import { BottomSheet, Text } from '../../common';
import { ChoiceGrid } from './ChoiceGrid';
import { PickerRow, type SettingRowProps } from './PickerRow';

const LAST_DAY = 31;
const DAYS = range(1, LAST_DAY + 1);

export function DayOfMonthRow(props: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  const day = props.settings.resetDayOfMonth;
  return (
    <PickerRow
      title={t('checklist.form.resetDay')}
      value={
        day === LAST_DAY
          ? t('checklist.form.lastDay')
          : moment({ year: 2000, month: 0, day }).format('Do')
      }
    >
      {onClosed => <DayOfMonthSheet {...props} onClosed={onClosed} />}
    </PickerRow>
  );
}

function DayOfMonthSheet({
  settings,
  onChange,
  onClosed,
}: SettingRowProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);

  function handleChange(resetDayOfMonth: number): void {
    onChange({ resetDayOfMonth });
    modal.closeModal();
  }

  return (
    <BottomSheet modal={modal} title={t('checklist.form.resetDay')}>
      <ChoiceGrid
        label={t('checklist.form.resetDay')}
        landscapeColumnCount={10}
        choices={DAYS}
        value={settings.resetDayOfMonth}
        formatChoice={day =>
          day === LAST_DAY ? t('checklist.form.lastDay') : String(day)
        }
        onChange={handleChange}
      />
      <Text variant="caption" color="textMuted">
        {t('checklist.form.shortMonthHint')}
      </Text>
    </BottomSheet>
  );
}
