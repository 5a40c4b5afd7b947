import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that leaves this screen. A second call does not leave the one below it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
