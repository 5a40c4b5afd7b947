import type { Maps } from '../../../src/services/maps';
import { FakeMapSurface } from './FakeMapSurface';

export interface FakeMaps extends Maps {
  /** False is an Android build with no Google Maps key. It applies when the tool next opens. */
  setAvailable(isAvailable: boolean): void;
}

export function createFakeMaps(): FakeMaps {
  const maps: FakeMaps = {
    Surface: FakeMapSurface,
    setAvailable(isAvailable) {
      maps.Surface = isAvailable ? FakeMapSurface : undefined;
    },
  };
  return maps;
}
