import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { AutoFocusContext } from '../../context/AutoFocusContext';
import { ModalOverlayContext } from '../../context/ModalOverlayContext';
import type { ModalController } from '../../hooks/useModal';
import { ModalToastHost } from './ToastHost';

type ModalFrameProps = {
  modal: ModalController;
  label: string;
  position: 'bottom' | 'center';
  /** Called for the backdrop, Android's back and the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

const ANIMATION_MS = 220;

/** On iOS `onModalHide` precedes the native dismissal, during which nothing else can be presented. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export function ModalFrame({
  modal,
  label,
  position,
  onRequestClose,
  children,
}: ModalFrameProps): ReactElement {
  const overlay = useContext(ModalOverlayContext);
  const [canAutoFocus, setCanAutoFocus] = useState(Platform.OS !== 'android');
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  // react-native-animatable replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  return (
    <Modal
      isVisible={modal.isVisible}
      accessibilityLabel={label}
      onModalShow={() => setCanAutoFocus(true)}
      {...{ [HIDDEN_EVENT_NAME]: modal.handleHidden }}
      onBackButtonPress={onRequestClose}
      onAccessibilityEscape={onRequestClose}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.45}
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      {/* A closing modal ignores touches, so that a double tap acts once. */}
      <GestureHandlerRootView
        style={[styles.root, !modal.isVisible && styles.closing]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          pointerEvents="box-none"
          style={[styles[position], { paddingTop: top + spacing.sm }]}
        >
          <AutoFocusContext value={canAutoFocus}>{children}</AutoFocusContext>
        </KeyboardAvoidingView>
        {modal.isVisible && overlay}
        {modal.isVisible && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
