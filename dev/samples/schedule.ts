import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addScheduleSamples(_context: SampleContext): void {}
