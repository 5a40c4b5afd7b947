export type NotificationAction = 'dismiss' | 'extend' | 'start';

/**
 * An `alarm` and a `reminder` appear at `fireAtMs`. A `countdown` appears at once,
 * silently, and counts down to `fireAtMs`; only Android has it.
 */
export type NotificationKind = 'alarm' | 'countdown' | 'reminder';

/** A local notification that the app's state calls for. */
export type PlannedNotification = {
  /** Stable across launches. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  fireAtMs: number;
  /** The `fudebako://` URL that a tap opens. */
  url: string;
  actions?: readonly NotificationAction[];
  /** The id of the timer or focus cycle that `actions` apply to. */
  targetId?: string;
};

/** A notification that the system holds, either pending or displayed. */
export type SystemNotification = Pick<PlannedNotification, 'id' | 'kind'> & {
  isDisplayed: boolean;
};

export type NotificationEvent =
  | { type: 'press'; url: string }
  | { type: 'action'; action: NotificationAction; targetId: string }
  | { type: 'delivery' };
