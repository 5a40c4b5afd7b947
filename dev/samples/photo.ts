import type { SampleContext } from './sampleContext';

// SCAFFOLD
export function addPhotoSamples(_context: SampleContext): void {}
