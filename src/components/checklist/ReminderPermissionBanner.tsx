import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../common';

/** Renders nothing while notifications are allowed. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  // The status is still undetermined when the reminder came from another device or a backup.
  const action =
    status === 'undetermined'
      ? { label: t('checklist.reminder.allow'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: permissions.openSettings };
  return (
    <Banner
      icon="notifications-off"
      message={t('checklist.reminder.denied')}
      action={action}
    />
  );
}
