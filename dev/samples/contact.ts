import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addContactSamples(_context: SampleContext): void {}
