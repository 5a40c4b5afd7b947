import type { Clipboard } from '../../src/services/clipboard';

export function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}
