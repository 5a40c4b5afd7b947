import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { createStylesHook } from '../../context/ThemeContext';
import { Icon, Text } from '../common';

type QrPlaceholderProps = { size: number; message: string };

export function QrPlaceholder({
  size,
  message,
}: QrPlaceholderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name="qr-code-outline" size={56} accent={TOOLS.qr.accent} />
      <Text
        variant="label"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
