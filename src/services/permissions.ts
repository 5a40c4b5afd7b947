export type PermissionName =
  'calendar' | 'camera' | 'location' | 'notifications' | 'photoSaving';

/**
 * `undetermined` means that a request may still show the system prompt. Android
 * reveals a permanent denial only in the result of a request.
 */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
