import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordView, LoadGate, Screen } from '../../components/common';
import { OpenSheet } from '../../components/sheet/OpenSheet';
import { useStores } from '../../context/StoresContext';
import type { RouteParams, ScreenProps } from '../../types/navigation';

export function SheetEditorScreen({
  route,
}: ScreenProps<'SheetEditor'>): ReactElement {
  const { t } = useTranslation();
  const { sheets } = useStores().collections;
  const { sheetId } = route.params;
  return (
    <LoadGate sources={[sheets]} screenTitle={t('tools.sheet')}>
      <LoadedSheet key={sheetId} sheetId={sheetId} />
    </LoadGate>
  );
}

function LoadedSheet({ sheetId }: RouteParams['SheetEditor']): ReactElement {
  const { t } = useTranslation();
  const { sheets } = useStores().collections;
  const [sheet] = useState(() => sheets.getRecord(sheetId));
  return sheet ? (
    <OpenSheet initialSheet={sheet} />
  ) : (
    <Screen title={t('tools.sheet')}>
      <DeletedRecordView toolId="sheet" />
    </Screen>
  );
}
