import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../context/ThemeContext';
import {
  getRangeFrame,
  ROW_HEADER_WIDTH,
  ROW_HEIGHT,
} from '../../../domain/sheet/editing/gridGeometry';
import {
  GRID_RANGE,
  listColumnIndexes,
  listRowIndexes,
} from '../../../domain/sheet/editing/ranges';
import type { AccessibilityPropsGetter } from '../../../hooks/sheet/useGridAccessibility';
import type { GridViewport } from '../../../hooks/sheet/useGridViewport';
import { GridHeader } from './GridHeader';
import { GridOverlay } from './GridOverlay';
import { GridPane } from './GridPane';
import { GridRow } from './GridRow';

type RowSectionProps = {
  /** Shows the frozen rows, which scroll only horizontally, in place of the others. */
  isFrozen?: boolean;
  viewport: GridViewport;
  getAccessibilityProps: AccessibilityPropsGetter;
};

export function RowSection({
  isFrozen,
  viewport,
  getAccessibilityProps,
}: RowSectionProps): ReactElement {
  const styles = useStyles();
  const { layout, mountedRange, scrollX } = viewport;
  const { columnOffsets, frozenRowCount } = layout;
  const frozenHeight = frozenRowCount * ROW_HEIGHT;
  const range = isFrozen
    ? { ...mountedRange, top: 0, bottom: frozenRowCount - 1 }
    : { ...mountedRange, top: Math.max(mountedRange.top, frozenRowCount) };
  const scrollY = isFrozen ? undefined : viewport.scrollY;
  const contentFrame = {
    ...getRangeFrame(columnOffsets, GRID_RANGE),
    top: isFrozen ? 0 : -frozenHeight,
  };
  const rowIndexes = listRowIndexes(range);
  return (
    <View
      style={[
        styles.section,
        isFrozen ? { height: frozenHeight } : styles.scrollingSection,
      ]}
    >
      <GridPane
        scrollY={scrollY}
        contentFrame={{ ...contentFrame, width: ROW_HEADER_WIDTH }}
      >
        {rowIndexes.map(rowIndex => (
          <GridHeader
            key={rowIndex}
            axis="rowIndex"
            index={rowIndex}
            offset={rowIndex * ROW_HEIGHT}
            length={ROW_HEIGHT}
            getAccessibilityProps={getAccessibilityProps}
          />
        ))}
      </GridPane>
      <GridPane scrollX={scrollX} scrollY={scrollY} contentFrame={contentFrame}>
        {listColumnIndexes(range).map(columnIndex => (
          <View
            key={columnIndex}
            style={[
              styles.columnLine,
              { left: columnOffsets[columnIndex + 1] - 1 },
            ]}
          />
        ))}
        {rowIndexes.map(rowIndex => (
          <GridRow
            key={rowIndex}
            rowIndex={rowIndex}
            left={range.left}
            right={range.right}
            columnOffsets={columnOffsets}
            getAccessibilityProps={getAccessibilityProps}
          />
        ))}
        <GridOverlay columnOffsets={columnOffsets} mountedRange={range} />
      </GridPane>
      {isFrozen && <View style={styles.frozenLine} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { flexDirection: 'row' },
  scrollingSection: { flex: 1 },
  columnLine: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: colors.border,
  },
  frozenLine: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 1,
    opacity: 0.5,
    backgroundColor: colors.textMuted,
  },
}));
