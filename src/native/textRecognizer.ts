import type { TextRecognizer } from '../services/textRecognizer';

// SCAFFOLD
export function createNativeTextRecognizer(): TextRecognizer {
  return {};
}
