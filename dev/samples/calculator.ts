import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addCalculatorSamples(_context: SampleContext): void {}
