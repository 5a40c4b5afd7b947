import type { StoreContext } from '../context';

// SCAFFOLD
export interface SyncStore {}

export function createSyncStore(_context: StoreContext): SyncStore {
  return {};
}
