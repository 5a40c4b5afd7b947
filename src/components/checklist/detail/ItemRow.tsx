import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import type { ItemCompletionOptions } from '../../../hooks/checklist/useItemCompletion';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import type { RenameStore } from '../../../stores/checklist/renameStore';
import { truncateText } from '../../../utils/text';
import { showErrorToast } from '../../../utils/toast';
import { Icon, IconButton, Text, Touchable } from '../../common';
import { formatItemError } from '../formatting';
import { ITEM_ROW_HEIGHT, ItemCheckbox } from '../ItemCheckbox';
import { ItemRowFrame } from '../ItemRowFrame';
import { ItemRenameField } from './ItemRenameField';
import { SwipeToDelete } from './SwipeToDelete';

type ItemRowProps = ItemCompletionOptions & {
  dragHandle: ReactElement;
  /** A press renames the item instead of checking it, and a delete button shows. */
  isEditMode: boolean;
  renameStore: RenameStore;
};

export function ItemRow({
  dragHandle,
  isEditMode,
  renameStore,
  ...completionOptions
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo(
    useStores().collections.checklistItems,
  );
  const { item } = completionOptions;
  const text = truncateText(item.text);
  const isRenaming = useStore(
    renameStore.state,
    ({ itemId }) => itemId === item.id,
  );

  function startRenaming(): void {
    if (!renameStore.openField(item.id)) {
      // The open field and its error may be scrolled out of view.
      showErrorToast(formatItemError('tooLong'));
    }
  }

  function deleteItem(): void {
    deleteWithUndo(item);
    renameStore.closeField(item.id);
  }

  function renderContent(): ReactElement {
    if (isRenaming) {
      return <ItemRenameField item={item} renameStore={renameStore} />;
    }
    if (isEditMode) {
      return (
        <Touchable
          aria-label={t('checklist.detail.renameItem', { text })}
          onPress={startRenaming}
          style={[styles.content, styles.renameButton]}
        >
          <Icon name="create-outline" size={20} color="primary" />
          <Text style={styles.text}>{item.text}</Text>
        </Touchable>
      );
    }
    return (
      <ItemCheckbox
        {...completionOptions}
        onLongPress={startRenaming}
        accessibilityActions={[
          { name: 'rename', label: t('common.rename') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteItem() : startRenaming()
        }
        style={styles.content}
      />
    );
  }

  return (
    <ItemRowFrame itemId={item.id}>
      <SwipeToDelete isEnabled={!isRenaming} onDelete={deleteItem}>
        {renderContent()}
        {(isEditMode || isRenaming) && (
          <IconButton
            icon="trash-outline"
            label={t('checklist.detail.deleteItem', { text })}
            onPress={deleteItem}
          />
        )}
        {dragHandle}
      </SwipeToDelete>
    </ItemRowFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingLeft: spacing.lg },
  renameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: ITEM_ROW_HEIGHT,
    paddingLeft: 20,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
