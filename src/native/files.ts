import {
  exists,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Files } from '../services/files';
import { getAbsolutePath, preparePath } from './filePaths';

function hasFile(path: string): Promise<boolean> {
  return exists(getAbsolutePath(path));
}

export function createNativeFiles(): Files {
  return {
    hasFile,
    readText: path => readFile(getAbsolutePath(path), 'utf8'),
    readBytes: async path =>
      fromBase64(await readFile(getAbsolutePath(path), 'base64')),
    writeText: async (path, text) =>
      writeFile(await preparePath(path), text, 'utf8'),
    writeBase64: async (path, base64) =>
      writeFile(await preparePath(path), base64, 'base64'),
    async removeFile(path) {
      if (await hasFile(path)) {
        await unlink(getAbsolutePath(path));
      }
    },
    async listFiles(directory) {
      const names = (await hasFile(directory))
        ? await readdir(getAbsolutePath(directory))
        : [];
      return names.map(name => `${directory}/${name}`);
    },
    getFileUri: path => encodeURI(`file://${getAbsolutePath(path)}`),
  };
}
