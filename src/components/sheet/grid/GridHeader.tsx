import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { getColumnName } from '../../../domain/formula/grid';
import {
  COLUMN_HEADER_HEIGHT,
  HEADER_INDEX,
  ROW_HEADER_WIDTH,
} from '../../../domain/sheet/editing/gridGeometry';
import {
  getBottomRight,
  getTopLeft,
  type Axis,
} from '../../../domain/sheet/editing/ranges';
import type { AccessibilityPropsGetter } from '../../../hooks/sheet/useGridAccessibility';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { Text } from '../../common';

type GridHeaderProps = {
  axis: Axis;
  index: number;
  /** The position and size along `axis`. */
  offset: number;
  length: number;
  getAccessibilityProps: AccessibilityPropsGetter;
};

export const CORNER_TARGET = {
  rowIndex: HEADER_INDEX,
  columnIndex: HEADER_INDEX,
};

export const GridHeader = memo(function GridHeaderView({
  axis,
  index,
  offset,
  length,
  getAccessibilityProps,
}: GridHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = useStore(
    useSheetEditor().selection,
    range =>
      getTopLeft(range)[axis] <= index && index <= getBottomRight(range)[axis],
  );
  const isRow = axis === 'rowIndex';
  const name = isRow ? String(index + 1) : getColumnName(index);
  const frame = isRow
    ? { top: offset, height: length, width: ROW_HEADER_WIDTH }
    : { left: offset, width: length, height: COLUMN_HEADER_HEIGHT };
  return (
    <View
      {...getAccessibilityProps({ ...CORNER_TARGET, [axis]: index })}
      aria-label={t(isRow ? 'sheet.grid.row' : 'sheet.grid.column', { name })}
      style={[styles.header, frame, isSelected && styles.selectedHeader]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedHeader: { backgroundColor: colors.primaryTint },
}));
