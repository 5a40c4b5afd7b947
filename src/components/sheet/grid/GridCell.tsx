import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { formatCellRef } from '../../../domain/formula/grid';
import {
  CELL_PADDING,
  fitCellText,
  getAlignment,
} from '../../../domain/sheet/editing/cellText';
import {
  getColumnWidth,
  getTextWidth,
} from '../../../domain/sheet/editing/columnWidths';
import {
  isCellError,
  isNumberValue,
} from '../../../domain/sheet/values/cellValue';
import { getDisplayText } from '../../../domain/sheet/values/formatting';
import type { AccessibilityPropsGetter } from '../../../hooks/sheet/useGridAccessibility';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { i18n } from '../../../i18n';
import { Text } from '../../common';

type GridCellProps = {
  rowIndex: number;
  columnIndex: number;
  offset: number;
  width: number;
  getAccessibilityProps: AccessibilityPropsGetter;
};

/** Renders only when its own value, format or width changes. The overlay draws the selection. */
export const GridCell = memo(function GridCellView({
  rowIndex,
  columnIndex,
  offset,
  width,
  getAccessibilityProps,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  const { history, getValue } = useSheetEditor();
  const position = { rowIndex, columnIndex };
  const cellRef = formatCellRef(position);
  const { value, format, columnWidth, textWidth } = useStore(
    history,
    useShallow(({ content }) => ({
      value: getValue(cellRef),
      format: content.cellFormats[cellRef],
      columnWidth: getColumnWidth(content.columnWidths, columnIndex),
      textWidth: getTextWidth(content, position, getValue),
    })),
  );
  const { text, fontSize } = fitCellText(value, format, columnWidth);
  const label = i18n.t(text ? 'sheet.grid.cell' : 'sheet.grid.emptyCell', {
    cellRef,
    text: getDisplayText(value, format),
  });
  return (
    <View
      {...getAccessibilityProps(position)}
      aria-label={label}
      style={[styles.cell, { left: offset, width }]}
    >
      {text !== '' && (
        <View
          style={[
            styles.content,
            { width: textWidth * (width / columnWidth) - 1 },
          ]}
        >
          <Text
            weight={format?.isBold || isCellError(value) ? 'bold' : 'regular'}
            color={isCellError(value) ? 'danger' : 'text'}
            align={getAlignment(value, format)}
            isTabular={isNumberValue(value)}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={{ fontSize }}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { position: 'absolute', height: '100%' },
  // The background hides the column lines under text that runs on.
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: CELL_PADDING,
    paddingRight: CELL_PADDING - 1,
    backgroundColor: colors.surface,
  },
}));
