import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { DURATION_UNITS, formatDuration } from '../../domain/timer/format';
import { getDurationMs, parseDigits } from '../../domain/timer/input';
import { padNumber } from '../../utils/text';
import { Text } from '../common';

type DurationDisplayProps = { digits: string; fontSize: number };

/** The typed `digits` as hh:mm:ss. A unit that they have not reached is muted. */
export function DurationDisplay({
  digits,
  fontSize,
}: DurationDisplayProps): ReactElement {
  const { t } = useTranslation();
  const parts = parseDigits(digits);
  const firstTypedIndex = DURATION_UNITS.length - Math.ceil(digits.length / 2);
  const digitProps = {
    weight: 'semibold',
    isTabular: true,
    allowFontScaling: false,
    style: { fontSize },
  } as const;
  return (
    <View
      accessible
      role="timer"
      aria-live="polite"
      aria-label={formatDuration(getDurationMs(parts))}
      style={styles.display}
    >
      {DURATION_UNITS.map((unit, index) => (
        <Fragment key={unit}>
          {index > 0 && (
            <Text {...digitProps} color="textMuted">
              :
            </Text>
          )}
          <View style={styles.unit}>
            <Text
              {...digitProps}
              color={index >= firstTypedIndex ? 'primary' : 'textMuted'}
            >
              {padNumber(parts[unit])}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`timer.units.${unit}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', gap: spacing.xs },
  unit: { alignItems: 'center' },
});
