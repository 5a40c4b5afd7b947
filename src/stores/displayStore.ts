import pLimit from 'p-limit';
import type { Unsubscribe } from '../utils/emitter';
import type { StoreContext } from './context';

const DIM_BRIGHTNESS = 0.1;

export interface DisplayStore {
  /** Keeps the screen on until every caller has run the returned function. */
  acquireKeepAwake(): Unsubscribe;
  setDimmed(isDimmed: boolean): void;
}

export function createDisplayStore({
  services: { display },
}: StoreContext): DisplayStore {
  // Serialized, so that a restore cannot finish before the dim that it follows.
  const runSerially = pLimit(1);
  let keepAwakeCount = 0;

  async function dimScreen(): Promise<void> {
    await display.overrideBrightness(
      Math.min(DIM_BRIGHTNESS, await display.getBrightness()),
    );
  }

  return {
    acquireKeepAwake() {
      keepAwakeCount += 1;
      display.setKeepAwake(true);
      return () => {
        keepAwakeCount -= 1;
        display.setKeepAwake(keepAwakeCount > 0);
      };
    },
    setDimmed(isDimmed) {
      // Android rejects once the activity is gone, and its brightness is gone with it.
      runSerially(isDimmed ? dimScreen : display.restoreBrightness).catch(
        () => {},
      );
    },
  };
}
