import {
  createVectorPenCanvas,
  type PenCanvas,
} from '../../src/services/penCanvas';

export type FakePenCanvas = PenCanvas;

/** The Android canvas has no native code of its own, so the preview and the tests run it as it is. */
export function createFakePenCanvas(): FakePenCanvas {
  return createVectorPenCanvas();
}
