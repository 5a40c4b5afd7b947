import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { StateView, type StateViewProps } from './StateView';

export function PermissionDeniedView(
  props: Omit<StateViewProps, 'action'>,
): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <StateView
      {...props}
      action={{
        icon: 'settings-outline',
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      }}
    />
  );
}
