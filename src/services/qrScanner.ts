import type { ComponentType } from 'react';

export type QrCamera = { hasTorch: boolean };

export type QrDetectionHandlers = {
  /** Fires for every frame, with the text of each code in it. */
  onDetect: (contents: string[]) => void;
  onError: () => void;
};

export type QrCameraViewProps = QrDetectionHandlers & {
  isActive: boolean;
  isTorchOn: boolean;
};

export interface QrScanner {
  /** Resolves to undefined when the device has no back camera. */
  findCamera(): Promise<QrCamera | undefined>;
  /** Fills its parent. Needs a back camera and the `camera` permission. */
  CameraView: ComponentType<QrCameraViewProps>;
}
