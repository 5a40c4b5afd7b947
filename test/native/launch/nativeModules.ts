import { NativeModules, Platform } from 'react-native';

const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

function createSubscription() {
  return { remove() {} };
}

const APP_MODULES = {
  FudebakoBilling: {
    getEntitlement: async () => 'owned',
    onEntitlementChange: createSubscription,
  },
  FudebakoBuildSettings: {
    isMapConfigured: () => true,
    getOpenMeteoApiKey: () => null,
  },
  FudebakoClock: {
    getMonotonicTimeMs: () => performance.now(),
    getBootId: () => null,
    onClockChange: createSubscription,
  },
  FudebakoLocalAi: { getAvailability: async () => 'available' },
};

const LIBRARY_MODULES = {
  ImagePicker: {},
  NotifeeApiModule: {
    ...EMITTER_METHODS,
    createChannels: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getDisplayedNotifications: async () => [],
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ android: { alarm: 1 } }),
    getTriggerNotifications: async () => [],
    isChannelBlocked: async () => false,
    setNotificationCategories: async () => {},
  },
  ReactNativeBlobUtil: {
    ...EMITTER_METHODS,
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({}),
  },
  ReactNativeFs: {
    getConstants: () => ({ DocumentDirectoryPath: '/documents' }),
    exists: async () => false,
  },
  ReactNativeKCKeepAwake: { activate() {}, deactivate() {} },
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async (_name, keys) => keys.map(key => ({ key, value: null })),
    removeValues: async () => {},
    setValues: async () => {},
  },
  RNCalendarEvents: {
    fetchAllEvents: async () => [],
    findAllEvents: async () => [],
  },
  RNCCameraRoll: EMITTER_METHODS,
  RNCCameraRollPermission: EMITTER_METHODS,
  RNCClipboard: EMITTER_METHODS,
  RNCGeolocation: {
    ...EMITTER_METHODS,
    setConfiguration() {},
    getCurrentPosition: (_options, _onSuccess, onError) => onError({ code: 2 }),
  },
  RNCWebViewModule: {},
  RNDeviceInfo: {
    ...EMITTER_METHODS,
    appVersion: '1.0.0',
    getPowerState: async () => ({ batteryLevel: 0.8, batteryState: 'full' }),
  },
  RNDocumentPicker: {},
  RNHapticFeedback: { trigger() {} },
  RNLocalize: {
    getCountry: () => 'JP',
    getLocales: () => [{ languageCode: 'en', languageTag: 'en-JP' }],
  },
  RNMapsAirModule: {},
  RNPermissions: {
    check: async () => 'granted',
    checkNotifications: async () => ({ status: 'granted' }),
    request: async () => 'granted',
  },
  RNSound: {
    ...EMITTER_METHODS,
    getDirectories: () => ({ MainBundlePath: '/bundle' }),
    prepare: jest.fn(),
    setCategory() {},
  },
  ScreenBrightness: {
    getBrightness: async () => 1,
    setAppBrightness: async () => {},
  },
};

const MODULES_BY_PLATFORM = {
  ios: {
    FudebakoICloud: {},
    FudebakoPenThumbnail: {},
    FudebakoTextRecognition: { recognizeText: async () => 'Vision' },
  },
  android: {
    FudebakoDriveToken: {},
    TextRecognition: { recognize: async () => ({ text: 'ML Kit' }) },
  },
};

/**
 * Registers the native modules that a build for `Platform.OS` links, so that the libraries'
 * own JavaScript loads. They model a first launch with every permission granted.
 */
export function installNativeModules() {
  Object.assign(
    NativeModules,
    APP_MODULES,
    LIBRARY_MODULES,
    MODULES_BY_PLATFORM[Platform.OS],
  );
}
