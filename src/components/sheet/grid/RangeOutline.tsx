import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import type { CellRange } from '../../../domain/formula/grid';
import { getRangeFrame } from '../../../domain/sheet/editing/gridGeometry';
import {
  getRangeShape,
  intersectRanges,
} from '../../../domain/sheet/editing/ranges';
import { applyOpacity } from '../../../utils/color';

export type PaneGeometry = { columnOffsets: number[]; mountedRange: CellRange };

type RangeOutlineProps = PaneGeometry & {
  range: CellRange;
  color: string;
  isDashed?: boolean;
  isResizable?: boolean;
  children?: ReactNode;
};

const HANDLE_SIZE = 14;
const HANDLE_OFFSET = -HANDLE_SIZE / 2 - 1;

export function RangeOutline({
  columnOffsets,
  mountedRange,
  range,
  color,
  isDashed,
  isResizable,
  children,
}: RangeOutlineProps): ReactElement | null {
  const styles = useStyles();
  // iOS draws a dashed border into a bitmap of the view's size, so the hidden part is left out.
  const drawnRange = intersectRanges(range, {
    ...mountedRange,
    top: mountedRange.top - 1,
    bottom: mountedRange.bottom + 1,
  });
  if (!drawnRange) {
    return null;
  }
  const hasHandles =
    isResizable && ['cell', 'range'].includes(getRangeShape(range));
  const colorStyle = {
    borderColor: color,
    backgroundColor: applyOpacity(color, 0.07),
  };
  return (
    <View
      aria-hidden
      style={[
        styles.outline,
        isDashed && styles.dashed,
        getRangeFrame(columnOffsets, drawnRange),
        colorStyle,
      ]}
    >
      {children}
      {hasHandles && (range.top > 0 || range.left > 0) && (
        <View
          style={[
            styles.handle,
            styles.startHandle,
            { backgroundColor: color },
          ]}
        />
      )}
      {hasHandles && (
        <View
          style={[styles.handle, styles.endHandle, { backgroundColor: color }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 2,
    pointerEvents: 'none',
  },
  dashed: { borderStyle: 'dashed' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  startHandle: { top: HANDLE_OFFSET, left: HANDLE_OFFSET },
  endHandle: { bottom: HANDLE_OFFSET, right: HANDLE_OFFSET },
}));
