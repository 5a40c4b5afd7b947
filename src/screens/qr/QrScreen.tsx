import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate } from '../../components/common';
import { QrWorkspace } from '../../components/qr/QrWorkspace';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../types/navigation';

export function QrScreen({ route }: ScreenProps<'Qr'>): ReactElement {
  const { t } = useTranslation();
  const { qrEntries } = useStores().collections;
  const entryId = route.params?.entryId;
  return (
    <LoadGate sources={[qrEntries]} screenTitle={t('tools.qr')}>
      <QrWorkspace key={entryId} initialEntryId={entryId} />
    </LoadGate>
  );
}
