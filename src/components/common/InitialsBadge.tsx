import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getAccentForText } from '../../utils/accent';
import { applyOpacity } from '../../utils/color';
import { Text } from './Text';

type InitialsBadgeProps = {
  initials: string;
  /** Selects the background colour. */
  colorKey: string;
  size: number;
  borderRadius: number;
};

export function InitialsBadge({
  initials,
  colorKey,
  size,
  borderRadius,
}: InitialsBadgeProps): ReactElement {
  const opacity = useTheme().isDark ? 0.32 : 0.2;
  const shape = {
    width: size,
    height: size,
    borderRadius,
    backgroundColor: applyOpacity(getAccentForText(colorKey), opacity),
  };
  return (
    <View aria-hidden style={[styles.badge, shape]}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.38) }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
