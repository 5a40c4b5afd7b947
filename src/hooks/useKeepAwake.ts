import { useEffect } from 'react';
import { useStores } from '../context/StoresContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Disables auto-lock while `isEnabled` is true and the screen is visible. */
export function useKeepAwake(isEnabled: boolean): void {
  const { display } = useStores();
  const isActive = useIsScreenVisible() && isEnabled;
  useEffect(
    () => (isActive ? display.acquireKeepAwake() : undefined),
    [display, isActive],
  );
}
