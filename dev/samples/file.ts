import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addFileSamples(_context: SampleContext): void {}
