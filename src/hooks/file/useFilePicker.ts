import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { formatByteSize } from '../../utils/formatting';
import { truncateText } from '../../utils/text';
import { showErrorToast, showWriteErrorToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';

type FilePicker = { isPicking: boolean; pickFile: () => Promise<void> };

/** Opens the picked file in the viewer, or shows why it was refused. */
export function useFilePicker(): FilePicker {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fileStore = useStores().file;
  const { runningTask, runTask } = useExclusiveTask<'pick'>();

  async function openPickedFile(): Promise<void> {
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
      showWriteErrorToast(error, t('file.copyFailed'));
    }
  }

  return {
    isPicking: runningTask === 'pick',
    pickFile: () => runTask('pick', openPickedFile),
  };
}
