import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A tool's accent, which takes precedence over `color`. */
  accent?: string;
};

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  accent,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={accent ?? colors[color]}
    />
  );
}
