import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createNativePermissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setAndroidVersion(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['limited', 'granted'],
  ['unavailable', 'unavailable'],
])('a check result of %s maps to %s', async (libraryStatus, expectedStatus) => {
  check.mockResolvedValue(libraryStatus);
  expect(await createNativePermissions().getStatus('camera')).toBe(
    expectedStatus,
  );
});

test('a refused prompt is a denial', async () => {
  request.mockResolvedValue('denied');
  expect(await createNativePermissions().requestPermission('camera')).toBe(
    'denied',
  );
});

test('Android asks for coarse location only', async () => {
  setAndroidVersion(34);
  await createNativePermissions().requestPermission('location');
  expect(request).toHaveBeenLastCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

test.each([
  [28, 'denied'],
  [29, 'granted'],
])(
  'saving a photo on Android API %i with storage blocked is %s',
  async (apiLevel, expectedStatus) => {
    setAndroidVersion(apiLevel);
    check.mockResolvedValue('blocked');
    expect(await createNativePermissions().getStatus('photoSaving')).toBe(
      expectedStatus,
    );
  },
);
