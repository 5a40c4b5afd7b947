import type { HapticKind, Haptics } from '../../src/services/haptics';

export interface FakeHaptics extends Haptics {
  playedHaptics: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedHaptics: HapticKind[] = [];
  return { playedHaptics, playHaptic: kind => playedHaptics.push(kind) };
}
