import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { fitCellText } from '../../../domain/sheet/editing/cellText';
import { closeParentheses } from '../../../domain/sheet/editing/draft';
import { isCellError } from '../../../domain/sheet/values/cellValue';
import {
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import type { CellRef } from '../../../types/sheet';
import { Text } from '../../common';

type DraftResultProps = { cellRef: CellRef; formula: string };

const MAX_WIDTH = 104;

/** The errors of a formula that is still being typed. */
const UNFINISHED_CODES = ['#ERROR', '#NAME'];

export const DraftResult = memo(function DraftResultView({
  cellRef,
  formula,
}: DraftResultProps): ReactElement | null {
  const { t } = useTranslation();
  const { cellFormats } = useSheetContent();
  const value = useSheetEditor().evaluateDraft(
    cellRef,
    closeParentheses(formula),
  );
  if (isCellError(value) && UNFINISHED_CODES.includes(value.code)) {
    return null;
  }
  const { text, fontSize } = fitCellText(
    value,
    cellFormats[cellRef],
    MAX_WIDTH,
  );
  return (
    <Text
      role="status"
      aria-label={t('sheet.editor.result', { text })}
      color={isCellError(value) ? 'danger' : 'textMuted'}
      isTabular
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.result, { fontSize }]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  result: { maxWidth: MAX_WIDTH, paddingRight: spacing.md },
});
