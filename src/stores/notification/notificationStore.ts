import type { StoreContext } from '../context';
import type { ChecklistStore } from '../checklist/checklistStore';
import type { LinkStore } from '../linkStore';
import type { PermissionStore } from '../permissionStore';
import type { TimerStore } from '../timer/timerStore';

// SCAFFOLD
export interface NotificationStore {}

export function createNotificationStore(
  _context: StoreContext,
  _stores: {
    checklist: ChecklistStore;
    link: LinkStore;
    permission: PermissionStore;
    timer: TimerStore;
  },
): NotificationStore {
  return {};
}
