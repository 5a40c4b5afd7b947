import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { ImagePicker, ImagePickResult } from '../services/imagePicker';
import { createFilePath } from '../utils/filePath';
import { importFile } from './filePaths';

// A maximum size and a quality below 1 make the library convert HEIC to JPEG.
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2732,
  maxHeight: 2732,
  quality: 0.9,
} as const;

async function importImage({ uri }: Asset, directory: string): Promise<string> {
  if (!uri) {
    throw new Error('The image picker returned an asset with no uri');
  }
  const path = createFilePath(directory, uri);
  await importFile(uri, path);
  return path;
}

async function importResponse(
  response: ImagePickerResponse,
  directory: string,
): Promise<ImagePickResult> {
  const { didCancel, errorCode, errorMessage, assets } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'noCamera' };
  }
  if (!assets) {
    throw new Error(`The image picker failed: ${errorMessage}`);
  }
  return {
    status: 'picked',
    paths: await Promise.all(
      assets.map(asset => importImage(asset, directory)),
    ),
  };
}

export function createNativeImagePicker(): ImagePicker {
  return {
    pickImages: async ({ directory, maxCount }) =>
      importResponse(
        await launchImageLibrary({
          ...IMAGE_OPTIONS,
          selectionLimit: maxCount,
        }),
        directory,
      ),
    capturePhoto: async ({ directory }) =>
      importResponse(await launchCamera(IMAGE_OPTIONS), directory),
  };
}
