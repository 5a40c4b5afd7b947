import { compact, memoize } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  QrCamera,
  QrCameraViewProps,
  QrScanner,
} from '../../src/services/qrScanner';
import { decodeQrImage } from '../browser/qrDecoder';
import type { FakePhotoLibrary } from './photoLibrary';

type ScannerState = {
  camera: QrCamera | undefined;
  isFailing: boolean;
  /** The codes in view. While undefined, the camera faces the last saved photo. */
  visibleContents: string[] | undefined;
  decodeImage: typeof decodeQrImage;
};

export interface FakeQrScanner extends QrScanner {
  state: StoreApi<ScannerState>;
}

const FRAME_INTERVAL_MS = 250;

export function createFakeQrScanner({
  savedImageUris,
}: FakePhotoLibrary): FakeQrScanner {
  const state = createStore<ScannerState>(() => ({
    camera: { hasTorch: true },
    isFailing: false,
    visibleContents: undefined,
    decodeImage: memoize(decodeQrImage),
  }));

  function CameraView({
    isActive,
    isTorchOn,
    onDetect,
    onError,
  }: QrCameraViewProps): ReactElement {
    const { isFailing, visibleContents, decodeImage } = useStore(state);
    const imageUri = visibleContents ? undefined : savedImageUris.at(-1);

    const handleFrame = useEffectEvent(async () => {
      if (isFailing) {
        onError();
      } else if (imageUri) {
        onDetect(compact([await decodeImage(imageUri)]));
      } else {
        onDetect(visibleContents ?? []);
      }
    });

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      const interval = setInterval(() => handleFrame(), FRAME_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [isActive]);

    return (
      <View style={[styles.surface, isTorchOn && styles.litSurface]}>
        {imageUri && (
          <Image aria-hidden source={{ uri: imageUri }} style={styles.image} />
        )}
      </View>
    );
  }

  return { state, CameraView, findCamera: async () => state.getState().camera };
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#3B404C',
  },
  litSurface: { backgroundColor: '#6B6A66' },
  image: { width: 160, height: 160 },
});
