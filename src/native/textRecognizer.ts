import type { TextRecognizer } from '../services/textRecognizer';
import NativeTextRecognition from './specs/NativeTextRecognition';

/** The iOS adapter, over Vision. Android resolves `textRecognizer.android.ts` instead. */
export function createNativeTextRecognizer(): TextRecognizer {
  return {
    recognizeText: imageUri => NativeTextRecognition!.recognizeText(imageUri),
  };
}
