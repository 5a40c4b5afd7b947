import type { Notifications } from '../services/notifications';

// SCAFFOLD
export function createNativeNotifications(): Notifications {
  return {};
}
