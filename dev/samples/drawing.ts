import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addDrawingSamples(_context: SampleContext): void {}
