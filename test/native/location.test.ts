import Geolocation from '@react-native-community/geolocation';
import { createNativeLocation } from '../../src/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 35.6812, longitude: 139.7671, speed: 0 } }),
  ),
}));

test('disables the library’s own prompts and background updates', () => {
  createNativeLocation();
  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('returns only the latitude and longitude', async () => {
  await expect(createNativeLocation().getPosition()).resolves.toEqual({
    latitude: 35.6812,
    longitude: 139.7671,
  });
});

test('requests a coarse, recent position with a timeout', async () => {
  await createNativeLocation().getPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: false,
    timeout: 10_000,
    maximumAge: 900_000,
  });
});

test.each([
  ['a denied permission', 1],
  ['an unavailable position', 2],
  ['a timeout', 3],
])('returns undefined for %s', async (_case, code) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code }),
  );
  await expect(createNativeLocation().getPosition()).resolves.toBeUndefined();
});
