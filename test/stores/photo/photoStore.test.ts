import { range } from 'es-toolkit';
import { getActivePhotos } from '../../../src/domain/photo/playlist';
import { seedPhotos, setPickedImages } from '../../support/photo';
import { launchStores, loadStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';

async function openPhotos(memory) {
  const app = await launchStores(memory);
  await app.stores.collections.photos.ensureLoaded();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

async function launchWithPhotos(ids) {
  installFakeTimers();
  const earlierLaunch = await loadStores();
  await seedPhotos(earlierLaunch, ids);
  await earlierLaunch.stores.database.flushWrites();
  return openPhotos(earlierLaunch.memory);
}

function readPhotoContents({ services, stores }) {
  const photos = getActivePhotos(stores.collections.photos.getRecords());
  return Promise.all(photos.map(({ path }) => services.files.readText(path)));
}

describe('pickPhotos', () => {
  test('appends the photos in the picked order', async () => {
    const app = await launchWithPhotos(['a']);
    setPickedImages(app, ['z', 'y']);
    await app.stores.photo.pickPhotos();
    expect(await readPhotoContents(app)).toEqual(['a', 'z', 'y']);
  });

  test('opens the picker once for two concurrent calls', async () => {
    const app = await launchWithPhotos([]);
    const chooseFiles = setPickedImages(app, ['z']);
    await Promise.all([
      app.stores.photo.pickPhotos(),
      app.stores.photo.pickPhotos(),
    ]);
    expect(chooseFiles).toHaveBeenCalledTimes(1);
  });

  test('keeps 500 copies when the picker ignores maxCount', async () => {
    const { services, stores } = await launchWithPhotos(range(499).map(String));
    const { pickImages } = services.imagePicker;
    setPickedImages({ services }, ['x', 'y', 'z']);
    services.imagePicker.pickImages = options =>
      pickImages({ ...options, maxCount: 3 });
    expect(await stores.photo.pickPhotos()).toBe('limitReached');
    expect(await services.files.listFiles('photos')).toHaveLength(500);
  });

  test('does not count a removed photo towards the limit', async () => {
    const app = await launchWithPhotos(range(500).map(String));
    setPickedImages(app, ['z']);
    app.stores.photo.removePhotos(['0']);
    expect(await app.stores.photo.pickPhotos()).toBe('added');
  });
});

describe('removePhotos', () => {
  test('deletes the copy after a minute', async () => {
    const { services, stores } = await launchWithPhotos(['a', 'b']);
    stores.photo.removePhotos(['a']);
    await jest.advanceTimersByTimeAsync(61_000);
    expect(await services.files.listFiles('photos')).toEqual(['photos/b.jpg']);
  });

  test('deletes the copy on the next load when the app ended first', async () => {
    const { memory, stores } = await launchWithPhotos(['a', 'b']);
    stores.photo.removePhotos(['a']);
    await stores.database.flushWrites();
    stores.startup.stopApp();
    const { services } = await openPhotos(memory);
    expect(await services.files.listFiles('photos')).toEqual(['photos/b.jpg']);
  });

  test('keeps the copy and the index of a restored photo', async () => {
    const app = await launchWithPhotos(['a', 'b', 'c']);
    app.stores.photo.removePhotos(['b']);
    await jest.advanceTimersByTimeAsync(5000);
    app.stores.photo.restorePhotos(['b']);
    await jest.advanceTimersByTimeAsync(61_000);
    expect(await readPhotoContents(app)).toEqual(['a', 'b', 'c']);
  });
});
