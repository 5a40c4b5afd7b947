import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { isSystemBack } from '../utils/systemBack';

/** While `isEnabled`, Android's back calls `onBack`. Any other way of leaving the screen proceeds. */
export function useSystemBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) =>
    isSystemBack(action) ? onBack() : navigation.dispatch(action),
  );
}
