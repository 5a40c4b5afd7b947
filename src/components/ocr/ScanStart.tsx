import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { usePermission } from '../../hooks/usePermission';
import type { ImageSource } from '../../types/ocr';
import { PermissionDeniedView, StateView } from '../common';
import { createSourceActions } from './sourceActions';

type ScanStartProps = { onStartScan: (source: ImageSource) => void };

export function ScanStart({ onStartScan }: ScanStartProps): ReactElement {
  const { t } = useTranslation();
  const { status } = usePermission('camera');
  const actions = createSourceActions(t, onStartScan);
  return status === 'denied' ? (
    <PermissionDeniedView
      icon="camera"
      accent={TOOLS.ocr.accent}
      title={t('ocr.cameraDeniedTitle')}
      message={t('ocr.cameraDeniedMessage')}
      secondaryAction={actions.library}
    />
  ) : (
    <StateView
      icon={TOOLS.ocr.icon}
      accent={TOOLS.ocr.accent}
      title={t('ocr.emptyTitle')}
      message={t('ocr.emptyMessage')}
      action={actions.camera}
      secondaryAction={actions.library}
    />
  );
}
