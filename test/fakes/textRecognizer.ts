import { delay } from 'es-toolkit';
import { BUSINESS_CARD } from '../../dev/samples/ocr';
import type { TextRecognizer } from '../../src/services/textRecognizer';

export interface FakeTextRecognizer extends TextRecognizer {
  /** Sets the result for every image. Undefined makes recognition fail. */
  setText(text: string | undefined): void;
  setLatency(latencyMs: number): void;
}

export const RECOGNITION_LATENCY_MS = 600;

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let text: string | undefined = BUSINESS_CARD.text;
  let latencyMs = RECOGNITION_LATENCY_MS;
  return {
    setText(nextText) {
      text = nextText;
    },
    setLatency(nextLatencyMs) {
      latencyMs = nextLatencyMs;
    },
    async recognizeText() {
      await delay(latencyMs);
      if (text === undefined) {
        throw new Error('Text recognition failed');
      }
      return text;
    },
  };
}
