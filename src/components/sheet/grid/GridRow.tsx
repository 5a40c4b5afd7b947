import { union } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStylesHook } from '../../../context/ThemeContext';
import { ROW_HEIGHT } from '../../../domain/sheet/editing/gridGeometry';
import { listColumnIndexes } from '../../../domain/sheet/editing/ranges';
import { isFilled } from '../../../domain/sheet/editing/regions';
import type { AccessibilityPropsGetter } from '../../../hooks/sheet/useGridAccessibility';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { GridCell } from './GridCell';

type GridRowProps = {
  rowIndex: number;
  /** The first and last mounted column. */
  left: number;
  right: number;
  columnOffsets: number[];
  getAccessibilityProps: AccessibilityPropsGetter;
};

export const GridRow = memo(function GridRowView({
  rowIndex,
  left,
  right,
  columnOffsets,
  getAccessibilityProps,
}: GridRowProps): ReactElement {
  const styles = useStyles();
  // The nearest filled cell to the left stays mounted, because its text can overflow into view.
  const precedingFilledIndex = useStore(
    useSheetEditor().history,
    ({ content }) =>
      listColumnIndexes({ left: 0, right: left })
        .filter(columnIndex =>
          isFilled(content.cells, { rowIndex, columnIndex }),
        )
        .pop(),
  );
  const columnIndexes = union(
    [precedingFilledIndex ?? left],
    listColumnIndexes({ left, right }),
  );
  return (
    <View style={[styles.row, { top: rowIndex * ROW_HEIGHT }]}>
      {columnIndexes.map(columnIndex => (
        <GridCell
          key={columnIndex}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          offset={columnOffsets[columnIndex]}
          width={columnOffsets[columnIndex + 1] - columnOffsets[columnIndex]}
          getAccessibilityProps={getAccessibilityProps}
        />
      ))}
      <View style={styles.rowLine} />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { position: 'absolute', width: '100%', height: ROW_HEIGHT },
  rowLine: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
}));
