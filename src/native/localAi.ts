import type { LocalAi } from '../services/localAi';

// SCAFFOLD
export function createNativeLocalAi(): LocalAi {
  return {};
}
