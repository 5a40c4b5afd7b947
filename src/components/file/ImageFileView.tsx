import { useEffect, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { Size } from '../../hooks/useLayoutSize';
import type { RecentFile } from '../../types/file';
import { LoadingView } from '../common';
import { FileFailureView } from './FileFailureView';
import { ZoomableImage } from './ZoomableImage';

type ImageFileViewProps = { file: RecentFile; uri: string };

export function ImageFileView({ file, uri }: ImageFileViewProps): ReactElement {
  const [imageSize, setImageSize] = useState<Size>();
  const [isDamaged, setIsDamaged] = useState(false);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setImageSize({ width, height }),
      () => setIsDamaged(true),
    );
  }, [uri]);

  if (isDamaged || imageSize?.width === 0) {
    return <FileFailureView file={file} failure="damaged" />;
  }
  return imageSize ? (
    <ZoomableImage
      name={file.name}
      uri={uri}
      imageSize={imageSize}
      onError={() => setIsDamaged(true)}
    />
  ) : (
    <LoadingView />
  );
}
