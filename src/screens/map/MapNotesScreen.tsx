import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate, Screen } from '../../components/common';
import { MapNotesContent } from '../../components/map/MapNotesContent';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../types/navigation';

export function MapNotesScreen({
  route,
}: ScreenProps<'MapNotes'>): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.mapNotes;
  return (
    <Screen title={t('tools.map')}>
      <LoadGate sources={[collection]}>
        <MapNotesContent initialNoteId={route.params?.mapNoteId} />
      </LoadGate>
    </Screen>
  );
}
