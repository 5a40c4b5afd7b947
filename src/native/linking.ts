import { Linking as NativeLinking } from 'react-native';
import type { Linking } from '../services/linking';

export function createNativeLinking(): Linking {
  return {
    getInitialUrl: async () =>
      (await NativeLinking.getInitialURL()) ?? undefined,
    subscribe(listener) {
      const subscription = NativeLinking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    openUrl: url =>
      NativeLinking.openURL(url).then(
        () => true,
        () => false,
      ),
  };
}
