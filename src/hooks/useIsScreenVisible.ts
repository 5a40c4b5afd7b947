import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    lifecycle.subscribe,
    () => lifecycle.getState() === 'background',
  );
  return isFocused && !isInBackground;
}
