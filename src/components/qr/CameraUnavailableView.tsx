import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { StateView } from '../common';

export function CameraUnavailableView(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="videocam-off"
      accent={accents.slate}
      title={t('qr.scan.unavailableTitle')}
      message={t('qr.scan.unavailableMessage')}
    />
  );
}
