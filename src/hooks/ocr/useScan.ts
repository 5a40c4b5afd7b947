import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ImageSource, Scan } from '../../types/ocr';
import { showErrorToast } from '../../utils/toast';
import { useImageImport } from './useImageImport';

type ScanController = {
  /** Undefined until the first image has been picked. */
  scan: Scan | undefined;
  /** The current scan stays until another image has been picked. */
  startScan: (source: ImageSource) => void;
  recognizeImage: (imagePath: string) => void;
};

const RECOGNITION_TIMEOUT_MS = 60 * SECOND_MS;

/** Starts with the unsaved scan of an earlier launch, so `ocr.state` must have loaded. */
export function useScan(): ScanController {
  const { t } = useTranslation();
  const { files, permissions, textRecognizer } = useServices();
  const { ocr } = useStores();
  const [scan, setScan] = useState<Scan | undefined>(() => {
    const { unsavedScan } = ocr.state.getState();
    return unsavedScan && { ...unsavedScan, status: 'recognized' };
  });
  const currentImagePath = scan?.imagePath;

  useEffect(
    () => () => {
      if (currentImagePath) {
        ocr.releaseImage(currentImagePath);
      }
    },
    [ocr, currentImagePath],
  );

  async function readImage(imagePath: string): Promise<Scan> {
    try {
      const text = await pTimeout(
        textRecognizer.recognizeText(files.getFileUri(imagePath)),
        { milliseconds: RECOGNITION_TIMEOUT_MS },
      );
      return text.trim() === ''
        ? { imagePath, status: 'noText' }
        : { imagePath, status: 'recognized', text };
    } catch {
      return { imagePath, status: 'failed' };
    }
  }

  function recognizeImage(imagePath: string): void {
    ocr.clearUnsavedScan();
    setScan({ imagePath, status: 'recognizing' });
    void readImage(imagePath).then(setScan);
  }

  const startScan = useImageImport({
    onImported: recognizeImage,
    onCameraDenied() {
      // Without a scan, the screen itself explains the denial.
      if (scan) {
        showErrorToast(t('ocr.cameraDeniedTitle'), {
          label: t('common.openSettings'),
          onPress: permissions.openSettings,
        });
      }
    },
  });

  return { scan, startScan, recognizeImage };
}
