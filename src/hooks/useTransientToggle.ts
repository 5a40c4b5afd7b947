import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { subscribeToDeactivation } from '../services/lifecycle';

/** A toggle that returns to off when the user leaves the screen or the app. */
export function useTransientToggle(): [isOn: boolean, toggleValue: () => void] {
  const { lifecycle } = useServices();
  const [isOn, setIsOn] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = subscribeToDeactivation(lifecycle, () =>
        setIsOn(false),
      );
      return () => {
        unsubscribe();
        setIsOn(false);
      };
    }, [lifecycle]),
  );

  return [isOn, () => setIsOn(wasOn => !wasOn)];
}
