import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { FakeMemory } from './memory';

export type StorageFault = 'none' | 'readError' | 'writeError' | 'full';

export interface FakeKeyValueStorage extends KeyValueStorage {
  setFault(fault: StorageFault): void;
}

export function assertReadable(fault: StorageFault): void {
  if (fault === 'readError') {
    throw new Error('disk I/O error');
  }
}

export function assertWritable(fault: StorageFault): void {
  if (fault === 'writeError' || fault === 'full') {
    throw new Error(
      fault === 'full' ? 'database or disk is full' : 'disk I/O error',
    );
  }
}

export function createFakeKeyValueStorage({
  values,
}: FakeMemory): FakeKeyValueStorage {
  let fault: StorageFault = 'none';
  return {
    setFault(nextFault) {
      fault = nextFault;
    },
    async getAllKeys() {
      assertReadable(fault);
      return [...values.keys()];
    },
    async getMany(keys) {
      assertReadable(fault);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      assertWritable(fault);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      assertWritable(fault);
      keys.forEach(key => values.delete(key));
    },
  };
}
