import type { PenCanvas } from '../services/penCanvas';

// SCAFFOLD
export function createNativePenCanvas(): PenCanvas {
  return {};
}
