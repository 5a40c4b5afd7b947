import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { COMPACT_FONT_SCALE, radii } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { summarizeRange } from '../../../domain/sheet/editing/summary';
import {
  useSelection,
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { useTextActions } from '../../../hooks/useTextActions';
import { Text, Touchable } from '../../common';

const STATISTICS = ['sum', 'average', 'count'] as const;

/** The sum, average and count of the selection. A tap copies one. */
export function RangeSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText } = useTextActions();
  const summary = summarizeRange(
    useSelection(),
    useSheetContent().cellFormats,
    useSheetEditor().getValue,
  );

  function renderStatistic(
    name: (typeof STATISTICS)[number],
  ): ReactElement | null {
    const text = summary[name];
    return text === undefined ? null : (
      <Touchable
        key={name}
        accessibilityHint={t('common.copy')}
        onPress={() => copyText(text)}
        style={styles.target}
      >
        <View style={styles.statistic}>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`sheet.selection.${name}`)}{' '}
            <Text
              variant="caption"
              weight="bold"
              isTabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {text}
            </Text>
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {STATISTICS.map(renderStatistic)}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { justifyContent: 'center', paddingRight: 6 },
  statistic: {
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
