import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOOLS } from '../../../constants/tools';
import { createStylesHook } from '../../../context/ThemeContext';
import { formatCellRef } from '../../../domain/formula/grid';
import { listRows } from '../../../domain/sheet/editing/ranges';
import { isTextInput } from '../../../domain/sheet/editing/content';
import type { Cells } from '../../../types/sheet';
import { applyOpacity, getTint } from '../../../utils/color';

type SheetThumbnailProps = { cells: Cells };

const CELL_REFS = listRows({ top: 0, left: 0, bottom: 4, right: 3 }).map(row =>
  row.map(formatCellRef),
);

const MAX_BAR_WIDTH = 11;

/** The top left cells in miniature: a grey bar for text, and a coloured one for a number or formula. */
export function SheetThumbnail({ cells }: SheetThumbnailProps): ReactElement {
  const styles = useStyles();

  function renderBar(input: string): ReactElement {
    const width = Math.min(3 + input.length, MAX_BAR_WIDTH);
    return (
      <View
        style={[styles.bar, !isTextInput(input) && styles.numberBar, { width }]}
      />
    );
  }

  return (
    <View style={styles.thumbnail}>
      {CELL_REFS.map((cellRefs, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 && styles.firstRow]}
        >
          {cellRefs.map(cellRef => (
            <View key={cellRef} style={styles.cell}>
              {cellRef in cells && renderBar(cells[cellRef])}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    width: 64,
    height: 52,
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  firstRow: { borderTopWidth: 0, backgroundColor: getTint(TOOLS.sheet.accent) },
  cell: { flex: 1, justifyContent: 'center' },
  bar: {
    height: 3,
    borderRadius: 2,
    backgroundColor: applyOpacity(colors.textMuted, 0.55),
  },
  numberBar: { alignSelf: 'flex-end', backgroundColor: TOOLS.sheet.accent },
}));
