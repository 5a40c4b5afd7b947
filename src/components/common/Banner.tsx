import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerProps = {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <Icon name={icon} color="onWarningSurface" />
      <Text variant="label" color="onWarningSurface" style={styles.message}>
        {title ? (
          <Text
            variant="label"
            weight="bold"
            color="onWarningSurface"
          >{`${title} `}</Text>
        ) : null}
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            weight="bold"
            color="onWarningSurface"
            align="center"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.warningSurface,
  },
  message: { flex: 1, paddingVertical: spacing.md, lineHeight: 19 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '32%',
    justifyContent: 'center',
  },
}));
