import type { StoreContext } from '../context';

// SCAFFOLD
export interface TrashStore {}

export function createTrashStore(_context: StoreContext): TrashStore {
  return {};
}
