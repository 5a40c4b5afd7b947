import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';
import { applyOpacity } from '../../utils/color';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

export type StateViewProps = {
  icon: IconName;
  accent?: string;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

const MIN_STACKED_HEIGHT = 500;

/** Fills the screen with an empty, error, permission or unavailable state. */
export function StateView({
  icon,
  accent,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const iconColor = accent ?? colors.primary;
  return (
    <ScrollContent
      contentContainerStyle={[
        styles.container,
        !isStacked && styles.sideBySide,
      ]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: applyOpacity(iconColor, 0.1) },
        ]}
      >
        <View style={styles.tile}>
          <Icon name={icon} accent={iconColor} size={38} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" weight="bold" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
        </View>
      </View>
    </ScrollContent>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow, isDark }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
  },
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: cardShadow,
    transform: [{ rotate: '-6deg' }],
  },
  texts: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 320,
  },
  message: { lineHeight: 23 },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
