import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';
import { getWriteFailure } from './errors';

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

let visibleContent: ToastContent | undefined;

function presentToast(content: ToastContent): void {
  visibleContent = content;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    props: content,
    visibilityTime:
      content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => {
      if (visibleContent === content) {
        visibleContent = undefined;
      }
    },
  });
}

export function showToast(
  message: string,
  action?: ToastContent['action'],
): void {
  presentToast({ message, action });
}

export function showErrorToast(
  message: string,
  action?: ToastContent['action'],
): void {
  presentToast({ message, action, isError: true });
}

/** Names full storage when that caused `error`, and shows `defaultMessage` otherwise. */
export function showWriteErrorToast(
  error: unknown,
  defaultMessage: string,
): void {
  showErrorToast(
    getWriteFailure(error) === 'storageFull'
      ? i18n.t('common.storage.storageFull')
      : defaultMessage,
  );
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: i18n.t('common.undo'), onPress: onUndo });
}

/** A modal has its own toast host. This moves a visible toast to the host that remains. */
export function transferToast(): void {
  if (visibleContent) {
    presentToast(visibleContent);
  }
}

export function hideToast(): void {
  visibleContent = undefined;
  Toast.hide();
}

/** Hides the visible toast and runs its action. A second call does nothing. */
export function runToastAction(): void {
  const action = visibleContent?.action;
  hideToast();
  action?.onPress();
}
