import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import type { ItemCompletionOptions } from '../../../hooks/checklist/useItemCompletion';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { truncateText } from '../../../utils/text';
import { Icon, IconButton, Text, Touchable } from '../../common';
import { ITEM_ROW_HEIGHT, ItemCheckbox } from '../ItemCheckbox';
import { ItemRenameField } from './ItemRenameField';
import { ItemRowFrame } from '../ItemRowFrame';
import { SwipeToDelete } from './SwipeToDelete';

type ItemRowProps = ItemCompletionOptions & {
  dragHandle: ReactElement;
  /** A press renames the item instead of checking it, and a delete button shows. */
  isEditMode: boolean;
  isRenaming: boolean;
  onChangeRenamingId: Dispatch<SetStateAction<string | undefined>>;
};

export function ItemRow({
  dragHandle,
  isEditMode,
  isRenaming,
  onChangeRenamingId,
  ...completionOptions
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo(
    useStores().collections.checklistItems,
  );
  const { item } = completionOptions;
  const text = truncateText(item.text);

  function startRenaming(): void {
    onChangeRenamingId(item.id);
  }

  function finishRenaming(): void {
    // The blur can arrive after the user has started to rename another item.
    onChangeRenamingId(id => (id === item.id ? undefined : id));
  }

  function deleteItem(): void {
    finishRenaming();
    deleteWithUndo(item);
  }

  function renderContent(): ReactElement {
    if (isRenaming) {
      return <ItemRenameField item={item} onFinished={finishRenaming} />;
    }
    if (isEditMode) {
      return (
        <Touchable
          aria-label={t('checklist.detail.renameItem', { text })}
          onPress={startRenaming}
          style={[styles.content, styles.renameButton]}
        >
          <Icon name="pencil" size={18} color="primary" />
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
