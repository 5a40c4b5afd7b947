import { createVectorPenCanvas, type PenCanvas } from '../services/penCanvas';
import { createPencilKitCanvas } from './pen/pencilKitCanvas';
import NativePenThumbnail from './specs/NativePenThumbnail';

export function createNativePenCanvas(): PenCanvas {
  return NativePenThumbnail
    ? createPencilKitCanvas(NativePenThumbnail)
    : createVectorPenCanvas();
}
