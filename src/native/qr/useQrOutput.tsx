import { compact } from 'es-toolkit';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrDetectionHandlers } from '../../services/qrScanner';

// A new array would recreate the output and reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** The iOS detector. Metro resolves `useQrOutput.android.tsx` on Android. */
export function useQrOutput({ onDetect }: QrDetectionHandlers): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onDetect(compact(objects.filter(isScannedCode).map(code => code.value))),
  });
}
