import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { StateView } from '../common';

export function CameraUnavailableView(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="videocam-off"
      accent={TOOLS.qr.accent}
      title={t('qr.scan.unavailableTitle')}
      message={t('qr.scan.unavailableMessage')}
    />
  );
}
