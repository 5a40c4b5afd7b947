import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { showUndoToast } from '../../utils/toast';

/** Returns a function that removes photos and shows the Undo toast. */
export function useRemovePhotos(): (ids: readonly string[]) => void {
  const { t } = useTranslation();
  const photoStore = useStores().photo;
  return ids => {
    photoStore.removePhotos(ids);
    showUndoToast(t('photo.removed', { count: ids.length }), () =>
      photoStore.restorePhotos(ids),
    );
  };
}
