import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addMapSamples(_context: SampleContext): void {}
