import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 4000;

/** Starts visible. While `isEnabled`, it hides `IDLE_TIMEOUT_MS` after the last `setVisible(true)`. */
export function useAutoHide(
  isEnabled: boolean,
): [isVisible: boolean, setVisible: (isVisible: boolean) => void] {
  // An object, so that showing what is already visible restarts the timeout.
  const [visibility, setVisibility] = useState({ isVisible: true });

  useEffect(() => {
    if (!isEnabled || !visibility.isVisible) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setVisibility({ isVisible: false }),
      IDLE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isEnabled, visibility]);

  return [visibility.isVisible, isVisible => setVisibility({ isVisible })];
}
