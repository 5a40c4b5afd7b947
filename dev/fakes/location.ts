import type { Location } from '../../src/services/location';
import type { Position } from '../../src/types/weather';
import { createSystemValue, type FakeMemory } from './memory';

export const TOKYO: Position = { latitude: 35.6812, longitude: 139.7671 };
export const PARIS: Position = { latitude: 48.8566, longitude: 2.3522 };

export interface FakeLocation extends Location {
  /** Undefined is a device that cannot find its position. The default is `TOKYO`. */
  setPosition(position: Position | undefined): void;
}

export function createFakeLocation(memory: FakeMemory): FakeLocation {
  const state = createSystemValue<{ position?: Position }>(memory, 'location', {
    position: TOKYO,
  });
  return {
    setPosition: position => state.setValue({ position }),
    getPosition: async () => state.getValue().position,
  };
}
