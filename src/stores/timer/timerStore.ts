import type { StoreContext } from '../context';
import type { NotificationSource } from '../notification/source';

// SCAFFOLD
export interface TimerStore {
  notificationSource: NotificationSource;
}

export function createTimerStore(_context: StoreContext): TimerStore {
  return {
    notificationSource: {
      planNotifications: async () => [],
      subscribe: () => () => {},
    },
  };
}
