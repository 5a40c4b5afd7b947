import { useRef, useState } from 'react';

export type ModalController = {
  isVisible: boolean;
  closeModal: () => void;
  /** iOS cannot present a modal, picker or share sheet until this one has closed. */
  closeModalThen: (action: () => void) => void;
  handleHidden: () => void;
};

/**
 * Controls a modal that opens when it mounts. `onClosed` runs after the closing
 * animation, and the parent then unmounts it, so that each opening has fresh state.
 */
export function useModal(onClosed: () => void): ModalController {
  const [isVisible, setIsVisible] = useState(true);
  const actionRef = useRef<() => void>(undefined);
  return {
    isVisible,
    closeModal: () => setIsVisible(false),
    closeModalThen(action) {
      actionRef.current = action;
      setIsVisible(false);
    },
    handleHidden() {
      const action = actionRef.current;
      actionRef.current = undefined;
      onClosed();
      action?.();
    },
  };
}
