import type { StoreContext } from '../context';
import type { PermissionStore } from '../permissionStore';

// SCAFFOLD
export interface ScheduleStore {}

export function createScheduleStore(
  _context: StoreContext,
  _permission: PermissionStore,
): ScheduleStore {
  return {};
}
