import { NativeEventEmitter, NativeModules } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import type { Battery } from '../services/battery';

// The power state event does not fire when only the level changes.
const EVENT_NAMES = [
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

export function createNativeBattery(): Battery {
  return {
    async getStatus() {
      const { batteryLevel = -1, batteryState } = await getPowerState();
      return {
        level: batteryLevel < 0 ? undefined : batteryLevel,
        isCharging: batteryState === 'charging' || batteryState === 'full',
      };
    },
    subscribe(listener) {
      const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
      const subscriptions = EVENT_NAMES.map(name =>
        emitter.addListener(name, () => listener()),
      );
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
