import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { Touchable } from '../../common';

type ToolbarRadioGroupProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option | undefined;
  getOptionLabel: (option: Option) => string;
  renderOption: (option: Option, isSelected: boolean) => ReactNode;
  onChange: (option: Option) => void;
};

export function ToolbarRadioGroup<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  renderOption,
  onChange,
}: ToolbarRadioGroupProps<Option>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress(option: Option): void {
    haptics.playHaptic('light');
    onChange(option);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => handlePress(option)}
          style={[styles.option, option === value && styles.selectedOption]}
        >
          {renderOption(option, option === value)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
}));
