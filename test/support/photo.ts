import { renderApp } from './app';

/** Stores one photo for each id, in that order, with its copy at `photos/<id>.jpg`. */
export async function seedPhotos({ services, stores }, ids) {
  for (const [order, id] of ids.entries()) {
    const path = `photos/${id}.jpg`;
    await services.files.writeText(path, id);
    stores.collections.photos.putRecords([{ id, path, order }]);
  }
}

export function renderPhotoList(ids = ['a', 'b', 'c']) {
  return renderApp({ link: '/photo', seedData: app => seedPhotos(app, ids) });
}

/** Makes the picker return one image for each of `contents`. Returns the chooser's mock. */
export function setPickedImages({ services }, contents) {
  const chooseFiles = jest.fn(async () =>
    contents.map(content => ({
      name: 'IMG.JPG',
      bytes: new TextEncoder().encode(content),
    })),
  );
  services.imagePicker.setFileChooser(chooseFiles);
  return chooseFiles;
}
