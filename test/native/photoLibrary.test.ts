import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createNativePhotoLibrary } from '../../src/native/photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const photoLibrary = createNativePhotoLibrary();

test('saveImage saves a photo outside any album', async () => {
  await photoLibrary.saveImage('file:///code.png');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///code.png', {
    type: 'photo',
  });
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_UNABLE_TO_SAVE'])(
  'saveImage rejects on %s',
  async code => {
    CameraRoll.saveAsset.mockRejectedValueOnce({ code });
    await expect(photoLibrary.saveImage('file:///code.png')).rejects.toEqual({
      code,
    });
  },
);
