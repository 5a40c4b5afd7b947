import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { FocusedFieldContext } from '../../context/FocusedFieldContext';
import { createStylesHook } from '../../context/ThemeContext';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedField(frameRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" weight="semibold">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
          style,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multilineInput: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
}));
