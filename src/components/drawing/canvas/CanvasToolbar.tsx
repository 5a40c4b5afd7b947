import { pick } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import {
  CANVAS_TOOLS,
  INK_COLOR_NAMES,
  INK_COLORS,
  WIDTH_NAMES,
} from '../../../domain/drawing/tools';
import type { CanvasStore } from '../../../stores/drawing/canvasStore';
import { BottomBar } from '../../common';
import { ToolbarRadioGroup } from './ToolbarRadioGroup';
import { ToolIcon } from './ToolIcon';

type CanvasToolbarProps = { canvas: CanvasStore };

const MIN_SINGLE_ROW_WIDTH = 560;
const ERASER_TIP_COLOR = '#FBCFE8';
const WIDTH_SAMPLE_HEIGHTS = { thin: 2, medium: 5, thick: 9 };

export const CanvasToolbar = memo(function CanvasToolbarView({
  canvas,
}: CanvasToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const { tool, widthNames, colorNames } = useStore(
    canvas.state,
    useShallow(state => pick(state, ['tool', 'widthNames', 'colorNames'])),
  );
  return (
    <BottomBar>
      <View style={[styles.toolbar, isSingleRow && styles.row]}>
        <View style={styles.row}>
          <ToolbarRadioGroup
            label={t('drawing.tool')}
            options={CANVAS_TOOLS}
            value={tool}
            getOptionLabel={option => t(`drawing.tools.${option}`)}
            onChange={canvas.selectTool}
            renderOption={(option, isSelected) => (
              <ToolIcon
                tool={option}
                isSelected={isSelected}
                tipColor={
                  option === 'eraser'
                    ? ERASER_TIP_COLOR
                    : INK_COLORS[colorNames[option]]
                }
              />
            )}
          />
          <View style={styles.divider} />
          <ToolbarRadioGroup
            label={t('drawing.width')}
            options={WIDTH_NAMES}
            value={widthNames[tool]}
            getOptionLabel={option => t(`drawing.widths.${option}`)}
            onChange={canvas.selectWidth}
            renderOption={(option, isSelected) => (
              <View
                style={[
                  styles.widthSample,
                  isSelected && styles.selectedWidthSample,
                  { height: WIDTH_SAMPLE_HEIGHTS[option] },
                ]}
              />
            )}
          />
        </View>
        {isSingleRow && <View style={styles.divider} />}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.colors}
        >
          <ToolbarRadioGroup
            label={t('drawing.color')}
            options={INK_COLOR_NAMES}
            value={tool === 'eraser' ? undefined : colorNames[tool]}
            getOptionLabel={option => t(`drawing.colors.${option}`)}
            onChange={canvas.selectColor}
            renderOption={(option, isSelected) => (
              <View style={isSelected && styles.selectionRing}>
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: INK_COLORS[option] },
                  ]}
                />
              </View>
            )}
          />
        </ScrollView>
      </View>
    </BottomBar>
  );
});

const useStyles = createStylesHook(({ colors, isDark }) => ({
  toolbar: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { width: 1, height: 24, backgroundColor: colors.border },
  widthSample: {
    width: 24,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
    transform: [{ rotate: '-45deg' }],
  },
  selectedWidthSample: { backgroundColor: colors.primary },
  colors: { flexGrow: 1 },
  selectionRing: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.primary,
  },
  swatch: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    // Black ink has no contrast with the dark surface.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.textMuted,
  },
}));
