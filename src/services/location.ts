import type { Position } from '../types/weather';

export interface Location {
  /** A recent, coarse position, or undefined when the device has none. It never prompts. */
  getPosition(): Promise<Position | undefined>;
}
