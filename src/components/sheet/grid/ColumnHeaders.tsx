import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../../context/ThemeContext';
import { COLUMN_COUNT } from '../../../domain/formula/grid';
import {
  COLUMN_HEADER_HEIGHT,
  ROW_HEADER_WIDTH,
} from '../../../domain/sheet/editing/gridGeometry';
import { listColumnIndexes } from '../../../domain/sheet/editing/ranges';
import type { AccessibilityPropsGetter } from '../../../hooks/sheet/useGridAccessibility';
import type { GridViewport } from '../../../hooks/sheet/useGridViewport';
import { ColumnResizeHandle } from './ColumnResizeHandle';
import { CORNER_TARGET, GridHeader } from './GridHeader';
import { GridPane } from './GridPane';

type ColumnHeadersProps = {
  viewport: GridViewport;
  getAccessibilityProps: AccessibilityPropsGetter;
};

export function ColumnHeaders({
  viewport,
  getAccessibilityProps,
}: ColumnHeadersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnOffsets } = viewport.layout;
  return (
    <View style={styles.headers}>
      <View
        {...getAccessibilityProps(CORNER_TARGET)}
        aria-label={t('sheet.grid.selectAll')}
        style={styles.corner}
      />
      <GridPane
        scrollX={viewport.scrollX}
        contentFrame={{
          width: columnOffsets[COLUMN_COUNT],
          height: COLUMN_HEADER_HEIGHT,
        }}
      >
        {listColumnIndexes(viewport.mountedRange).map(columnIndex => (
          <GridHeader
            key={columnIndex}
            axis="columnIndex"
            index={columnIndex}
            offset={columnOffsets[columnIndex]}
            length={columnOffsets[columnIndex + 1] - columnOffsets[columnIndex]}
            getAccessibilityProps={getAccessibilityProps}
          />
        ))}
        <ColumnResizeHandle columnOffsets={columnOffsets} />
      </GridPane>
      <View style={styles.topLine} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  headers: {
    flexDirection: 'row',
    height: COLUMN_HEADER_HEIGHT,
    backgroundColor: colors.background,
  },
  corner: {
    width: ROW_HEADER_WIDTH,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  topLine: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
}));
