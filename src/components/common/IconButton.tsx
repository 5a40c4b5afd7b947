import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a switch, which has the primary colours while on. */
  isChecked?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const { background, foreground } =
    CONTROL_VARIANTS[isChecked ? 'primary' : variant];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'surface' && { boxShadow: cardShadow },
      ]}
    >
      <Icon name={icon} color={foreground} size={Math.max(22, size * 0.44)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
