import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addSheetSamples(_context: SampleContext): void {}
