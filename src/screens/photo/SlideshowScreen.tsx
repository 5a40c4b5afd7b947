import { useState, type ReactElement } from 'react';
import { BlackThemeScope } from '../../components/common';
import { SlideshowPlayer } from '../../components/photo/slideshow/SlideshowPlayer';
import { usePhotos } from '../../hooks/photo/usePhotos';
import type { ScreenProps } from '../../types/navigation';

/** Opens only from the gallery, so the options and at least one photo have loaded. */
export function SlideshowScreen({
  navigation,
  route,
}: ScreenProps<'Slideshow'>): ReactElement {
  // Read once: the delayed purge of a removed photo must not shuffle the playlist again.
  const [photos] = useState(usePhotos());
  return (
    <BlackThemeScope>
      <SlideshowPlayer
        photos={photos}
        firstPhotoId={route.params?.photoId}
        // Unlike goBack, it has no further effect on a double tap.
        onClose={() => navigation.popTo('PhotoList')}
      />
    </BlackThemeScope>
  );
}
