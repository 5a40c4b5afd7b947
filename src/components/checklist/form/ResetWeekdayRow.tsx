import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ISO_WEEKDAYS } from '../../../types/checklist';
import { formatWeekday } from '../formatting';
import { OptionRow } from './OptionRow';
import type { SettingRowProps } from './PickerRow';

export function ResetWeekdayRow({
  settings,
  onChange,
}: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionRow
      title={t('checklist.form.resetDay')}
      choices={ISO_WEEKDAYS}
      value={settings.resetWeekday}
      formatChoice={formatWeekday}
      onChange={resetWeekday => onChange({ resetWeekday })}
    />
  );
}
