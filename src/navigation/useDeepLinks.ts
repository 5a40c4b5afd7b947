import {
  CommonActions,
  useNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import type { RouteParams } from '../types/navigation';
import { getLinkedRoutes } from './links';

type ContainerProps = {
  ref: NavigationContainerRefWithCurrent<RouteParams>;
  initialState: InitialState;
  onReady: () => void;
};

/** Returns the props of the `NavigationContainer` once the launch URL is known. */
export function useDeepLinks(): ContainerProps | undefined {
  const { linking } = useServices();
  const { link } = useStores();
  const { pendingUrl } = useStore(link.state);
  const ref = useNavigationContainerRef<RouteParams>();
  const [initialState, setInitialState] = useState<InitialState>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void linking.getInitialUrl().then((url = '') =>
      setInitialState({
        routes: [{ name: 'Home' }, ...getLinkedRoutes(url)],
      }),
    );
  }, [linking]);

  useEffect(() => {
    if (isReady && pendingUrl !== undefined) {
      link.clearPendingUrl();
      const key = ref.getRootState()?.routes[0].key;
      ref.dispatch(
        CommonActions.reset({
          routes: [{ name: 'Home', key }, ...getLinkedRoutes(pendingUrl)],
        }),
      );
    }
  }, [isReady, link, pendingUrl, ref]);

  return initialState && { ref, initialState, onReady: () => setIsReady(true) };
}
