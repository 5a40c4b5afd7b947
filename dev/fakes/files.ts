import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Files } from '../../src/services/files';
import {
  assertReadable,
  assertWritable,
  type StorageFault,
} from './keyValueStorage';
import type { FakeMemory } from './memory';

export interface FakeFiles extends Files {
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  setFault(fault: StorageFault): void;
}

export function createFakeFiles({ files }: FakeMemory): FakeFiles {
  let fault: StorageFault = 'none';

  async function readBytes(path: string): Promise<Uint8Array> {
    assertReadable(fault);
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertWritable(fault);
    files.set(path, bytes);
  }

  return {
    readBytes,
    writeBytes,
    setFault(nextFault) {
      fault = nextFault;
    },
    readText: async path => utf8toStringLoose(await readBytes(path)),
    writeText: (path, text) => writeBytes(path, utf8fromStringLoose(text)),
    writeBase64: (path, base64) => writeBytes(path, fromBase64(base64)),
    async removeFile(path) {
      files.delete(path);
    },
    hasFile: async path => files.has(path),
    listFiles: async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    getFileUri(path) {
      // A browser detects every image format from its content, except SVG.
      const mimeType = path.endsWith('.svg')
        ? 'image/svg+xml'
        : 'application/octet-stream';
      return `data:${mimeType};base64,${toBase64(files.get(path) ?? new Uint8Array())}`;
    },
  };
}
