import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import { createNativeDisplay } from '../../src/native/display';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-screen-brightness', () => ({
  getBrightness: jest.fn(),
  setBrightness: jest.fn(),
  setAppBrightness: jest.fn(),
}));

function createDisplay(platform, systemBrightness) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  ScreenBrightness.getBrightness.mockResolvedValue(systemBrightness);
  return createNativeDisplay();
}

test('iOS restores the brightness from before the override', async () => {
  const display = createDisplay('ios', 0.7);
  await display.overrideBrightness(0.1);
  await display.restoreBrightness();
  expect(ScreenBrightness.setBrightness.mock.calls).toEqual([[0.1], [0.7]]);
});

test('Android overrides and restores the window brightness', async () => {
  const display = createDisplay('android', 200);
  await display.overrideBrightness(0.1);
  await display.restoreBrightness();
  expect(ScreenBrightness.setAppBrightness.mock.calls).toEqual([[0.1], [-1]]);
});

test('Android scales the system brightness to 0..1', async () => {
  expect(await createDisplay('android', 51).getBrightness()).toBe(0.2);
});
