import type { Subscribe, Unsubscribe } from '../utils/emitter';

/** `inactive` is iOS only: the app switcher, Control Center or a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe: Subscribe<LifecycleState>;
}

export function subscribeToForeground(
  lifecycle: Lifecycle,
  listener: () => void,
): Unsubscribe {
  return lifecycle.subscribe(state => {
    if (state === 'active') {
      listener();
    }
  });
}

/** Fires on both `inactive` and `background`. */
export function subscribeToDeactivation(
  lifecycle: Lifecycle,
  listener: () => void,
): Unsubscribe {
  return lifecycle.subscribe(state => {
    if (state !== 'active') {
      listener();
    }
  });
}
