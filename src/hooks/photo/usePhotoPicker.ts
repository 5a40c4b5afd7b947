import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { MAX_PHOTO_COUNT } from '../../domain/photo/limits';
import {
  hideToast,
  showErrorToast,
  showWriteErrorToast,
} from '../../utils/toast';

type PhotoPicker = { isPicking: boolean; pickPhotos: () => Promise<void> };

/** Adds the photos that the user picks, or shows why it could not. */
export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const photoStore = useStores().photo;
  const { isPicking } = useStore(photoStore.state);

  async function pickPhotos(): Promise<void> {
    // A pick purges the removed photos, so their Undo toast no longer applies.
    hideToast();
    try {
      const result = await photoStore.pickPhotos();
      if (result === 'limitReached') {
        showErrorToast(t('photo.limitReached', { maxCount: MAX_PHOTO_COUNT }));
      } else if (result === 'denied') {
        showErrorToast(t('photo.denied'), {
          label: t('common.openSettings'),
          onPress: permissions.openSettings,
        });
      }
    } catch (error) {
      showWriteErrorToast(error, t('photo.addFailed'));
    }
  }

  return { isPicking, pickPhotos };
}
