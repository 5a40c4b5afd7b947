import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import {
  runToastAction,
  transferToast,
  type ToastContent,
} from '../../utils/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the add button and a bottom bar. The spreadsheet's has two rows in portrait. */
const BOTTOM_OFFSETS = { portrait: 108, landscape: 80 };

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastView {...props} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      avoidKeyboard={false}
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={0}
    />
  );
}

/** A native modal covers the app's toast host, so it has one of its own. */
export function ModalToastHost(): ReactElement {
  useEffect(() => transferToast, []);
  return <ToastHost />;
}

function ToastView({ message, isError, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = BOTTOM_OFFSETS[useIsLandscape() ? 'landscape' : 'portrait'];
  // The library's own keyboard avoidance covers iOS only.
  const keyboardHeight = useKeyboardState(state => state.height);
  // A margin, because the library reads `bottomOffset` only when it shows a toast.
  const marginBottom = Math.max(bottom, keyboardHeight) + offset;
  return (
    <View style={[styles.toast, { marginBottom }]}>
      {isError && <Icon name="alert-circle" size={20} color="onToastSurface" />}
      <Text variant="label" color="onToastSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runToastAction} style={styles.action}>
          <Text
            variant="label"
            weight="bold"
            color="toastAction"
            align="center"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toastSurface,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '36%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
