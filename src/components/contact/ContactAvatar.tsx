import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getInitials } from '../../domain/contact/text';
import { getAccentForText } from '../../utils/accent';
import { applyOpacity } from '../../utils/color';
import { Text } from '../common';

type ContactAvatarProps = { name: string; size: number };

export function ContactAvatar({
  name,
  size,
}: ContactAvatarProps): ReactElement {
  const { isDark } = useTheme();
  const backgroundColor = applyOpacity(
    getAccentForText(name),
    isDark ? 0.32 : 0.2,
  );
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.37) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
