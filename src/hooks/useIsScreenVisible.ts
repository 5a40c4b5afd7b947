import { useIsFocused } from '@react-navigation/native';
import { useIsAppVisible } from './useIsAppVisible';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppVisible() && isFocused;
}
