import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { useServices } from '../../context/ServicesContext';
import { buildCalendarAppUrl } from '../../domain/schedule/calendarAppUrl';
import { showErrorToast } from '../../utils/toast';
import { Icon, IconBadge, ListRow, RowGroup } from '../common';

type EmptyDayRowProps = { date: string };

/** Schedule is read-only, so adding an event opens the system calendar app. */
export function EmptyDayRow({ date }: EmptyDayRowProps): ReactElement {
  const { t } = useTranslation();
  const { device, linking } = useServices();
  const { icon, accent } = TOOLS.schedule;

  async function handlePress(): Promise<void> {
    if (!(await linking.openUrl(buildCalendarAppUrl(device.platform, date)))) {
      showErrorToast(t('schedule.noCalendarApp'));
    }
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon={icon} accent={accent} />}
        title={t('schedule.noEvents')}
        subtitle={t('schedule.noEventsHint')}
        trailing={<Icon name="add-circle" color="primary" size={30} />}
        onPress={handlePress}
      />
    </RowGroup>
  );
}
