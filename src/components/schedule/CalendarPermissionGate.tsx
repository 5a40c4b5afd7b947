import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { usePermission } from '../../hooks/usePermission';
import { LoadingView, PermissionDeniedView, StateView } from '../common';

type CalendarPermissionGateProps = { children: ReactNode };

/** Renders `children` once the `calendar` permission is granted. */
export function CalendarPermissionGate({
  children,
}: CalendarPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('calendar');
  const { icon, accent } = TOOLS.schedule;
  switch (status) {
    case 'granted':
      return children;
    case 'undetermined':
      return (
        <StateView
          icon={icon}
          accent={accent}
          title={t('schedule.permission.requestTitle')}
          message={t('schedule.permission.requestMessage')}
          action={{ label: t('common.continue'), onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <PermissionDeniedView
          icon={icon}
          accent={accent}
          title={t('schedule.permission.deniedTitle')}
          message={t('schedule.permission.deniedMessage')}
        />
      );
    case 'unavailable':
      return (
        <StateView
          icon={icon}
          accent={accent}
          title={t('schedule.permission.unavailableTitle')}
          message={t('schedule.permission.unavailableMessage')}
        />
      );
    default:
      return <LoadingView />;
  }
}
