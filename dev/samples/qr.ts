import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addQrSamples(_context: SampleContext): void {}
