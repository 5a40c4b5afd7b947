import type { Maps } from '../services/maps';

// SCAFFOLD
export function createNativeMaps(): Maps {
  return {};
}
