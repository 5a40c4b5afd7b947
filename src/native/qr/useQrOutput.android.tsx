import { compact } from 'es-toolkit';
import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrDetectionHandlers } from '../../services/qrScanner';

// A new array would recreate the output and reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onDetect,
  onError,
}: QrDetectionHandlers): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onDetect(compact(barcodes.map(barcode => barcode.rawValue))),
    onError,
  });
}
