import { createEmitter, type Subscribe } from '../utils/emitter';

export type LoadStatus = 'idle' | 'loading' | 'ready' | 'failed';

export interface Loadable {
  /** Loads once. After a failure, the next call tries again. */
  ensureLoaded(): Promise<void>;
  getLoadStatus(): LoadStatus;
  subscribeToLoadStatus: Subscribe;
}

export function createLoader(loadData: () => Promise<void>): Loadable {
  const emitter = createEmitter();
  let status: LoadStatus = 'idle';
  let attempt: Promise<void> | undefined;

  function setStatus(nextStatus: LoadStatus): void {
    status = nextStatus;
    emitter.emit();
  }

  function ensureLoaded(): Promise<void> {
    if (!attempt) {
      attempt = loadData().then(
        () => setStatus('ready'),
        (error: unknown) => {
          attempt = undefined;
          setStatus('failed');
          throw error;
        },
      );
      setStatus('loading');
    }
    return attempt;
  }

  return {
    ensureLoaded,
    getLoadStatus: () => status,
    subscribeToLoadStatus: emitter.subscribe,
  };
}

/** Loads without waiting. The caller observes a failure through `getLoadStatus`. */
export function startLoading(sources: readonly Loadable[]): void {
  void Promise.allSettled(sources.map(source => source.ensureLoaded()));
}
