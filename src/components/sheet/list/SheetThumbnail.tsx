import { partition, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { TOOLS } from '../../../constants/tools';
import { createStylesHook, useTheme } from '../../../context/ThemeContext';
import { formatCellRef, type CellPosition } from '../../../domain/formula/grid';
import { isTextInput } from '../../../domain/sheet/editing/content';
import { listPositions } from '../../../domain/sheet/editing/ranges';
import type { Cells } from '../../../types/sheet';
import { applyOpacity, getTint } from '../../../utils/color';

type SheetThumbnailProps = { cells: Cells };

type FilledCell = CellPosition & { input: string };

const ROW_COUNT = 5;
const COLUMN_COUNT = 4;
const ROW_HEIGHT = 10;
const COLUMN_WIDTH = 14;
const MAX_BAR_LENGTH = 8;
const PADDING = 6;
const WIDTH = (COLUMN_COUNT - 1) * COLUMN_WIDTH + MAX_BAR_LENGTH + 2 * PADDING;

const POSITIONS = listPositions({
  top: 0,
  left: 0,
  bottom: ROW_COUNT - 1,
  right: COLUMN_COUNT - 1,
});

const ROW_LINES_PATH = range(1, ROW_COUNT)
  .map(rowIndex => `M0 ${rowIndex * ROW_HEIGHT}h${WIDTH}`)
  .join('');

const BAR_PROPS = { strokeWidth: 3, strokeLinecap: 'round' } as const;

function getBarsPath(cells: FilledCell[], alignment: 'left' | 'right'): string {
  return cells
    .map(({ rowIndex, columnIndex, input }) => {
      const length = Math.min(input.length, MAX_BAR_LENGTH);
      const indent = alignment === 'left' ? 0 : MAX_BAR_LENGTH - length;
      const x = PADDING + columnIndex * COLUMN_WIDTH + indent;
      return `M${x} ${(rowIndex + 0.5) * ROW_HEIGHT}h${length}`;
    })
    .join('');
}

/** The top left cells in miniature: a grey bar for text, and a coloured one for a number or formula. */
export function SheetThumbnail({ cells }: SheetThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { accent } = TOOLS.sheet;
  const filledCells = POSITIONS.flatMap(position => {
    const input = cells[formatCellRef(position)];
    return input ? { ...position, input } : [];
  });
  const [textCells, numberCells] = partition(filledCells, ({ input }) =>
    isTextInput(input),
  );
  return (
    <View style={styles.thumbnail}>
      <Svg width={WIDTH} height={ROW_COUNT * ROW_HEIGHT}>
        <Rect width={WIDTH} height={ROW_HEIGHT} fill={getTint(accent)} />
        <Path d={ROW_LINES_PATH} stroke={colors.border} />
        <Path
          {...BAR_PROPS}
          d={getBarsPath(textCells, 'left')}
          stroke={applyOpacity(colors.textMuted, 0.55)}
        />
        <Path
          {...BAR_PROPS}
          d={getBarsPath(numberCells, 'right')}
          stroke={accent}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
