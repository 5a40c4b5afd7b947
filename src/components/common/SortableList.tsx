import {
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { DragHandle } from './DragHandle';

type SortableListProps<T> = Omit<
  DraggableFlatListProps<T>,
  'renderItem' | 'keyExtractor' | 'onDragEnd'
> & {
  ref?: Ref<FlatList<T>>;
  /** Keep its identity, and that of `getTitle`, between renders: a new one renders every row. */
  renderRow: (item: T, dragHandle: ReactElement) => ReactElement;
  getTitle: (item: T) => string;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** A virtualized list whose rows move by a drag handle or by its accessibility actions. */
export function SortableList<T extends { id: string }>({
  renderRow,
  getTitle,
  onMove,
  ...listProps
}: SortableListProps<T>): ReactElement {
  const { haptics } = useServices();

  function moveRow(fromIndex: number, toIndex: number): void {
    if (
      toIndex !== fromIndex &&
      toIndex >= 0 &&
      toIndex < listProps.data.length
    ) {
      haptics.playHaptic('light');
      onMove(fromIndex, toIndex);
    }
  }

  const moveRowRef = useRef(moveRow);
  useLayoutEffect(() => {
    moveRowRef.current = moveRow;
  });

  const renderItem = useCallback(
    ({ item, drag, getIndex }: RenderItemParams<T>) => {
      function handleStep(offset: number): void {
        const index = getIndex() ?? 0;
        moveRowRef.current(index, index + offset);
      }
      return renderRow(
        item,
        <DragHandle
          title={getTitle(item)}
          onDragStart={drag}
          onStep={handleStep}
        />,
      );
    },
    [getTitle, renderRow],
  );

  return (
    <DraggableFlatList
      keyboardShouldPersistTaps="handled"
      // Above the 10 points at which iOS starts scrolling, so that a scroll wins over the drag gesture.
      activationDistance={12}
      containerStyle={styles.container}
      {...listProps}
      keyExtractor={getId}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => moveRow(from, to)}
    />
  );
}

function getId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
