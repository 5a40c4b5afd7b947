import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

const SCOPED_STORAGE_API_LEVEL = 29;

function getLibraryPermission(
  name: Exclude<PermissionName, 'notifications'>,
): Permission {
  const { IOS, ANDROID } = PERMISSIONS;
  const { ios, android } = {
    calendar: { ios: IOS.CALENDARS, android: ANDROID.READ_CALENDAR },
    camera: { ios: IOS.CAMERA, android: ANDROID.CAMERA },
    location: {
      ios: IOS.LOCATION_WHEN_IN_USE,
      android: ANDROID.ACCESS_COARSE_LOCATION,
    },
    photoSaving: {
      ios: IOS.PHOTO_LIBRARY_ADD_ONLY,
      android: ANDROID.WRITE_EXTERNAL_STORAGE,
    },
  }[name];
  return Platform.OS === 'ios' ? ios : android;
}

function isAlwaysGranted(name: PermissionName): boolean {
  return (
    name === 'photoSaving' &&
    Platform.OS === 'android' &&
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  );
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return STATUSES[(await checkNotifications()).status];
  }
  return isAlwaysGranted(name)
    ? 'granted'
    : STATUSES[await check(getLibraryPermission(name))];
}

async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
  }
  return isAlwaysGranted(name)
    ? 'granted'
    : STATUSES[await request(getLibraryPermission(name))];
}

export function createNativePermissions(): Permissions {
  return {
    getStatus,
    async requestPermission(name) {
      const status = await showPrompt(name);
      // Android leaves a permission requestable after its first refusal.
      return status === 'undetermined' ? 'denied' : status;
    },
    openSettings: () => openSettings('application'),
  };
}
