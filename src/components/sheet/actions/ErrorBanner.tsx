import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../constants/theme';
import {
  createRange,
  isSingleCell,
  parseCellRef,
} from '../../../domain/formula/grid';
import { formatRange } from '../../../domain/sheet/editing/ranges';
import { isCellError } from '../../../domain/sheet/values/cellValue';
import { explainError } from '../../../domain/sheet/values/errorExplanation';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { Banner } from '../../common';

/** Explains the error in the selected cell, and leads to the cell at fault. */
export function ErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { history, getValue, pickRange } = useSheetEditor();
  const selection = useSelection();
  const selectedCellRef = formatRange(selection);
  const value = useStore(history, () =>
    isSingleCell(selection) ? getValue(selectedCellRef) : null,
  );
  if (!isCellError(value)) {
    return null;
  }
  const { cellRef = selectedCellRef } = value;
  const action = {
    label: t('sheet.selection.showCell', { cellRef }),
    onPress: () => pickRange(createRange(parseCellRef(cellRef))),
  };
  return (
    <View style={styles.container}>
      <Banner
        icon="alert-circle"
        message={explainError(value)}
        action={cellRef === selectedCellRef ? undefined : action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.xs,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
});
