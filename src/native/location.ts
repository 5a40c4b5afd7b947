import type { Location } from '../services/location';

// SCAFFOLD
export function createNativeLocation(): Location {
  return {};
}
