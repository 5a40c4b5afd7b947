import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getIconLetter } from '../../domain/web/bookmarks';
import { getAccentForText } from '../../utils/accent';
import { applyOpacity } from '../../utils/color';
import { Text } from '../common';

type LetterIconProps = { title: string; hostName: string };

/** Replaces a favicon, so that listing bookmarks contacts no site. */
export function LetterIcon({ title, hostName }: LetterIconProps): ReactElement {
  const opacity = useTheme().isDark ? 0.32 : 0.2;
  const backgroundColor = applyOpacity(getAccentForText(hostName), opacity);
  return (
    <View aria-hidden style={[styles.icon, { backgroundColor }]}>
      <Text variant="heading" weight="bold" allowFontScaling={false}>
        {getIconLetter(title, hostName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
