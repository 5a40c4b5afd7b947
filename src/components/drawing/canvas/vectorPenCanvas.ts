import { lazy } from 'react';
import type { PenCanvas } from '../../../services/penCanvas';

const Canvas = lazy(async () => ({
  default: (await import('./VectorCanvas')).VectorCanvas,
}));

/** The app's own canvas, for Android. Both platforms can render its format, so it needs no preview. */
export function createVectorPenCanvas(): PenCanvas {
  return {
    format: 'vector',
    Canvas,
    attachPreview: async strokeData => strokeData,
  };
}
