import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCENT } from '../../components/checklist/accent';
import { ChecklistActionSheet } from '../../components/checklist/ChecklistActionSheet';
import { ChecklistFormSheet } from '../../components/checklist/form/ChecklistFormSheet';
import { ChecklistCard } from '../../components/checklist/list/ChecklistCard';
import { ChecklistReorderView } from '../../components/checklist/list/ChecklistReorderView';
import { ChecklistSections } from '../../components/checklist/list/ChecklistSections';
import {
  AddButton,
  LoadGate,
  Screen,
  StateView,
  useReorderMode,
} from '../../components/common';
import { MINUTE_MS } from '../../constants/time';
import { useStores } from '../../context/StoresContext';
import { groupByPeriod } from '../../domain/checklist';
import { getNextMinuteMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { Checklist } from '../../types/checklist';
import type { ScreenProps } from '../../types/navigation';

type OpenSheet = { kind: 'create' | 'actions' | 'edit'; checklistId?: string };

export function ChecklistListScreen({
  navigation,
}: ScreenProps<'ChecklistList'>): ReactElement {
  const { t } = useTranslation();
  const { checklist: store, collections } = useStores();
  // Truncated to the minute, so that the cards do not render again for each clock reading.
  const nowMs = getNextMinuteMs(useNow(getNextMinuteMs)) - MINUTE_MS;
  const checklists = useRecords(collections.checklists);
  const groups = useMemo(() => groupByPeriod(checklists), [checklists]);
  const { isReordering, headerActions } = useReorderMode(
    t('checklist.list.reorder'),
    groups.some(group => group.checklists.length > 1),
  );
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const selectedChecklist = useRecord(
    collections.checklists,
    openSheet?.checklistId,
  );

  const showActions = useCallback(
    (checklistId: string) => setOpenSheet({ kind: 'actions', checklistId }),
    [],
  );
  const renderCard = useCallback(
    (checklist: Checklist, dragHandle?: ReactElement) => (
      <ChecklistCard
        checklist={checklist}
        nowMs={nowMs}
        dragHandle={dragHandle}
        onShowActions={showActions}
      />
    ),
    [nowMs, showActions],
  );

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function renderContent(): ReactElement {
    const addAction = {
      label: t('checklist.list.add'),
      onPress: () => setOpenSheet({ kind: 'create' }),
    };
    if (groups.length === 0) {
      return (
        <StateView
          icon="checkbox"
          accent={ACCENT}
          title={t('checklist.list.emptyTitle')}
          message={t('checklist.list.emptyMessage')}
          action={{ icon: 'add', ...addAction }}
        />
      );
    }
    return isReordering ? (
      <ChecklistReorderView groups={groups} renderCard={renderCard} />
    ) : (
      <>
        <ChecklistSections groups={groups} renderCard={renderCard} />
        <AddButton {...addAction} />
      </>
    );
  }

  return (
    <Screen title={t('tools.checklist')} actions={headerActions}>
      <LoadGate sources={store.sources}>{renderContent()}</LoadGate>
      {openSheet?.kind === 'create' && (
        <ChecklistFormSheet
          onCreated={checklistId =>
            navigation.navigate('ChecklistDetail', { checklistId })
          }
          onClosed={closeSheet}
        />
      )}
      {openSheet?.kind === 'edit' && selectedChecklist && (
        <ChecklistFormSheet
          checklist={selectedChecklist}
          onClosed={closeSheet}
        />
      )}
      {openSheet?.kind === 'actions' && selectedChecklist && (
        <ChecklistActionSheet
          checklist={selectedChecklist}
          nowMs={nowMs}
          onEdit={() => setOpenSheet({ ...openSheet, kind: 'edit' })}
          onClosed={closeSheet}
        />
      )}
    </Screen>
  );
}
