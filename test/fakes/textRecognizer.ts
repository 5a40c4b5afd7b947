import type { TextRecognizer } from '../../src/services/textRecognizer';

// SCAFFOLD
export interface FakeTextRecognizer extends TextRecognizer {}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  return {};
}
