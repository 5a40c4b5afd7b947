import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreContext } from './context';

/** Holds a `fudebako://` URL from the system or a notification until the navigator opens it. */
export interface LinkStore {
  state: StoreApi<{ pendingUrl?: string }>;
  openLink(url: string): void;
  clearPendingUrl(): void;
}

export function createLinkStore({
  services,
  addStartupTask,
}: StoreContext): LinkStore {
  const state = createStore<{ pendingUrl?: string }>(() => ({}));

  function openLink(url: string): void {
    state.setState({ pendingUrl: url });
  }

  addStartupTask(() => services.linking.subscribe(openLink));
  return {
    state,
    openLink,
    clearPendingUrl: () => state.setState({ pendingUrl: undefined }),
  };
}
