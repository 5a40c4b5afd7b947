import { Share } from 'react-native';
import type { Sharing } from '../services/sharing';

export function createNativeSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
