import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../../constants/theme';
import { usePhotoPicker } from '../../../hooks/photo/usePhotoPicker';
import { useContentStyle } from '../../../hooks/useContentStyle';
import type { Photo } from '../../../types/photo';
import { BottomBar, ButtonRow, SectionTitle, Touchable } from '../../common';
import { PhotoActionSheet } from './PhotoActionSheet';
import { PhotoThumbnail } from './PhotoThumbnail';
import { SlideshowOptionChips } from './SlideshowOptionChips';

type PhotoGalleryProps = { photos: readonly Photo[] };

const PORTRAIT_COLUMN_COUNT = 3;

/** Landscape adds columns, so that a tile has about the same size in both orientations. */
function useColumnCount(): number {
  const { width, height } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);
  return Math.round(PORTRAIT_COLUMN_COUNT * Math.max(1, contentWidth / height));
}

/** Memoized, so that the tiles do not render again when the slideshow covers them. */
export const PhotoGallery = memo(function PhotoGalleryView({
  photos,
}: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const columnCount = useColumnCount();
  const { isPicking, pickPhotos } = usePhotoPicker();
  const [selection, setSelection] = useState<{
    photoId: string;
    photoIndex: number;
  }>();

  function startSlideshow(photoId?: string): void {
    navigation.navigate('Slideshow', { photoId });
  }

  return (
    <>
      <FlatList
        key={columnCount}
        data={photos}
        numColumns={columnCount}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={contentStyle}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <>
            <SlideshowOptionChips />
            <SectionTitle
              title={t('photo.photoCount', { count: photos.length })}
            />
          </>
        }
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('photo.photoName', { number: index + 1 })}
            accessibilityHint={t('photo.playFromHere')}
            onPress={() => startSlideshow(item.id)}
            onLongPress={() =>
              setSelection({ photoId: item.id, photoIndex: index })
            }
            style={[styles.tile, { width: `${100 / columnCount}%` }]}
          >
            <PhotoThumbnail key={item.id} path={item.path} />
          </Touchable>
        )}
      />
      <BottomBar>
        <ButtonRow
          buttons={[
            {
              icon: 'add',
              variant: 'tinted',
              label: t('photo.addPhotos'),
              isBusy: isPicking,
              onPress: pickPhotos,
            },
            { icon: 'play', label: t('photo.play'), onPress: startSlideshow },
          ]}
          style={styles.buttons}
        />
      </BottomBar>
      {selection && (
        <PhotoActionSheet
          {...selection}
          onPlay={startSlideshow}
          onClosed={() => setSelection(undefined)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs, marginBottom: spacing.sm },
  tile: { paddingHorizontal: spacing.xs },
  buttons: { flex: 1 },
});
