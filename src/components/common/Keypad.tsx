import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { IconName } from '../../types/icon';
import { CONTROL_VARIANTS } from './controlVariants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type KeypadKey<Value extends string> = {
  value: Value;
  /** Defaults to `value`. */
  text?: string;
  icon?: IconName;
  /** The screen reader's name for a key that shows an icon or a symbol. */
  label?: string;
  variant?: keyof typeof KEY_BACKGROUNDS;
};

type KeypadProps<Value extends string> = {
  rows: readonly (readonly KeypadKey<Value>[])[];
  onPressKey: (value: Value) => void;
  size?: keyof typeof KEY_SIZES;
  /** Rows share the height that this style gives the keypad. */
  style?: StyleProp<ViewStyle>;
};

const KEY_BACKGROUNDS = {
  surface: 'surface',
  muted: 'border',
  tinted: 'primaryTint',
  primary: 'primary',
} as const;

const KEY_SIZES = {
  regular: { margin: 5, fontSize: 28, borderRadius: radii.card },
  compact: { margin: 3, fontSize: 20, borderRadius: radii.control },
};

const TABLET_FONT_SCALE = 1.25;

export function Keypad<Value extends string>({
  rows,
  onPressKey,
  size = 'regular',
  style,
}: KeypadProps<Value>): ReactElement {
  const { haptics } = useServices();
  const { colors, cardShadow } = useTheme();
  const { margin, borderRadius } = KEY_SIZES[size];
  const fontSize =
    KEY_SIZES[size].fontSize * (useIsTablet() ? TABLET_FONT_SCALE : 1);

  function renderKey({
    value,
    text = value,
    icon,
    label = text,
    variant = 'surface',
  }: KeypadKey<Value>): ReactElement {
    const { foreground } = CONTROL_VARIANTS[variant];
    const keyStyle = {
      margin,
      borderRadius,
      backgroundColor: colors[KEY_BACKGROUNDS[variant]],
      boxShadow: variant === 'surface' ? cardShadow : undefined,
    };
    // The target includes the margin, so that a press between two keys is not lost.
    return (
      <Touchable
        key={value}
        aria-label={label}
        onPress={() => {
          haptics.playHaptic('light');
          onPressKey(value);
        }}
        style={styles.target}
      >
        <View style={[styles.key, keyStyle]}>
          {icon ? (
            <Icon name={icon} size={fontSize} color={foreground} />
          ) : (
            <Text
              weight="medium"
              color={foreground}
              allowFontScaling={false}
              style={{ fontSize }}
            >
              {text}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[{ margin: -margin }, style]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, flexDirection: 'row' },
  target: { flex: 1 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
