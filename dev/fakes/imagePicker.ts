import type {
  ImagePicker,
  ImagePickResult,
} from '../../src/services/imagePicker';
import { createFilePath } from '../../src/utils/filePath';
import type { FileChooser } from './fileChooser';
import type { FakeFiles } from './files';

export interface FakeImagePicker extends ImagePicker {
  setFileChooser(chooser: FileChooser): void;
}

export function createFakeImagePicker(files: FakeFiles): FakeImagePicker {
  let chooseFiles: FileChooser = async () => [];

  async function pickImages(
    directory: string,
    maxCount: number,
  ): Promise<ImagePickResult> {
    const images = await chooseFiles({
      accept: 'image/*',
      isMultiple: maxCount > 1,
    });
    const paths = [];
    for (const { name, bytes } of images.slice(0, maxCount)) {
      const path = createFilePath(directory, name);
      await files.writeBytes(path, bytes);
      paths.push(path);
    }
    return paths.length > 0
      ? { status: 'picked', paths }
      : { status: 'cancelled' };
  }

  return {
    setFileChooser(chooser) {
      chooseFiles = chooser;
    },
    pickImages: ({ directory, maxCount }) => pickImages(directory, maxCount),
    capturePhoto: ({ directory }) => pickImages(directory, 1),
  };
}
