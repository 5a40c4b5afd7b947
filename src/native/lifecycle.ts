import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle, LifecycleState } from '../services/lifecycle';

function getLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createNativeLifecycle(): Lifecycle {
  return {
    getState: () => getLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', status =>
        listener(getLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
