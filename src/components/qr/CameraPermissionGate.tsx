import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { usePermission } from '../../hooks/usePermission';
import { LoadingView, PermissionDeniedView, StateView } from '../common';
import { CameraUnavailableView } from './CameraUnavailableView';

type CameraPermissionGateProps = { children: ReactNode };

export function CameraPermissionGate({
  children,
}: CameraPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('camera');
  switch (status) {
    case undefined:
      return <LoadingView />;
    case 'granted':
      return children;
    case 'unavailable':
      return <CameraUnavailableView />;
    case 'denied':
      return (
        <PermissionDeniedView
          icon="camera"
          accent={TOOLS.qr.accent}
          title={t('qr.scan.deniedTitle')}
          message={t('qr.scan.deniedMessage')}
        />
      );
    case 'undetermined':
      return (
        <StateView
          icon="qr-code"
          accent={TOOLS.qr.accent}
          title={t('qr.scan.requestTitle')}
          message={t('qr.scan.requestMessage')}
          action={{
            icon: 'camera-outline',
            label: t('qr.scan.start'),
            onPress: requestPermission,
          }}
        />
      );
  }
}
