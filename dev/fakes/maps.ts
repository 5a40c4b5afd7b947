import type { Maps } from '../../src/services/maps';

// SCAFFOLD
export interface FakeMaps extends Maps {}

export function createFakeMaps(): FakeMaps {
  return {};
}
