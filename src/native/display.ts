import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type { Display } from '../services/display';

type Brightness = Omit<Display, 'setKeepAwake'>;

const ANDROID_MAX_BRIGHTNESS = 255;
const ANDROID_NO_OVERRIDE = -1;

function createAndroidBrightness(): Brightness {
  return {
    getBrightness: async () =>
      (await ScreenBrightness.getBrightness()) / ANDROID_MAX_BRIGHTNESS,
    async overrideBrightness(brightness) {
      await ScreenBrightness.setAppBrightness(brightness);
    },
    async restoreBrightness() {
      await ScreenBrightness.setAppBrightness(ANDROID_NO_OVERRIDE);
    },
  };
}

/** iOS has no per-app brightness, so the system value is saved and written back. */
function createIosBrightness(): Brightness {
  let savedBrightness: number | undefined;
  return {
    getBrightness: () => ScreenBrightness.getBrightness(),
    async overrideBrightness(brightness) {
      savedBrightness ??= await ScreenBrightness.getBrightness();
      await ScreenBrightness.setBrightness(brightness);
    },
    async restoreBrightness() {
      if (savedBrightness !== undefined) {
        await ScreenBrightness.setBrightness(savedBrightness);
        savedBrightness = undefined;
      }
    },
  };
}

export function createNativeDisplay(): Display {
  return {
    ...(Platform.OS === 'ios'
      ? createIosBrightness()
      : createAndroidBrightness()),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
