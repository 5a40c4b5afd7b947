import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistActionSheet } from '../../components/checklist/ChecklistActionSheet';
import { ChecklistGate } from '../../components/checklist/ChecklistGate';
import { ChecklistContent } from '../../components/checklist/detail/ChecklistContent';
import { ChecklistFormSheet } from '../../components/checklist/form/ChecklistFormSheet';
import {
  Screen,
  type IconButtonProps,
  type MenuAction,
} from '../../components/common';
import { useStores } from '../../context/StoresContext';
import { getToday } from '../../domain/checklist';
import { useRenameStore } from '../../hooks/checklist/useRenameStore';
import { useResetClock } from '../../hooks/checklist/useResetClock';
import { useGoBack } from '../../hooks/useGoBack';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { Checklist } from '../../types/checklist';
import type { ScreenProps } from '../../types/navigation';

type ChecklistDetailProps = { checklist: Checklist; onDelete: () => void };

export function ChecklistDetailScreen({
  route,
}: ScreenProps<'ChecklistDetail'>): ReactElement {
  const goBack = useGoBack();
  const [hasUserDeleted, setHasUserDeleted] = useState(false);

  // An effect, because `DiscardGuard` blocks goBack until the deletion has unmounted it.
  useEffect(() => {
    if (hasUserDeleted) {
      goBack();
    }
  }, [hasUserDeleted, goBack]);

  return (
    <ChecklistGate checklistId={route.params.checklistId}>
      {checklist => (
        <ChecklistDetail
          checklist={checklist}
          onDelete={() => setHasUserDeleted(true)}
        />
      )}
    </ChecklistGate>
  );
}

function ChecklistDetail({
  checklist,
  onDelete,
}: ChecklistDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStores().checklist;
  const nowMs = useResetClock(checklist);
  const [openSheet, setOpenSheet] = useState<'actions' | 'edit'>();
  const [isEditMode, setIsEditMode] = useState(false);
  const { id: checklistId, hidesDoneItems } = checklist;
  const renameStore = useRenameStore(checklistId);
  useSystemBack(isEditMode, exitEditMode);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function exitEditMode(): void {
    renameStore.closeField();
    setIsEditMode(false);
  }

  const headerActions: IconButtonProps[] = isEditMode
    ? [
        {
          icon: 'checkmark',
          variant: 'primary',
          label: t('common.done'),
          onPress: exitEditMode,
        },
      ]
    : [
        {
          icon: 'stats-chart-outline',
          label: t('checklist.history.title'),
          onPress: () =>
            navigation.navigate('ChecklistHistory', { checklistId }),
        },
        {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => setOpenSheet('actions'),
        },
      ];
  const itemActions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('checklist.actions.editItems'),
      onPress: () => setIsEditMode(true),
    },
    {
      icon: hidesDoneItems ? 'eye-outline' : 'eye-off-outline',
      label: t(
        hidesDoneItems
          ? 'checklist.actions.showDone'
          : 'checklist.actions.hideDone',
      ),
      onPress: () =>
        store.updateChecklist(checklistId, { hidesDoneItems: !hidesDoneItems }),
    },
  ];

  return (
    <Screen title={checklist.title} actions={headerActions}>
      <ChecklistContent
        checklist={checklist}
        today={getToday(checklist, nowMs)}
        isEditMode={isEditMode}
        renameStore={renameStore}
      />
      {openSheet === 'actions' && (
        <ChecklistActionSheet
          checklist={checklist}
          nowMs={nowMs}
          screenActions={
            store.getItems(checklistId).length > 0 ? itemActions : []
          }
          onEdit={() => setOpenSheet('edit')}
          onDelete={onDelete}
          onClosed={closeSheet}
        />
      )}
      {openSheet === 'edit' && (
        <ChecklistFormSheet checklist={checklist} onClosed={closeSheet} />
      )}
    </Screen>
  );
}
