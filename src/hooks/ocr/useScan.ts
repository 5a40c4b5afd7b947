import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ImageSource, Scan } from '../../types/ocr';
import { showErrorToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';
import { useImageImport } from './useImageImport';

type ScanController = {
  /** Undefined until the first image has been picked. */
  scan: Scan | undefined;
  /** The current scan stays until another image has been picked. */
  startScan: (source: ImageSource) => void;
  retryRecognition: (imagePath: string) => void;
};

const RECOGNITION_TIMEOUT_MS = 60 * SECOND_MS;

/** Starts with the unsaved scan of an earlier launch, so `ocr.state` must have loaded. */
export function useScan(): ScanController {
  const { t } = useTranslation();
  const { files, permissions, textRecognizer } = useServices();
  const { ocr } = useStores();
  const importImage = useImageImport(handleCameraDenied);
  const { runTask } = useExclusiveTask();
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

  async function recognizeImage(imagePath: string): Promise<void> {
    ocr.clearUnsavedScan();
    setScan({ imagePath, status: 'recognizing' });
    try {
      const text = await pTimeout(
        textRecognizer.recognizeText(files.getFileUri(imagePath)),
        { milliseconds: RECOGNITION_TIMEOUT_MS },
      );
      setScan(
        text.trim() === ''
          ? { imagePath, status: 'noText' }
          : { imagePath, status: 'recognized', text },
      );
    } catch {
      setScan({ imagePath, status: 'failed' });
    }
  }

  function handleCameraDenied(): void {
    // Without a scan, the screen itself explains the denial.
    if (scan) {
      showErrorToast(t('ocr.cameraDeniedTitle'), {
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      });
    }
  }

  async function scanImage(source: ImageSource): Promise<void> {
    const imagePath = await importImage(source);
    if (imagePath) {
      await recognizeImage(imagePath);
    }
  }

  return {
    scan,
    startScan(source) {
      void runTask('scan', () => scanImage(source));
    },
    retryRecognition(imagePath) {
      void runTask('scan', () => recognizeImage(imagePath));
    },
  };
}
