import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type {
  QrCamera,
  QrCameraViewProps,
  QrScanner,
} from '../services/qrScanner';
import { useQrOutput } from './qr/useQrOutput';

function CameraView({
  isActive,
  isTorchOn,
  onDetect,
  onError,
}: QrCameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const output = useQrOutput({ onDetect, onError });

  // Android rejects a torch change while the session is stopped. The `torchMode` prop
  // would pass that rejection to `onError`, which ends scanning.
  const applyTorchMode = useCallback(() => {
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(() => {});
  }, [isTorchOn]);
  useEffect(applyTorchMode, [applyTorchMode]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[output]}
      // The default SurfaceView on Android ignores the parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={applyTorchMode}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function findCamera(): Promise<QrCamera | undefined> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  return device && { hasTorch: device.hasTorch };
}

export function createNativeQrScanner(): QrScanner {
  return { findCamera, CameraView };
}
