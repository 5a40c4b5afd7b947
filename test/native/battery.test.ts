import { getPowerState } from 'react-native-device-info';
import { createNativeBattery } from '../../src/native/battery';

jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));

test.each([
  [0.5, 'unplugged', { level: 0.5, isCharging: false }],
  [1, 'full', { level: 1, isCharging: true }],
  [-1, 'unknown', { level: undefined, isCharging: false }],
])(
  'level %d in state %s maps to %j',
  async (batteryLevel, batteryState, expectedStatus) => {
    getPowerState.mockResolvedValue({ batteryLevel, batteryState });
    expect(await createNativeBattery().getStatus()).toEqual(expectedStatus);
  },
);
