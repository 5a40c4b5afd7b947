import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { createStylesHook } from '../../context/ThemeContext';
import {
  getActivityStatus,
  type Activity,
} from '../../domain/timer/activities';
import { useStatusText } from '../../hooks/timer/useStatusText';
import { useToggleButton } from '../../hooks/timer/useToggleButton';
import { Card, Icon, IconBadge, IconButton, Text, Touchable } from '../common';
import { ActivityTime } from './ActivityTime';
import { CountdownRing } from './CountdownRing';

type ActivityRowProps = {
  activity: Activity;
  variant: 'flush' | 'inset';
  onPress: () => void;
};

const MIN_REGULAR_WIDTH = 360;

export function ActivityRow({
  activity,
  variant,
  onPress,
}: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timer } = useStores();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const { id, mode, name, accent, countdown } = activity;
  const statusText = useStatusText(activity);
  const toggleButton = useToggleButton({
    id,
    status: getActivityStatus(activity),
  });
  const iconSize = isNarrow ? 40 : 52;
  return (
    <Card variant={variant} style={styles.row}>
      <Touchable onPress={onPress} style={styles.main}>
        {countdown ? (
          <CountdownRing countdown={countdown} accent={accent} size={iconSize}>
            <Icon
              name={mode === 'focus' ? 'flame-outline' : 'timer-outline'}
              size={20}
              color="textMuted"
            />
          </CountdownRing>
        ) : (
          <IconBadge icon="stopwatch" accent={accent} size={iconSize} />
        )}
        <View style={styles.texts}>
          <Text
            variant={isNarrow ? 'title' : 'display'}
            weight="bold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            <ActivityTime activity={activity} />
          </Text>
          <Text variant="label" weight="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {statusText}
          </Text>
        </View>
      </Touchable>
      {countdown && (
        <Touchable
          aria-label={t('timer.actionFor', {
            action: t('timer.alert.extend'),
            name,
          })}
          onPress={() => timer.dispatchAction({ type: 'extend', id })}
          style={styles.extendButton}
        >
          <Text variant="caption" weight="semibold" allowFontScaling={false}>
            {t('timer.extendShort')}
          </Text>
        </Touchable>
      )}
      <IconButton
        {...toggleButton}
        variant="tinted"
        label={t('timer.actionFor', { action: toggleButton.label, name })}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 14,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  extendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
