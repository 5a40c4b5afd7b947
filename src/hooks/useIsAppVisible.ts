import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsAppVisible(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(
    lifecycle.subscribe,
    () => lifecycle.getState() !== 'background',
  );
}
