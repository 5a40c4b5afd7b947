import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addWebSamples(_context: SampleContext): void {}
