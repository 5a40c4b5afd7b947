import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { getWriteFailure } from '../../utils/errors';
import { formatByteSize } from '../../utils/formatting';
import { truncateText } from '../../utils/text';
import { showErrorToast } from '../../utils/toast';

type FilePicker = { isPicking: boolean; pickFile: () => Promise<void> };

/** Opens the picked file in the viewer, or shows why it was refused. */
export function useFilePicker(): FilePicker {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fileStore = useStores().file;
  const [isPicking, setIsPicking] = useState(false);
  // The second tap of a double tap can arrive before `isPicking` has rendered.
  const isPickingRef = useRef(false);

  async function pickFile(): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    setIsPicking(true);
    try {
      const result = await fileStore.pickFile();
      if (result.status === 'refused') {
        showErrorToast(
          t(`file.refusals.${result.refusal}`, {
            name: truncateText(result.name || t('common.untitled')),
            size: formatByteSize(result.sizeBytes),
          }),
        );
      } else if (result.status === 'added' && navigation.isFocused()) {
        navigation.navigate('FileViewer', { fileId: result.fileId });
      }
    } catch (error) {
      showErrorToast(
        getWriteFailure(error) === 'storageFull'
          ? t('common.storage.storageFull')
          : t('file.copyFailed'),
      );
    } finally {
      isPickingRef.current = false;
      setIsPicking(false);
    }
  }

  return { isPicking, pickFile };
}
