import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type IconButtonProps } from '../../components/common';
import { CalendarPermissionGate } from '../../components/schedule/CalendarPermissionGate';
import { ScheduleView } from '../../components/schedule/ScheduleView';
import { useDateSelection } from '../../hooks/schedule/useDateSelection';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useDateSelection();
  const { today, selectedDate, selectDate } = selection;
  const todayAction: IconButtonProps = {
    icon: 'today-outline',
    label: t('schedule.goToToday'),
    onPress: () => selectDate(today),
  };
  return (
    <Screen
      title={t('tools.schedule')}
      actions={selectedDate === today ? [] : [todayAction]}
    >
      <CalendarPermissionGate>
        <ScheduleView selection={selection} />
      </CalendarPermissionGate>
    </Screen>
  );
}
