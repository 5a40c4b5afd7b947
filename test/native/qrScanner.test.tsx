import { act, render, renderHook } from '@testing-library/react-native';
import {
  Camera,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useQrOutput as useAndroidQrOutput } from '../../src/native/qr/useQrOutput.android';
import { createNativeQrScanner } from '../../src/native/qrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { CameraView, findCamera } = createNativeQrScanner();
const handlers = { onDetect: jest.fn(), onError: jest.fn() };
const setTorchMode = jest.fn(async () => {});

function getLastArgument(mockFunction) {
  return mockFunction.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Camera.mockImplementation(({ ref }) => {
    ref.current = { controller: { setTorchMode } };
    return null;
  });
});

test.each([
  [{ id: 'back', hasTorch: true }, { hasTorch: true }],
  [undefined, undefined],
])('findCamera maps the device %j to %j', async (device, expected) => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => device,
  });
  expect(await findCamera()).toEqual(expected);
});

test('a session error reaches onError', () => {
  render(<CameraView {...handlers} isActive />);
  getLastArgument(Camera).onError(new Error('Camera is in use'));
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});

test('isTorchOn turns the torch on', () => {
  const { rerender } = render(<CameraView {...handlers} isActive />);
  rerender(<CameraView {...handlers} isActive isTorchOn />);
  expect(setTorchMode).toHaveBeenLastCalledWith('on');
});

test('a rejected torch change does not reach onError', async () => {
  setTorchMode.mockRejectedValueOnce(new Error('Camera is not active'));
  render(<CameraView {...handlers} isActive={false} />);
  await act(async () => {});
  expect(handlers.onError).not.toHaveBeenCalled();
});

test('iOS reports only the codes that have text', () => {
  render(<CameraView {...handlers} isActive />);
  getLastArgument(useObjectOutput).onObjectsScanned([
    { value: undefined },
    { value: 'hello' },
  ]);
  expect(handlers.onDetect).toHaveBeenCalledWith(['hello']);
});

test('Android reports only the codes that have text', () => {
  renderHook(() => useAndroidQrOutput(handlers));
  getLastArgument(useBarcodeScannerOutput).onBarcodeScanned([
    { rawValue: undefined },
    { rawValue: 'hello' },
  ]);
  expect(handlers.onDetect).toHaveBeenCalledWith(['hello']);
});

test('an Android detector error reaches onError', () => {
  renderHook(() => useAndroidQrOutput(handlers));
  getLastArgument(useBarcodeScannerOutput).onError(
    new Error('Detector failed'),
  );
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});
