import { findKey } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { usePermission } from '../usePermission';

type AlertWarning = {
  message: string;
  action: { label: string; onPress: () => void };
};

/** Why an alert may not arrive in the background, and the action that remedies it. */
export function useAlertWarning(): AlertWarning | undefined {
  const { t } = useTranslation();
  const { notifications, permissions } = useServices();
  const { notification } = useStores();
  const { alarmAccess, hasFailed } = useStore(notification.state);
  const { status, requestPermission } = usePermission('notifications');
  const disabledSetting = findKey(alarmAccess, isEnabled => !isEnabled);

  if (status === 'undetermined') {
    return {
      message: t('timer.access.permission'),
      action: { label: t('timer.access.allow'), onPress: requestPermission },
    };
  }
  if (status === 'denied') {
    return {
      message: t('timer.access.permission'),
      action: {
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      },
    };
  }
  if (disabledSetting) {
    return {
      message: t(`timer.access.${disabledSetting}`),
      action: {
        label: t('common.openSettings'),
        onPress: () => notifications.openAlarmSetting(disabledSetting),
      },
    };
  }
  if (hasFailed) {
    return {
      message: t('timer.access.failed'),
      action: {
        label: t('common.retry'),
        onPress: notification.refreshNotifications,
      },
    };
  }
  return undefined;
}
