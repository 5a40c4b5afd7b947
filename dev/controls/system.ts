import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { PermissionStatus } from '../../src/services/permissions';
import type { Preview } from '../preview';
import { runInBackground, type ControlGroup } from './controlGroup';

const PERMISSION_NAMES = [
  'calendar',
  'camera',
  'location',
  'notifications',
  'photoSaving',
] as const;

function skipTime({ services: { clock } }: Preview, durationMs: number): void {
  clock.skipTime(durationMs);
  clock.emitChange();
}

function setAllPermissions(
  { services }: Preview,
  status: PermissionStatus,
): void {
  runInBackground(services, () =>
    PERMISSION_NAMES.forEach(name =>
      services.permissions.setStatus(name, status),
    ),
  );
}

export const SYSTEM_CONTROLS: ControlGroup[] = [
  {
    title: 'App',
    actions: {
      Background: ({ services }) => services.lifecycle.setState('background'),
      Foreground: ({ services }) => services.lifecycle.setState('active'),
      'Last opened URL': ({ services }) =>
        services.linking.openedUrls.at(-1) ?? 'None',
      'Last shared text': ({ services }) =>
        services.sharing.sharedTexts.at(-1) ?? 'None',
    },
  },
  {
    title: 'Clock',
    actions: {
      '+1 minute': preview => skipTime(preview, MINUTE_MS),
      '+1 hour': preview => skipTime(preview, HOUR_MS),
      '+1 day': preview => skipTime(preview, DAY_MS),
      'Real time': ({ services }) => services.clock.setWallTime(Date.now()),
    },
  },
  {
    title: 'Battery',
    actions: {
      Charging: ({ services }) =>
        services.battery.setStatus({ level: 0.82, isCharging: true }),
      Half: ({ services }) =>
        services.battery.setStatus({ level: 0.54, isCharging: false }),
      Low: ({ services }) =>
        services.battery.setStatus({ level: 0.09, isCharging: false }),
    },
  },
  {
    title: 'Permissions',
    actions: {
      Granted: preview => setAllPermissions(preview, 'granted'),
      Denied: preview => setAllPermissions(preview, 'denied'),
      'Not asked': preview => setAllPermissions(preview, 'undetermined'),
    },
  },
  {
    title: 'Storage',
    actions: {
      Working: ({ services }) => services.keyValueStorage.setFault('none'),
      Full: ({ services }) => services.keyValueStorage.setFault('full'),
      Unreadable: ({ services }) =>
        services.keyValueStorage.setFault('readError'),
    },
  },
];
