import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Loadable } from '../storage/loader';
import { NewerFormatError } from '../storage/metadata';
import type { Unsubscribe } from '../utils/emitter';

/** Runs once the settings have loaded. It returns the cleanup of its listeners and timeouts. */
export type StartupTask = () => Unsubscribe | void;

type StartupStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

export interface StartupStore {
  state: StoreApi<{ status: StartupStatus }>;
  addStartupTask(task: StartupTask): void;
  /** Never rejects: a failure sets `status`, and the next call tries again. */
  startApp(): Promise<void>;
  stopApp(): void;
}

export function createStartupStore(settings: Loadable): StartupStore {
  const state = createStore<{ status: StartupStatus }>(() => ({
    status: 'loading',
  }));
  const pendingTasks: StartupTask[] = [];
  const cleanups: ReturnType<StartupTask>[] = [];

  async function startApp(): Promise<void> {
    try {
      await settings.ensureLoaded();
    } catch (error) {
      state.setState({
        status:
          error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
      });
      return;
    }
    cleanups.push(...pendingTasks.splice(0).map(task => task()));
    state.setState({ status: 'ready' });
  }

  return {
    state,
    startApp,
    addStartupTask: task => pendingTasks.push(task),
    stopApp: () => cleanups.splice(0).forEach(cleanup => cleanup?.()),
  };
}
