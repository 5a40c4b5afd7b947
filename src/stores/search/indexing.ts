import { chunk } from 'es-toolkit';
import type { Unsubscribe } from '../../utils/emitter';

const BATCH_SIZE = 200;
const BATCH_INTERVAL_MS = 10;

/** Indexes `records` one batch per interval, so that input is handled in between. */
export function startIndexing<T>(
  records: readonly T[],
  indexRecord: (record: T) => void,
): Unsubscribe {
  const batches = chunk(records, BATCH_SIZE);
  const interval = setInterval(() => {
    batches.shift()?.forEach(record => indexRecord(record));
    if (batches.length === 0) {
      clearInterval(interval);
    }
  }, BATCH_INTERVAL_MS);
  return () => clearInterval(interval);
}
