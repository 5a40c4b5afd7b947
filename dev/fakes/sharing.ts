import type { Sharing } from '../../src/services/sharing';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
