import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { formatChecklistText, isPeriodSkipped } from '../../domain/checklist';
import { useChecklistState } from '../../hooks/checklist/useChecklistState';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useTextActions } from '../../hooks/useTextActions';
import type { Checklist } from '../../types/checklist';
import { formatCopyTitle } from '../../utils/formatting';
import { truncateText } from '../../utils/text';
import { showToast, showUndoToast } from '../../utils/toast';
import { ActionSheet, type MenuAction } from '../common';

type ChecklistActionSheetProps = {
  checklist: Checklist;
  nowMs: number;
  /** The screen's own actions, listed after the first one. */
  screenActions?: readonly MenuAction[];
  onEdit: () => void;
  onDelete?: () => void;
  onClosed: () => void;
};

export function ChecklistActionSheet({
  checklist,
  nowMs,
  screenActions = [],
  onEdit,
  onDelete,
  onClosed,
}: ChecklistActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { checklist: store, collections } = useStores();
  const { shareText } = useTextActions();
  const deleteWithUndo = useDeleteWithUndo(collections.checklists);
  const state = useChecklistState(checklist, nowMs);
  const { today } = state.history;
  const isSkipped = isPeriodSkipped(state.history, state.result);

  function handleUncheckAll(): void {
    const uncheckedItems = store.setItemsDone(
      store.getItems(checklist.id),
      false,
    );
    showUndoToast(t('checklist.actions.unchecked'), () =>
      store.setItemsDone(uncheckedItems, true, today),
    );
  }

  function handleDuplicate(): void {
    const title = formatCopyTitle(checklist.title);
    store.duplicateChecklist(checklist, title);
    showToast(t('common.duplicated', { title: truncateText(title) }));
  }

  function handleDelete(): void {
    onDelete?.();
    deleteWithUndo(checklist);
  }

  const uncheckAction: MenuAction = {
    icon: 'refresh-outline',
    label: t('checklist.actions.uncheckAll'),
    onPress: handleUncheckAll,
  };
  const actions: MenuAction[] = [
    {
      icon: 'options-outline',
      label: t('checklist.actions.edit'),
      onPress: onEdit,
    },
    ...screenActions,
    ...(state.result.doneCount > 0 ? [uncheckAction] : []),
    {
      icon: isSkipped ? 'sunny-outline' : 'moon-outline',
      label: isSkipped
        ? t('checklist.actions.unskip')
        : t(`checklist.actions.skip.${checklist.period}`),
      onPress: () => store.setPeriodSkipped(checklist.id, today, !isSkipped),
    },
    {
      icon: 'share-outline',
      label: t('checklist.actions.share'),
      onPress: () => shareText(formatChecklistText(state)),
    },
    {
      icon: 'copy-outline',
      label: t('common.duplicate'),
      onPress: handleDuplicate,
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  return (
    <ActionSheet
      title={checklist.title}
      actions={actions}
      onClosed={onClosed}
    />
  );
}
