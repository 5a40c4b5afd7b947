import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useRecord } from '../../hooks/useRecords';
import type { Checklist } from '../../types/checklist';
import { DeletedRecordView, LoadGate, Screen } from '../common';

type ChecklistGateProps = {
  checklistId: string;
  children: (checklist: Checklist) => ReactElement;
};

/** Renders the screen of one checklist, or its loading, error or deleted state. */
export function ChecklistGate({
  checklistId,
  children,
}: ChecklistGateProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const checklist = useRecord(stores.collections.checklists, checklistId);
  return (
    <LoadGate
      sources={stores.checklist.sources}
      screenTitle={t('tools.checklist')}
    >
      {checklist ? (
        children(checklist)
      ) : (
        <Screen title={t('tools.checklist')}>
          <DeletedRecordView toolId="checklist" />
        </Screen>
      )}
    </LoadGate>
  );
}
