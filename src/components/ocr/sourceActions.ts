import type { TFunction } from 'i18next';
import type { IconName } from '../../types/icon';
import type { ImageSource } from '../../types/ocr';

type SourceAction = { icon: IconName; label: string; onPress: () => void };

/** The button props for each way to start a scan. */
export function createSourceActions(
  t: TFunction,
  startScan: (source: ImageSource) => void,
): Record<ImageSource, SourceAction> {
  return {
    camera: {
      icon: 'camera-outline',
      label: t('ocr.takePhoto'),
      onPress: () => startScan('camera'),
    },
    library: {
      icon: 'image-outline',
      label: t('ocr.chooseImage'),
      onPress: () => startScan('library'),
    },
  };
}
