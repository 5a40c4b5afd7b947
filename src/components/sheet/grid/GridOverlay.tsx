import { isEqual, uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../context/ThemeContext';
import { listColoredReferences } from '../../../domain/sheet/editing/draftReferences';
import { formatRange } from '../../../domain/sheet/editing/ranges';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { getResizableRange } from '../../../stores/sheet/draftStore';
import { Text } from '../../common';
import { RangeOutline, type PaneGeometry } from './RangeOutline';

/** Draws the copied range, the references of the draft, and the selection with the draft's text. */
export function GridOverlay(geometry: PaneGeometry): ReactElement {
  const styles = useStyles();
  const { colors, formulaReferences } = useTheme();
  const { clipboardState, draftState } = useSheetEditor();
  const selection = useSelection();
  const markedRange = useStore(clipboardState, state => state.markedRange);
  const state = useStore(draftState);
  const resizableRange = getResizableRange(state, selection);
  const { draft, isTouched } = state;
  const references = uniqBy(
    listColoredReferences(draft?.text ?? '', formulaReferences.length),
    ({ range }) => formatRange(range),
  );
  return (
    <>
      {markedRange && (
        <RangeOutline
          {...geometry}
          isDashed
          range={markedRange}
          color={colors.textMuted}
        />
      )}
      {references.map(({ start, range, colorIndex }) => (
        <RangeOutline
          key={start}
          {...geometry}
          isDashed
          isResizable={isEqual(range, resizableRange)}
          range={range}
          color={formulaReferences[colorIndex]}
        />
      ))}
      <RangeOutline
        {...geometry}
        isResizable={!draft}
        range={selection}
        color={colors.primary}
      >
        {isTouched && (
          <View style={styles.draft}>
            <Text
              variant="label"
              numberOfLines={1}
              ellipsizeMode="head"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {draft?.text}
            </Text>
          </View>
        )}
      </RangeOutline>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  draft: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
    backgroundColor: colors.primaryTint,
  },
}));
