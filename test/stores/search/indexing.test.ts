import { range } from 'es-toolkit';
import { createRankedSearch } from '../../../src/domain/search/ranking';
import { startIndexing } from '../../../src/stores/search/indexing';
import { installFakeTimers } from '../../support/time';

const RECORDS = range(500).map(index => ({ id: `record${index}` }));

beforeEach(() => {
  installFakeTimers();
});

test('startIndexing indexes 200 records at a time', () => {
  const indexRecord = jest.fn();
  startIndexing(RECORDS, indexRecord);
  jest.advanceTimersToNextTimer();
  expect(indexRecord).toHaveBeenCalledTimes(200);
});

test('startIndexing stops when it is cancelled', () => {
  const indexRecord = jest.fn();
  const cancelIndexing = startIndexing(RECORDS, indexRecord);
  cancelIndexing();
  jest.runAllTimers();
  expect(indexRecord).not.toHaveBeenCalled();
});

test('the first search after indexing reads no record', () => {
  const summarizeRecord = jest.fn(() => ({ title: 'Budget', body: '' }));
  const searchRecords = createRankedSearch(summarizeRecord);
  startIndexing(RECORDS, searchRecords.indexRecord);
  jest.runAllTimers();
  summarizeRecord.mockClear();
  searchRecords(RECORDS, 'budget');
  expect(summarizeRecord).not.toHaveBeenCalled();
});
