import type { CloudStore } from '../../src/services/cloudStore';
import type { FakeMemory } from './memory';

// SCAFFOLD
export interface FakeCloudStore extends CloudStore {}

export function createFakeCloudStore(_memory: FakeMemory): FakeCloudStore {
  return {};
}
