import { PHOTO_DIRECTORY } from '../../src/stores/photo/photoStore';
import { drawLandscapes } from './photo/landscapes';
import type { SampleContext } from './sampleContext';

export async function addPhotoSamples({
  services,
  stores,
  scale,
}: SampleContext): Promise<void> {
  const images = drawLandscapes();
  for (let index = 0; index < images.length * scale; index += 1) {
    const id = `photo${index}`;
    const path = `${PHOTO_DIRECTORY}/${id}.svg`;
    await services.files.writeText(path, images[index % images.length]);
    stores.collections.photos.putRecords([{ id, path, order: index + 1 }]);
  }
}
