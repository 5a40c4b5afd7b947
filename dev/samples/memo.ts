import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addMemoSamples(_context: SampleContext): void {}
