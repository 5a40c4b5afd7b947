import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { ImagePickResult } from '../../services/imagePicker';
import { SCAN_DIRECTORY } from '../../stores/ocr/ocrStore';
import type { ImageSource } from '../../types/ocr';
import { showErrorToast, showWriteErrorToast } from '../../utils/toast';
import { usePermission } from '../usePermission';

/**
 * Returns a function that opens the camera or the photo picker, and reports a failure in
 * a toast. It resolves with the path of the app's copy, which the caller removes.
 */
export function useImageImport(
  onCameraDenied: () => void,
): (source: ImageSource) => Promise<string | undefined> {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { requestPermission } = usePermission('camera');

  async function pickImage(source: ImageSource): Promise<ImagePickResult> {
    const directory = SCAN_DIRECTORY;
    if (source === 'library') {
      return imagePicker.pickImages({ directory, maxCount: 1 });
    }
    const permission = await requestPermission();
    if (permission === 'granted') {
      return imagePicker.capturePhoto({ directory });
    }
    return { status: permission === 'unavailable' ? 'noCamera' : 'denied' };
  }

  return async source => {
    try {
      const result = await pickImage(source);
      if (result.status === 'picked') {
        return result.paths[0];
      }
      if (result.status === 'denied') {
        onCameraDenied();
      } else if (result.status === 'noCamera') {
        showErrorToast(t('ocr.noCamera'));
      }
    } catch (error) {
      showWriteErrorToast(error, t('ocr.importFailed'));
    }
    return undefined;
  };
}
