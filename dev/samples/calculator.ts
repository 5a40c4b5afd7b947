import { HOUR_MS } from '../../src/constants/time';
import {
  applyKey,
  EMPTY_STATE,
  type CalculatorKey,
} from '../../src/domain/calculator/state';
import type { Calculation } from '../../src/types/calculator';
import { createId } from '../../src/utils/id';
import type { SampleContext } from './sampleContext';

const KEY_SEQUENCES = [
  '48000÷12=',
  '0.1+0.2=',
  '3980−15%=',
  '1280×6+550=',
  '100÷3=',
];

export function addCalculatorSamples({
  stores,
  nowMs,
  scale,
}: SampleContext): void {
  const calculations = KEY_SEQUENCES.map(
    keys =>
      ([...keys] as CalculatorKey[]).reduce(applyKey, EMPTY_STATE)
        .outcome as Calculation,
  );
  stores.collections.calcEntries.putRecords(
    Array.from({ length: 20 * scale }, (_, index) => ({
      ...calculations[index % calculations.length],
      id: createId(),
      at: nowMs - (index + 1) * 7 * HOUR_MS,
    })),
  );
}
