/**
 * A position counts the steps from the first slide and does not wrap, so it identifies
 * one showing of a photo. The two positions differ during a cross-fade.
 */
export type SlidePositions = { shown: number; target: number };

export type SlidePhase = 'shown' | 'fadingIn' | 'preloading';

export type SlideLayer = { position: number; phase: SlidePhase };

export function getPlaylistIndex(position: number, photoCount: number): number {
  return ((position % photoCount) + photoCount) % photoCount;
}

/** The slides to mount, bottom first: the shown one and the one that follows it. */
export function getSlideLayers(
  { shown, target }: SlidePositions,
  photoCount: number,
): SlideLayer[] {
  const shownLayer: SlideLayer = { position: shown, phase: 'shown' };
  const nextLayer: SlideLayer =
    target === shown
      ? { position: shown + 1, phase: 'preloading' }
      : { position: target, phase: 'fadingIn' };
  return photoCount > 1 ? [shownLayer, nextLayer] : [shownLayer];
}
