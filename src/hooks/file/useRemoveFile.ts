import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import type { RecentFile } from '../../types/file';
import { showToast } from '../../utils/toast';

/** Returns a function that removes a file from Recent and shows the toast. */
export function useRemoveFile(): (file: RecentFile) => void {
  const { t } = useTranslation();
  const { removeFiles } = useStores().file;
  return file => {
    removeFiles([file]);
    showToast(t('file.removed'));
  };
}
