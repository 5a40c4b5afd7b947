import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontSizes, fontWeights, type ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof fontSizes;
  weight?: keyof typeof fontWeights;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for a number that changes. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle: TextStyle = {
    fontSize: fontSizes[variant],
    fontWeight: fontWeights[weight],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    color: colors[color],
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[textStyle, style]}
    />
  );
}
