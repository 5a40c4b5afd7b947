import { useState, type ReactElement } from 'react';
import { BlackThemeScope } from '../../components/common';
import { SlideshowPlayer } from '../../components/photo/slideshow/SlideshowPlayer';
import { usePhotos } from '../../hooks/photo/usePhotos';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../../types/navigation';

/** Opens only from the gallery, so the options and at least one photo have loaded. */
export function SlideshowScreen({
  route,
}: ScreenProps<'Slideshow'>): ReactElement {
  const goBack = useGoBack();
  // Read once: the delayed purge of a removed photo must not shuffle the playlist again.
  const [photos] = useState(usePhotos());
  return (
    <BlackThemeScope>
      <SlideshowPlayer
        photos={photos}
        firstPhotoId={route.params?.photoId}
        onClose={goBack}
      />
    </BlackThemeScope>
  );
}
