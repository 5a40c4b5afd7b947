import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getActivePhotos } from '../../../src/domain/photo/playlist';
import {
  applyChange,
  pressButton,
  pressInModal,
  pressSystemBack,
  restartApp,
  runAccessibilityAction,
} from '../../support/app';
import { renderPhotoList, setPickedImages } from '../../support/photo';

function getPhotoIds({ stores }) {
  return getActivePhotos(stores.collections.photos.getRecords()).map(
    photo => photo.id,
  );
}

async function renderEditList() {
  const app = await renderPhotoList();
  await pressButton('Reorder or remove photos');
  return app;
}

describe('adding photos', () => {
  test('keeps the picked photos after a restart', async () => {
    const app = await renderPhotoList([]);
    setPickedImages(app, ['x', 'y']);
    await pressButton('Add photos');
    await restartApp(app, { link: '/photo' });
    expect(screen.getByText('2 photos')).toBeOnTheScreen();
  });

  test('stays empty when the picker is cancelled', async () => {
    await renderPhotoList([]);
    await pressButton('Add photos');
    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test.each([
    ['ENOSPC', /storage is full/],
    ['Unsupported file type', /could not be added/],
  ])('explains the picker error %s', async (errorMessage, expectedText) => {
    const { services } = await renderPhotoList([]);
    jest
      .spyOn(services.imagePicker, 'pickImages')
      .mockRejectedValue(new Error(errorMessage));
    await pressButton('Add photos');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('links to Settings when access is denied', async () => {
    const { services } = await renderPhotoList([]);
    jest
      .spyOn(services.imagePicker, 'pickImages')
      .mockResolvedValue({ status: 'denied' });
    await pressButton('Add photos');
    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  });

  test('states the limit at 500 photos', async () => {
    await renderPhotoList(range(500).map(String));
    await pressButton('Add photos');
    expect(screen.getByText(/holds 500 photos/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('moves a photo with its drag handle', async () => {
    const app = await renderEditList();
    await runAccessibilityAction(
      screen.getByLabelText('Reorder Photo 1'),
      'moveDown',
    );
    expect(getPhotoIds(app)).toEqual(['b', 'a', 'c']);
  });

  test('moves a photo to the start from its action sheet', async () => {
    const app = await renderPhotoList();
    await applyChange(() =>
      fireEvent(screen.getByLabelText('Photo 3'), 'longPress'),
    );
    await pressInModal('Move to the start');
    expect(getPhotoIds(app)).toEqual(['c', 'a', 'b']);
  });

  test('returns to the gallery on Android’s back', async () => {
    await renderEditList();
    await pressSystemBack();
    expect(screen.getByText('3 photos')).toBeOnTheScreen();
  });

  test('removes one photo', async () => {
    const app = await renderEditList();
    await pressButton('Remove photo 2');
    expect(getPhotoIds(app)).toEqual(['a', 'c']);
  });

  test('shows the empty state after Remove all', async () => {
    await renderEditList();
    await pressButton('Remove all');
    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('restores only the last removal on Undo', async () => {
    const app = await renderEditList();
    await pressButton('Remove photo 2');
    await pressButton('Remove all');
    await pressButton('Undo');
    expect(getPhotoIds(app)).toEqual(['a', 'c']);
  });
});
