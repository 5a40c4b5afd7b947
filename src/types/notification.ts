/** A local notification that the app's state calls for. */
export type PlannedNotification = {
  /** Stable across launches. */
  id: string;
  kind: 'alarm' | 'countdown' | 'reminder';
  title: string;
  body: string;
  fireAtMs: number;
  /** The `fudebako://` URL that a tap opens. */
  url: string;
};
