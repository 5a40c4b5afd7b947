import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LoadGate,
  Screen,
  StateView,
  type IconButtonProps,
} from '../../components/common';
import { PhotoEditList } from '../../components/photo/list/PhotoEditList';
import { PhotoGallery } from '../../components/photo/list/PhotoGallery';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { usePhotoPicker } from '../../hooks/photo/usePhotoPicker';
import { usePhotos } from '../../hooks/photo/usePhotos';

export function PhotoListScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const photos = usePhotos();
  const { isPicking, pickPhotos } = usePhotoPicker();
  const [isEditing, setIsEditing] = useState(false);

  const editAction: IconButtonProps = {
    icon: 'create-outline',
    label: t('photo.editPhotos'),
    onPress: () => setIsEditing(true),
  };

  function pickFirstPhotos(): void {
    // Edit mode outlasts the removal of the last photo, so that Undo returns to it.
    setIsEditing(false);
    void pickPhotos();
  }

  function renderContent(): ReactElement {
    if (photos.length === 0) {
      return (
        <StateView
          icon={TOOLS.photo.icon}
          accent={TOOLS.photo.accent}
          title={t('photo.emptyTitle')}
          message={t('photo.emptyMessage')}
          action={{
            icon: 'add',
            label: t('photo.addPhotos'),
            isBusy: isPicking,
            onPress: pickFirstPhotos,
          }}
        />
      );
    }
    return isEditing ? (
      <PhotoEditList photos={photos} onDone={() => setIsEditing(false)} />
    ) : (
      <PhotoGallery photos={photos} />
    );
  }

  return (
    <Screen
      title={t('tools.photo')}
      actions={photos.length > 0 && !isEditing ? [editAction] : []}
    >
      <LoadGate sources={[stores.collections.photos, stores.photo.options]}>
        {renderContent()}
      </LoadGate>
    </Screen>
  );
}
