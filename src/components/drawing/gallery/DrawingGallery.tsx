import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import { createRecencySorter } from '../../../domain/search/recency';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import type { Drawing } from '../../../types/drawing';
import { DrawingMenu, type DrawingMenuState } from '../DrawingMenu';
import { DrawingCard } from './DrawingCard';

type DrawingGalleryProps = { drawings: readonly Drawing[] };

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 175;

const sortByRecency = createRecencySorter<Drawing>();

export function DrawingGallery({
  drawings,
}: DrawingGalleryProps): ReactElement {
  const contentStyle = useContentStyle({ hasAddButton: true });
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const deleteWithUndo = useDeleteWithUndo(useStores().collections.drawings);
  const [menuState, setMenuState] = useState<DrawingMenuState>();
  const showActions = useCallback(
    (drawing: Drawing) => setMenuState({ step: 'actions', drawing }),
    [],
  );
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(contentWidth / MIN_COLUMN_WIDTH),
  );
  return (
    <>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={sortByRecency(drawings)}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={contentStyle}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <DrawingCard drawing={item} onShowActions={showActions} />
          </View>
        )}
      />
      {menuState && (
        <DrawingMenu
          state={menuState}
          onChangeState={setMenuState}
          onDelete={deleteWithUndo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md / 2, marginBottom: spacing.md },
  cell: { paddingHorizontal: spacing.md / 2 },
});
