import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { QrCamera } from '../../services/qrScanner';

type CameraState = QrCamera | 'loading' | 'unavailable' | 'failed';

type QrCameraController = {
  camera: CameraState;
  openCamera: () => void;
  handleCameraError: () => void;
};

export function useQrCamera(): QrCameraController {
  const { qrScanner } = useServices();
  const [camera, setCamera] = useState<CameraState>('loading');
  const handleCameraError = useCallback(() => setCamera('failed'), []);
  const openCamera = useCallback(() => {
    qrScanner
      .findCamera()
      .then(found => setCamera(found ?? 'unavailable'), handleCameraError);
  }, [qrScanner, handleCameraError]);
  useEffect(openCamera, [openCamera]);
  return { camera, openCamera, handleCameraError };
}
