import { useState, type ReactElement } from 'react';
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
import { useResetClock } from '../../hooks/checklist/useResetClock';
import type { Checklist } from '../../types/checklist';
import type { ScreenProps } from '../../types/navigation';

type ChecklistDetailProps = Pick<
  ScreenProps<'ChecklistDetail'>,
  'navigation'
> & {
  checklist: Checklist;
};

export function ChecklistDetailScreen({
  navigation,
  route,
}: ScreenProps<'ChecklistDetail'>): ReactElement {
  return (
    <ChecklistGate checklistId={route.params.checklistId}>
      {checklist => (
        <ChecklistDetail checklist={checklist} navigation={navigation} />
      )}
    </ChecklistGate>
  );
}

function ChecklistDetail({
  checklist,
  navigation,
}: ChecklistDetailProps): ReactElement {
  const { t } = useTranslation();
  const store = useStores().checklist;
  const nowMs = useResetClock(checklist);
  const [openSheet, setOpenSheet] = useState<'actions' | 'edit'>();
  const [isEditMode, setIsEditMode] = useState(false);
  const { id: checklistId, hidesDoneItems } = checklist;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  const headerActions: IconButtonProps[] = isEditMode
    ? [
        {
          icon: 'checkmark',
          variant: 'primary',
          label: t('common.done'),
          onPress: () => setIsEditMode(false),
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
      icon: 'pencil-outline',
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
      />
      {openSheet === 'actions' && (
        <ChecklistActionSheet
          checklist={checklist}
          nowMs={nowMs}
          screenActions={
            store.getItems(checklistId).length > 0 ? itemActions : []
          }
          onEdit={() => setOpenSheet('edit')}
          onDelete={navigation.goBack}
          onClosed={closeSheet}
        />
      )}
      {openSheet === 'edit' && (
        <ChecklistFormSheet checklist={checklist} onClosed={closeSheet} />
      )}
    </Screen>
  );
}
