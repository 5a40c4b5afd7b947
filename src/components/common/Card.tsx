import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  /** `flush` has no padding, for rows that reach the edges. `inset` is flush on a surface. */
  variant?: 'padded' | 'flush' | 'inset';
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Card({
  variant = 'padded',
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  padded: { padding: spacing.lg, boxShadow: cardShadow },
  flush: { boxShadow: cardShadow },
  inset: { backgroundColor: colors.background },
}));
