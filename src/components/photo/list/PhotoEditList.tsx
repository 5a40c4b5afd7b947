import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import { useRemovePhotos } from '../../../hooks/photo/useRemovePhotos';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { useSystemBack } from '../../../hooks/useSystemBack';
import type { Photo } from '../../../types/photo';
import { BottomBar, ButtonRow, SortableList, Text } from '../../common';
import { PhotoRow, type NumberedPhoto } from './PhotoRow';

type PhotoEditListProps = { photos: readonly Photo[]; onDone: () => void };

function renderRow(
  photo: NumberedPhoto,
  dragHandle: ReactElement,
): ReactElement {
  return <PhotoRow photo={photo} dragHandle={dragHandle} />;
}

export function PhotoEditList({
  photos,
  onDone,
}: PhotoEditListProps): ReactElement {
  const { t } = useTranslation();
  const { movePhoto } = useStores().photo;
  const removePhotos = useRemovePhotos();
  const contentStyle = useContentStyle();
  const numberedPhotos = useMemo(
    () => photos.map((photo, index) => ({ ...photo, number: index + 1 })),
    [photos],
  );
  const getTitle = useCallback(
    ({ number }: NumberedPhoto) => t('photo.photoName', { number }),
    [t],
  );

  useSystemBack(true, onDone);

  return (
    <>
      <SortableList
        data={numberedPhotos}
        renderRow={renderRow}
        getTitle={getTitle}
        onMove={movePhoto}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Text variant="label" color="textMuted" style={styles.hint}>
            {t('photo.removeHint')}
          </Text>
        }
      />
      <BottomBar>
        <ButtonRow
          buttons={[
            {
              variant: 'muted',
              label: t('photo.removeAll'),
              onPress: () => removePhotos(photos.map(photo => photo.id)),
            },
            { label: t('common.done'), onPress: onDone },
          ]}
          style={styles.buttons}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  buttons: { flex: 1 },
});
