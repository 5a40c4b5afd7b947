import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { fontSizes } from '../../constants/theme';
import { AutoFocusContext } from '../../context/AutoFocusContext';
import { createStylesHook, useTheme } from '../../context/ThemeContext';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<TextInputHandle>;
};

/**
 * A themed input with no frame. For free text pass `defaultValue`: on iOS, `value`
 * and `maxLength` interrupt Japanese IME composition.
 */
export function TextInput({
  ref,
  autoFocus,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  const canAutoFocus = useContext(AutoFocusContext);
  const [isFocusDeferred] = useState(autoFocus && !canAutoFocus);
  useEffect(() => {
    if (isFocusDeferred && canAutoFocus) {
      inputRef.current?.focus();
    }
  }, [canAutoFocus, isFocusDeferred]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      disableFullscreenUI
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: fontSizes.body,
    color: colors.text,
  },
}));
