import type { CloudStore } from '../services/cloudStore';

// SCAFFOLD
export function createNativeCloudStore(): CloudStore {
  return {};
}
