import { delay } from 'es-toolkit';
import { BUSINESS_CARD_REPLY } from '../../dev/samples/ocr';
import type { AiAvailability, LocalAi } from '../../src/services/localAi';

export interface FakeLocalAi extends LocalAi {
  setAvailability(availability: AiAvailability): void;
  /** An error makes `extract` reject. Undefined restores the default reply. */
  setReply(reply: string | Error | undefined): void;
  setLatency(latencyMs: number): void;
}

export const EXTRACTION_LATENCY_MS = 1200;

/** A contact for the sample business card, and otherwise a memo titled with the first line. */
function createDefaultReply(text: string): string {
  const [title, ...bodyLines] = text.split('\n');
  return JSON.stringify(
    text.includes(BUSINESS_CARD_REPLY.name)
      ? BUSINESS_CARD_REPLY
      : { type: 'memo', title, body: bodyLines.join('\n') },
  );
}

export function createFakeLocalAi(): FakeLocalAi {
  let availability: AiAvailability = { available: true };
  let reply: string | Error | undefined;
  let latencyMs = EXTRACTION_LATENCY_MS;
  return {
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setReply(nextReply) {
      reply = nextReply;
    },
    setLatency(nextLatencyMs) {
      latencyMs = nextLatencyMs;
    },
    isAvailable: async () => availability,
    async extract(text) {
      await delay(latencyMs);
      if (reply instanceof Error) {
        throw reply;
      }
      return reply ?? createDefaultReply(text);
    },
  };
}
