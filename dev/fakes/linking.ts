import type { Linking } from '../../src/services/linking';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeLinking extends Linking {
  openedUrls: string[];
  /** Schemes, such as `tel`, that no app handles. */
  unsupportedSchemes: Set<string>;
  setInitialUrl(url: string | undefined): void;
  receiveUrl(url: string): void;
}

export function createFakeLinking(): FakeLinking {
  const emitter = createEmitter<string>();
  const openedUrls: string[] = [];
  const unsupportedSchemes = new Set<string>();
  let initialUrl: string | undefined;
  return {
    openedUrls,
    unsupportedSchemes,
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,
    receiveUrl: emitter.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
    async openUrl(url) {
      const isSupported = !unsupportedSchemes.has(url.split(':')[0]);
      if (isSupported) {
        openedUrls.push(url);
      }
      return isSupported;
    },
  };
}
