import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addTimerSamples(_context: SampleContext): void {}
