// jest.config.js runs this file twice: with iOS and with Android module resolution.
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { finishAnimations, pressButton, rotateDevice } from '../../support/app';
import { installFakeTimers } from '../../support/time';
import { installNativeModules } from './nativeModules';

// Nitro libraries call C++ objects directly, so they have no native module to replace.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {
    createDeviceFactory: async () => ({ getDefaultCamera: () => ({}) }),
  },
  useObjectOutput: () => 'objectOutput',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => 'barcodeScannerOutput',
}));

let Root;

beforeAll(() => {
  installFakeTimers();
  installNativeModules();
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((_appName, getComponent) => (Root = getComponent()));
  require('../../../index');
});

describe('the app that index.js registers', () => {
  beforeEach(async () => {
    await rotateDevice('portrait');
    render(<Root />);
    await finishAnimations();
  });

  async function openScreen(buttonName) {
    await pressButton(buttonName);
    await finishAnimations();
  }

  test.each([
    'Checklists',
    'Spreadsheet',
    'Timer',
    'Memos',
    'Schedule',
    'Calculator',
    'Contacts',
    'Scan text',
    'Handwriting',
    'QR codes',
    'Web',
    'Files',
    'Map notes',
    'Photo stand',
    'Settings',
  ])('%s opens from the menu', async name => {
    await openScreen(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('the Desk display shows the native battery level', async () => {
    await rotateDevice('landscape');
    expect(screen.getByText('80%')).toBeOnTheScreen();
  });

  test('the QR scanner uses the detector of the platform', async () => {
    await openScreen('QR codes');
    expect(screen.UNSAFE_getByType('Camera')).toHaveProp(
      'outputs',
      Platform.select({
        ios: ['objectOutput'],
        android: ['barcodeScannerOutput'],
      }),
    );
  });

  test('a new drawing uses the canvas of the platform', async () => {
    await openScreen('Handwriting');
    await openScreen('New note');
    const getCanvas = Platform.select({
      ios: () => screen.UNSAFE_getByType('FudebakoPenCanvas'),
      android: () => screen.getByLabelText('Eraser'),
    });
    expect(getCanvas()).toBeOnTheScreen();
  });
});

// Each library's own JavaScript validates and converts these calls, which its Jest mock would skip.
describe('the adapters that index.js creates', () => {
  const NOTIFICATION = {
    id: 'tea',
    title: 'Tea',
    body: '',
    fireAtMs: Date.parse('2027-01-08T09:44:00+09:00'),
    url: 'fudebako://timer',
  };

  let services;

  beforeAll(() => {
    services = Root().props.services;
  });

  beforeEach(() => jest.clearAllMocks());

  test.each([
    ['alarm', 'createTriggerNotification', ['dismiss', 'extend']],
    ['reminder', 'createTriggerNotification', undefined],
    ['countdown', 'displayNotification', undefined],
  ])(
    'notifee accepts a notification of kind %s',
    async (kind, methodName, actions) => {
      await services.notifications.scheduleNotification(
        { ...NOTIFICATION, kind, actions },
        { isExact: true },
      );
      expect(NativeModules.NotifeeApiModule[methodName]).toHaveBeenCalledTimes(
        1,
      );
    },
  );

  test('the alarm loads its sound by the name that the platform bundles', () => {
    const stopAlarm = services.alarm.startAlarm();
    stopAlarm();
    expect(NativeModules.RNSound.prepare.mock.lastCall[0]).toBe(
      Platform.select({ ios: '/bundle/alarm.wav', android: 'alarm' }),
    );
  });

  test('text recognition uses the engine of the platform', async () => {
    expect(
      await services.textRecognizer.recognizeText('file:///card.jpg'),
    ).toBe(Platform.select({ ios: 'Vision', android: 'ML Kit' }));
  });

  test('sync uses the cloud of the platform', () => {
    expect(services.cloudStore.provider).toBe(
      Platform.select({ ios: 'iCloud', android: 'googleDrive' }),
    );
  });
});
