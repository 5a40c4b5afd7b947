import type { PenCanvas } from '../../src/services/penCanvas';

// SCAFFOLD
export interface FakePenCanvas extends PenCanvas {}

export function createFakePenCanvas(): FakePenCanvas {
  return {};
}
