import { range } from 'es-toolkit';
import { COLUMN_COUNT, ROW_COUNT } from '../../formula/grid';
import {
  createAggregate,
  EMPTY_AGGREGATE,
  mergeAggregates,
  type Aggregate,
  type Reducer,
} from '../values/aggregate';
import type { EvaluationContext } from './context';

type AggregateCache = Pick<EvaluationContext, 'aggregateRange'> & {
  invalidateColumn(columnIndex: number): void;
};

/** Aggregates the rows from `start` up to, but not including, `end`. */
type SegmentAggregator = (start: number, end: number) => Aggregate;

/**
 * Splits off the largest aligned block at the end, as a Fenwick tree does, so
 * that overlapping segments share their parts. The split does not depend on
 * what is cached, and so neither does the rounding of a sum.
 */
function getSplitIndex(start: number, end: number): number {
  let blockSize = 1;
  while (end % (blockSize * 2) === 0 && blockSize * 2 < end - start) {
    blockSize *= 2;
  }
  return end - blockSize;
}

/** Shares the partial aggregates of each column between all the ranges that cover it. */
export function createAggregateCache(
  getValue: EvaluationContext['getValue'],
): AggregateCache {
  const aggregatorsByColumn = range(COLUMN_COUNT).map(
    () => new Map<Reducer, SegmentAggregator>(),
  );

  function createAggregator(
    columnIndex: number,
    reduce: Reducer,
  ): SegmentAggregator {
    const segments = new Map<number, Aggregate>();
    return function aggregateSegment(start, end): Aggregate {
      if (end - start === 1) {
        return createAggregate(getValue(start, columnIndex));
      }
      const key = start * ROW_COUNT + end;
      let aggregate = segments.get(key);
      if (!aggregate) {
        const splitIndex = getSplitIndex(start, end);
        aggregate = mergeAggregates(
          aggregateSegment(start, splitIndex),
          aggregateSegment(splitIndex, end),
          reduce,
        );
        segments.set(key, aggregate);
      }
      return aggregate;
    };
  }

  function getAggregator(
    columnIndex: number,
    reduce: Reducer,
  ): SegmentAggregator {
    const aggregators = aggregatorsByColumn[columnIndex];
    let aggregator = aggregators.get(reduce);
    if (!aggregator) {
      aggregator = createAggregator(columnIndex, reduce);
      aggregators.set(reduce, aggregator);
    }
    return aggregator;
  }

  return {
    aggregateRange({ top, left, bottom, right }, reduce) {
      let total = EMPTY_AGGREGATE;
      for (let columnIndex = left; columnIndex <= right; columnIndex += 1) {
        const aggregateSegment = getAggregator(columnIndex, reduce);
        total = mergeAggregates(
          total,
          aggregateSegment(top, bottom + 1),
          reduce,
        );
      }
      return total;
    },
    invalidateColumn: columnIndex => aggregatorsByColumn[columnIndex].clear(),
  };
}
