import type { Services } from '../../src/services';
import { createFakeLocalAi, type FakeLocalAi } from '../../test/fakes/localAi';
import {
  createFakeTextRecognizer,
  type FakeTextRecognizer,
} from '../../test/fakes/textRecognizer';
import {
  createFakeWeatherSource,
  type FakeWeatherSource,
} from '../../test/fakes/weatherSource';
import { createFakeAlarm, type FakeAlarm } from './alarm';
import { createFakeBattery, type FakeBattery } from './battery';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeBrowser, type FakeBrowser } from './browser';
import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createFakeClipboard } from './clipboard';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeCloudStore, type FakeCloudStore } from './cloudStore';
import { createFakeDevice, type FakeDevice } from './device';
import { createFakeDisplay, type FakeDisplay } from './display';
import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './documentPicker';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeImagePicker, type FakeImagePicker } from './imagePicker';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './keyValueStorage';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeLinking, type FakeLinking } from './linking';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMaps, type FakeMaps } from './maps';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './notifications';
import { createFakePdf, type FakePdf } from './pdf';
import { createFakePenCanvas, type FakePenCanvas } from './penCanvas';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './photoLibrary';
import { createFakeQrScanner, type FakeQrScanner } from './qrScanner';
import { createFakeSharing, type FakeSharing } from './sharing';
import type { FakeMemory } from './memory';

export interface FakeServices extends Services {
  alarm: FakeAlarm;
  battery: FakeBattery;
  billing: FakeBilling;
  browser: FakeBrowser;
  calendar: FakeCalendar;
  clock: FakeClock;
  cloudStore: FakeCloudStore;
  device: FakeDevice;
  display: FakeDisplay;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  keyValueStorage: FakeKeyValueStorage;
  lifecycle: FakeLifecycle;
  linking: FakeLinking;
  localAi: FakeLocalAi;
  location: FakeLocation;
  maps: FakeMaps;
  notifications: FakeNotifications;
  pdf: FakePdf;
  penCanvas: FakePenCanvas;
  permissions: FakePermissions;
  photoLibrary: FakePhotoLibrary;
  qrScanner: FakeQrScanner;
  sharing: FakeSharing;
  textRecognizer: FakeTextRecognizer;
  weatherSource: FakeWeatherSource;
}

export function createFakeServices(memory: FakeMemory): FakeServices {
  const files = createFakeFiles(memory);
  const photoLibrary = createFakePhotoLibrary();
  return {
    alarm: createFakeAlarm(),
    battery: createFakeBattery(),
    billing: createFakeBilling(memory),
    browser: createFakeBrowser(),
    calendar: createFakeCalendar(memory),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(memory),
    cloudStore: createFakeCloudStore(memory),
    device: createFakeDevice(),
    display: createFakeDisplay(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(files),
    keyValueStorage: createFakeKeyValueStorage(memory),
    lifecycle: createFakeLifecycle(),
    linking: createFakeLinking(),
    localAi: createFakeLocalAi(),
    location: createFakeLocation(memory),
    maps: createFakeMaps(),
    notifications: createFakeNotifications(memory),
    pdf: createFakePdf(),
    penCanvas: createFakePenCanvas(),
    permissions: createFakePermissions(memory),
    photoLibrary,
    qrScanner: createFakeQrScanner(photoLibrary),
    sharing: createFakeSharing(),
    textRecognizer: createFakeTextRecognizer(),
    weatherSource: createFakeWeatherSource(),
  };
}
