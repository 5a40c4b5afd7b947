import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addChecklistSamples(_context: SampleContext): void {}
