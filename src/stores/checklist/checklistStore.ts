import type { StoreContext } from '../context';
import type { NotificationSource } from '../notification/source';

// SCAFFOLD
export interface ChecklistStore {
  notificationSource: NotificationSource;
}

export function createChecklistStore(_context: StoreContext): ChecklistStore {
  return {
    notificationSource: {
      planNotifications: async () => [],
      subscribe: () => () => {},
    },
  };
}
