import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../context/StoresContext';
import { useRemovePhotos } from '../../../hooks/photo/useRemovePhotos';
import { ActionSheet, type MenuAction } from '../../common';

type PhotoActionSheetProps = {
  photoId: string;
  photoIndex: number;
  onPlay: (photoId: string) => void;
  onClosed: () => void;
};

export function PhotoActionSheet({
  photoId,
  photoIndex,
  onPlay,
  onClosed,
}: PhotoActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { movePhoto } = useStores().photo;
  const removePhotos = useRemovePhotos();
  const moveAction: MenuAction = {
    icon: 'arrow-up-outline',
    label: t('photo.moveToStart'),
    onPress: () => movePhoto(photoIndex, 0),
  };
  return (
    <ActionSheet
      title={t('photo.photoName', { number: photoIndex + 1 })}
      actions={[
        {
          icon: 'play-outline',
          label: t('photo.playFromHere'),
          onPress: () => onPlay(photoId),
        },
        ...(photoIndex > 0 ? [moveAction] : []),
        {
          icon: 'trash-outline',
          label: t('common.remove'),
          isDestructive: true,
          onPress: () => removePhotos([photoId]),
        },
      ]}
      onClosed={onClosed}
    />
  );
}
