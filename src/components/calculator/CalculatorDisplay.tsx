import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import type { DisplayContent } from '../../domain/calculator/display';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Text } from '../common';

type CalculatorDisplayProps = { content: DisplayContent };

const MAX_FONT_SIZE = 60;
const DIGIT_WIDTH_EM = 0.64;

/** A longer expression would wrap on a small phone, so it has a smaller font. */
const MAX_SHORT_EXPRESSION_LENGTH = 22;

export function CalculatorDisplay({
  content: { expression, value, failure },
}: CalculatorDisplayProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, handleLayout] = useLayoutSize();
  const text = failure ? t('calculator.error') : value;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (size?.width ?? Infinity) / (text.length * DIGIT_WIDTH_EM),
  );
  return (
    <View onLayout={handleLayout} style={styles.display}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
        style={styles.expression}
      >
        <Text
          variant={
            expression.length > MAX_SHORT_EXPRESSION_LENGTH
              ? 'title'
              : 'display'
          }
          color="textMuted"
          align="right"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {expression}
        </Text>
      </ScrollView>
      <View accessible role="status" aria-live="polite" style={styles.result}>
        <Text
          weight="semibold"
          color={failure ? 'danger' : 'text'}
          align="right"
          isTabular
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {text}
        </Text>
      </View>
      {failure && (
        <Text role="alert" variant="label" color="textMuted" align="right">
          {t(`calculator.${failure}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexShrink: 1, margin: spacing.sm, marginBottom: 0 },
  expression: { flexGrow: 0, maxHeight: 96 },
  result: { minHeight: 76, justifyContent: 'center' },
});
