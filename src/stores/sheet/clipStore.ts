import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clip } from '../../domain/sheet/editing/clipboard';

/** The cells last copied in any sheet. The system clipboard holds only their text. */
export type ClipStore = StoreApi<{ clip?: Clip }>;

export function createClipStore(): ClipStore {
  return createStore(() => ({}));
}
