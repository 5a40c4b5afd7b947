import pTimeout from 'p-timeout';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useServices } from '../../context/ServicesContext';
import type { Services } from '../../services';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import { getWriteFailure } from '../../utils/errors';
import { createFilePath } from '../../utils/filePath';
import { showErrorToast, showToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';
import { usePermission } from '../usePermission';

export type QrImageExport = {
  isSaving: boolean;
  isSaved: boolean;
  isDenied: boolean;
  /** The ref callback of the `QrImage` to export. */
  setSvg: (svg: Svg | null) => void;
  saveImage: () => Promise<void>;
};

const IMAGE_SIZE_PX = { width: 1200, height: 1200 };
const CAPTURE_TIMEOUT_MS = 10_000;

async function exportSvg(
  svg: Svg,
  { device, files, photoLibrary }: Services,
): Promise<void> {
  // iOS pads to a requested size instead of scaling, so it exports the view's own pixels.
  const size = device.platform === 'ios' ? undefined : IMAGE_SIZE_PX;
  const base64 = await pTimeout(
    new Promise<string>(resolve => svg.toDataURL(resolve, size)),
    { milliseconds: CAPTURE_TIMEOUT_MS },
  );
  const path = createFilePath(TEMPORARY_DIRECTORY, 'qr.png');
  await files.writeBase64(path, base64);
  await photoLibrary.saveImage(files.getFileUri(path));
}

/** Saves the `QrImage` that shows `content` to the photo library, once. */
export function useQrImageExport(
  content: string,
  onSaved?: (content: string) => void,
): QrImageExport {
  const { t } = useTranslation();
  const services = useServices();
  const { status, requestPermission } = usePermission('photoSaving');
  const svgRef = useRef<Svg>(null);
  const { runningTask, runTask } = useExclusiveTask<'save'>();
  const [hasRequested, setHasRequested] = useState(false);
  const [savedContent, setSavedContent] = useState<string>();

  const setSvg = useCallback((svg: Svg | null) => {
    svgRef.current = svg;
  }, []);

  async function saveImage(): Promise<void> {
    setHasRequested(true);
    try {
      if ((await requestPermission()) === 'granted' && svgRef.current) {
        await exportSvg(svgRef.current, services);
        setSavedContent(content);
        onSaved?.(content);
        showToast(t('qr.image.savedToast'));
      }
    } catch (error) {
      showErrorToast(t(`qr.image.${getWriteFailure(error)}`));
    }
  }

  return {
    isSaving: runningTask === 'save',
    isSaved: savedContent === content,
    isDenied: hasRequested && (status === 'denied' || status === 'unavailable'),
    setSvg,
    saveImage: () => runTask('save', saveImage),
  };
}
