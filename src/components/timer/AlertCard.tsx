import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  fontSizes,
  radii,
  spacing,
} from '../../constants/theme';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useStores } from '../../context/StoresContext';
import { createStylesHook } from '../../context/ThemeContext';
import type { Alert } from '../../domain/timer/alerts';
import { formatOvertime, formatWholeMinutes } from '../../domain/timer/format';
import { useMonotonicTime } from '../../hooks/timer/useMonotonicTime';
import { useIsAppVisible } from '../../hooks/useIsAppVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Button, Icon, Text } from '../common';

/** `compact` puts the icon beside the text, and `full` grows to fill its container. */
export type AlertCardSize = 'compact' | 'regular' | 'full';

type AlertCardProps = {
  alert: Alert;
  size: AlertCardSize;
  /** The number of further alerts that wait behind this one. */
  queuedCount?: number;
};

type OvertimeProps = { deadlineMs: number; fontSize: number };

const SIZES = {
  compact: {
    iconSize: 30,
    titleVariant: 'heading',
    fontSize: fontSizes.display,
  },
  regular: { iconSize: 30, titleVariant: 'heading', fontSize: 52 },
  full: { iconSize: 52, titleVariant: 'heading', fontSize: 68 },
  fullOnTablet: { iconSize: 96, titleVariant: 'display', fontSize: 120 },
} as const;

export function AlertCard({
  alert,
  size,
  queuedCount = 0,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatchAction } = useStores().timer;
  const { targetId: id, title, deadlineMs, idlePhaseKind } = alert;
  const isTablet = useIsTablet();
  const { iconSize, titleVariant, fontSize } =
    SIZES[size === 'full' && isTablet ? 'fullOnTablet' : size];
  const isCompact = size === 'compact';
  const fullStyle = useIsLandscape()
    ? styles.landscapeCard
    : styles.portraitCard;
  return (
    <View style={[styles.card, size === 'full' && fullStyle]}>
      <View style={[styles.summary, isCompact && styles.compactSummary]}>
        <Icon name="notifications" size={iconSize} color="onAlarmSurface" />
        <View style={isCompact ? styles.compactTexts : styles.texts}>
          <Text
            role="heading"
            variant={titleVariant}
            weight="semibold"
            color="onAlarmSurface"
            align={isCompact ? 'left' : 'center'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <Overtime deadlineMs={deadlineMs} fontSize={fontSize} />
          {queuedCount > 0 && (
            <Text
              variant="caption"
              color="onAlarmSurface"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('timer.alert.more', { value: queuedCount })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <View style={styles.buttons}>
          <Button
            variant="alarm"
            label={t('timer.alert.extend')}
            onPress={() => dispatchAction({ type: 'extend', id })}
            style={styles.button}
          />
          <Button
            variant={idlePhaseKind ? 'alarm' : 'onAlarm'}
            label={t('timer.alert.dismiss')}
            onPress={() => dispatchAction({ type: 'dismiss', id })}
            style={styles.button}
          />
        </View>
        {idlePhaseKind && (
          <Button
            variant="onAlarm"
            icon="play"
            label={t(`timer.alert.startPhase.${idlePhaseKind}`)}
            onPress={() => dispatchAction({ type: 'start', id })}
          />
        )}
      </View>
    </View>
  );
}

function Overtime({ deadlineMs, fontSize }: OvertimeProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useMonotonicTime({
    originMs: deadlineMs,
    intervalMs: SECOND_MS,
    isVisible: useIsAppVisible(),
  });
  const overtimeMs = nowMs - deadlineMs;
  return (
    <>
      <Text
        weight="semibold"
        color="onAlarmSurface"
        isTabular
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {formatOvertime(overtimeMs)}
      </Text>
      {overtimeMs >= MINUTE_MS && (
        <Text
          variant="label"
          color="onAlarmSurface"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('timer.endedAgo', { duration: formatWholeMinutes(overtimeMs) })}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.alarmSurface,
  },
  portraitCard: { flexGrow: 1 },
  landscapeCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compactSummary: { flexDirection: 'row', gap: spacing.md },
  texts: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  compactTexts: { flex: 1, gap: 2 },
  actions: { gap: spacing.md, minWidth: 240 },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
