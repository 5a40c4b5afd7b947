import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../types/icon';
import { getTint } from '../../utils/color';
import { Icon } from './Icon';

type IconBadgeProps = { icon: IconName; accent: string; size?: number };

export function IconBadge({
  icon,
  accent,
  size = 42,
}: IconBadgeProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: getTint(accent),
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={icon} accent={accent} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
