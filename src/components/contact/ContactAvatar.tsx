import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getInitials } from '../../domain/contact/text';
import { applyOpacity } from '../../utils/color';
import { Text } from '../common';

type ContactAvatarProps = { name: string; size: number };

const ACCENTS = Object.values(accents);

/** The same name has the same colour on every device. */
function getAccent(name: string): string {
  const hash = sumBy([...name], character => character.charCodeAt(0));
  return ACCENTS[hash % ACCENTS.length];
}

export function ContactAvatar({
  name,
  size,
}: ContactAvatarProps): ReactElement {
  const { isDark } = useTheme();
  const backgroundColor = applyOpacity(getAccent(name), isDark ? 0.32 : 0.2);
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
