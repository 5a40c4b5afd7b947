/** `light` is for a key, a checked item and a drop; `success` is for a finished task. */
export type HapticKind = 'light' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
