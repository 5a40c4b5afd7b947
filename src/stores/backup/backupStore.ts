import type { StoreContext } from '../context';

// SCAFFOLD
export interface BackupStore {}

export function createBackupStore(_context: StoreContext): BackupStore {
  return {};
}
