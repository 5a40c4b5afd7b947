import type { PlannedNotification } from '../../types/notification';
import type { Subscribe } from '../../utils/emitter';

/** A store whose state calls for notifications. */
export interface NotificationSource {
  /** Loads the state if needed. Rejects when it cannot be read. */
  planNotifications(): Promise<PlannedNotification[]>;
  /** Fires when the plan may have changed for a reason other than the passing of time. */
  subscribe: Subscribe;
}
