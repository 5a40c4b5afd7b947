import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import type { EpochDay } from '../../../domain/checklist';
import { useVisibleItems } from '../../../hooks/checklist/useVisibleItems';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { moveRecord } from '../../../storage/moveRecord';
import type { RenameStore } from '../../../stores/checklist/renameStore';
import type { Checklist, ChecklistItem } from '../../../types/checklist';
import { Button, SortableList } from '../../common';
import { EdgeItemsContext } from '../ItemRowFrame';
import { ItemRow } from './ItemRow';

type ItemListProps = {
  checklist: Checklist;
  today: EpochDay;
  isEditMode: boolean;
  renameStore: RenameStore;
  header: ReactElement | undefined;
  /** The list scrolls to its end whenever this increases. */
  additionCount: number;
};

/** A scroll to a row needs the measured height of the rows up to it. */
const LAYOUT_DELAY_MS = 100;

export function ItemList({
  checklist,
  today,
  isEditMode,
  renameStore,
  header,
  additionCount,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const { checklist: store, collections } = useStores();
  const contentStyle = useContentStyle();
  const renamingId = useStore(renameStore.state, ({ itemId }) => itemId);
  const { items, visibleItems } = useVisibleItems(checklist, today, renamingId);
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const hiddenCount = items.length - visibleItems.length;
  const edgeItems = useMemo(
    () => ({
      firstId: visibleItems.at(0)?.id,
      lastId: visibleItems.at(-1)?.id,
    }),
    [visibleItems],
  );

  useEffect(() => {
    if (additionCount === 0) {
      return undefined;
    }
    const timeout = setTimeout(
      () => listRef.current?.scrollToEnd(),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [additionCount]);

  // The keyboard can cover the field, and a restored field can be anywhere in the list.
  function revealRenamingItem(): void {
    const item = visibleItems.find(({ id }) => id === renamingId);
    if (item) {
      listRef.current?.scrollToItem({ item, viewPosition: 0.5 });
    }
  }

  function handleMove(fromIndex: number, toIndex: number): void {
    moveRecord(
      collections.checklistItems,
      items,
      items.indexOf(visibleItems[fromIndex]),
      items.indexOf(visibleItems[toIndex]),
    );
  }

  const renderRow = useCallback(
    (item: ChecklistItem, dragHandle: ReactElement) => (
      <ItemRow
        checklist={checklist}
        item={item}
        today={today}
        dragHandle={dragHandle}
        isEditMode={isEditMode}
        renameStore={renameStore}
      />
    ),
    [checklist, isEditMode, renameStore, today],
  );

  return (
    <EdgeItemsContext value={edgeItems}>
      <SortableList
        ref={listRef}
        data={visibleItems}
        renderRow={renderRow}
        getTitle={getText}
        onMove={handleMove}
        initialNumToRender={14}
        windowSize={7}
        onContainerLayout={revealRenamingItem}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          listRef.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          });
          setTimeout(revealRenamingItem, LAYOUT_DELAY_MS);
        }}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={header}
        ListFooterComponent={
          hiddenCount > 0 ? (
            <Button
              variant="link"
              label={t('checklist.detail.showHidden', { count: hiddenCount })}
              onPress={() =>
                store.updateChecklist(checklist.id, { hidesDoneItems: false })
              }
            />
          ) : undefined
        }
      />
    </EdgeItemsContext>
  );
}

function getText(item: ChecklistItem): string {
  return item.text;
}

const styles = StyleSheet.create({
  // The bar below the list covers the bottom safe area.
  content: { paddingBottom: spacing.lg },
});
