import type { StoreContext } from '../context';

// SCAFFOLD
export interface DrawingStore {}

export function createDrawingStore(_context: StoreContext): DrawingStore {
  return {};
}
