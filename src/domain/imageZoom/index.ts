type Size = { width: number; height: number };

/** The offset of the image's centre from the view's, and its scale. Scale 1 fits the view. */
type ImageTransform = { x: number; y: number; scale: number };

export type ImageLayout = { viewSize: Size; imageSize: Size };

export const FIT_TRANSFORM: ImageTransform = { x: 0, y: 0, scale: 1 };

export const MAX_IMAGE_SCALE = 8;

// These functions run on the UI thread, which cannot call es-toolkit's clamp.
function clampOffset(offset: number, overflowLength: number): number {
  'worklet';
  const maxOffset = overflowLength / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Centres the image on an axis where it fits, and otherwise stops it at its edges. */
export function clampTransform(
  { x, y, scale }: ImageTransform,
  { viewSize, imageSize }: ImageLayout,
): ImageTransform {
  'worklet';
  const pointsPerPixel =
    scale *
    Math.min(
      viewSize.width / imageSize.width,
      viewSize.height / imageSize.height,
    );
  return {
    x: clampOffset(x, imageSize.width * pointsPerPixel - viewSize.width),
    y: clampOffset(y, imageSize.height * pointsPerPixel - viewSize.height),
    scale,
  };
}

/** Keeps the image point under `focus`, a position in the view that defaults to its centre. */
export function zoomTransform(
  transform: ImageTransform,
  layout: ImageLayout,
  requestedScale: number,
  focus?: { x: number; y: number },
): ImageTransform {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_IMAGE_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus ? focus.x - layout.viewSize.width / 2 : 0;
  const focusY = focus ? focus.y - layout.viewSize.height / 2 : 0;
  return clampTransform(
    {
      x: focusX - (focusX - transform.x) * ratio,
      y: focusY - (focusY - transform.y) * ratio,
      scale,
    },
    layout,
  );
}
