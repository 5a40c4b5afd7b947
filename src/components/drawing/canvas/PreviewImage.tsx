import type { ReactElement } from 'react';
import { Image } from 'react-native-svg';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../domain/drawing/page';

type PreviewImageProps = { previewPng: string };

/** Covers the page of a `PageLayer` with a base64 PNG. */
export function PreviewImage({ previewPng }: PreviewImageProps): ReactElement {
  return (
    <Image
      href={`data:image/png;base64,${previewPng}`}
      width={PAGE_WIDTH}
      height={PAGE_HEIGHT}
    />
  );
}
