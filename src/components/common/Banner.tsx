import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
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
      <BannerText style={styles.message}>
        {title ? <BannerText weight="bold">{`${title} `}</BannerText> : null}
        {message}
      </BannerText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <BannerText weight="bold" align="center">
            {action.label}
          </BannerText>
        </Touchable>
      )}
    </View>
  );
}

/** A banner does not scroll, so larger text would leave no height for the screen's content. */
function BannerText(props: TextProps): ReactElement {
  return (
    <Text
      variant="label"
      color="onWarningSurface"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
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
