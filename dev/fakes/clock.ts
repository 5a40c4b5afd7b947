import { HOUR_MS } from '../../src/constants/time';
import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/utils/emitter';
import { createSystemValue, type FakeMemory } from './memory';

export interface FakeClock extends Clock {
  /** Lets time pass with no JavaScript running, as when the phone sleeps. */
  skipTime(durationMs: number): void;
  /** Sets the wall time as the user would. The monotonic time stays. */
  setWallTime(timeMs: number): void;
  rebootDevice(): void;
  /** Reports a change made elsewhere, such as the time zone of a test. */
  emitChange(): void;
}

/** Runs on `Date.now`, so that Jest's fake timers drive it too. */
export function createFakeClock(memory: FakeMemory): FakeClock {
  const emitter = createEmitter();
  const wallOffsetMs = createSystemValue(memory, 'wallOffsetMs', 0);
  const bootTimeMs = createSystemValue(
    memory,
    'bootTimeMs',
    Date.now() - HOUR_MS,
  );
  const bootCount = createSystemValue(memory, 'bootCount', 1);
  // Store the default, so that the next launch has the same boot time.
  bootTimeMs.setValue(bootTimeMs.getValue());
  return {
    getWallTimeMs: () => Date.now() + wallOffsetMs.getValue(),
    getMonotonicTimeMs: () => Date.now() - bootTimeMs.getValue(),
    getBootId: () => String(bootCount.getValue()),
    subscribe: emitter.subscribe,
    emitChange: emitter.emit,
    skipTime(durationMs) {
      wallOffsetMs.setValue(wallOffsetMs.getValue() + durationMs);
      bootTimeMs.setValue(bootTimeMs.getValue() - durationMs);
    },
    setWallTime(timeMs) {
      wallOffsetMs.setValue(timeMs - Date.now());
      emitter.emit();
    },
    rebootDevice() {
      bootTimeMs.setValue(Date.now());
      bootCount.setValue(bootCount.getValue() + 1);
    },
  };
}
