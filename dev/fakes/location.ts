import type { Location } from '../../src/services/location';
import type { FakeMemory } from './memory';

// SCAFFOLD
export interface FakeLocation extends Location {}

export function createFakeLocation(_memory: FakeMemory): FakeLocation {
  return {};
}
