import {
  exists,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Files } from '../services/files';
import { getAbsolutePath, preparePath } from './filePaths';

function hasFile(path: string): Promise<boolean> {
  return exists(getAbsolutePath(path));
}

async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(getAbsolutePath(path), 'base64'));
}

async function writeBase64(path: string, base64: string): Promise<void> {
  await writeFile(await preparePath(path), base64, 'base64');
}

export function createNativeFiles(): Files {
  return {
    hasFile,
    readBytes,
    writeBase64,
    // The library's 'utf8' option converts with the `buffer` polyfill, which is far slower on Hermes.
    readText: async path => utf8toStringLoose(await readBytes(path)),
    writeText: (path, text) =>
      writeBase64(path, toBase64(utf8fromStringLoose(text))),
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
