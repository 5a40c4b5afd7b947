import type { Services } from '../services';
import { createNativeAlarm } from './alarm';
import { createNativeBattery } from './battery';
import { createNativeBilling } from './billing';
import { createNativeBrowser } from './browser';
import { createNativeCalendar } from './calendar';
import { createNativeClipboard } from './clipboard';
import { createNativeClock } from './clock';
import { createNativeCloudStore } from './cloudStore';
import { createNativeDevice } from './device';
import { createNativeDisplay } from './display';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeFiles } from './files';
import { createNativeHaptics } from './haptics';
import { createNativeImagePicker } from './imagePicker';
import { createNativeKeyValueStorage } from './keyValueStorage';
import { createNativeLifecycle } from './lifecycle';
import { createNativeLinking } from './linking';
import { createNativeLocalAi } from './localAi';
import { createNativeLocation } from './location';
import { createNativeMaps } from './maps';
import { createNativeNotifications } from './notifications';
import { createNativePdf } from './pdf';
import { createNativePenCanvas } from './penCanvas';
import { createNativePermissions } from './permissions';
import { createNativePhotoLibrary } from './photoLibrary';
import { createNativeQrScanner } from './qrScanner';
import { createNativeSharing } from './sharing';
import { createNativeTextRecognizer } from './textRecognizer';
import { createNativeWeatherSource } from './weatherSource';

export function createNativeServices(): Services {
  const files = createNativeFiles();
  return {
    alarm: createNativeAlarm(),
    battery: createNativeBattery(),
    billing: createNativeBilling(),
    browser: createNativeBrowser(),
    calendar: createNativeCalendar(),
    clipboard: createNativeClipboard(),
    clock: createNativeClock(),
    cloudStore: createNativeCloudStore(),
    device: createNativeDevice(),
    display: createNativeDisplay(),
    documentPicker: createNativeDocumentPicker(files),
    files,
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    keyValueStorage: createNativeKeyValueStorage(),
    lifecycle: createNativeLifecycle(),
    linking: createNativeLinking(),
    localAi: createNativeLocalAi(),
    location: createNativeLocation(),
    maps: createNativeMaps(),
    notifications: createNativeNotifications(),
    pdf: createNativePdf(),
    penCanvas: createNativePenCanvas(),
    permissions: createNativePermissions(),
    photoLibrary: createNativePhotoLibrary(),
    qrScanner: createNativeQrScanner(),
    sharing: createNativeSharing(),
    textRecognizer: createNativeTextRecognizer(),
    weatherSource: createNativeWeatherSource(),
  };
}
