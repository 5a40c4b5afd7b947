import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { PhotoLibrary } from '../services/photoLibrary';

export function createNativePhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(fileUri) {
      // An `album` would need read access to the library on iOS.
      await CameraRoll.saveAsset(fileUri, { type: 'photo' });
    },
  };
}
