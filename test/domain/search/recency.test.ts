import { createRecencySorter } from '../../../src/domain/search/recency';

const OLDER = { id: 'older', updatedAt: 10 };
const NEWER = { id: 'newer', updatedAt: 20 };

test.each([
  ['no change', [OLDER, NEWER], ['newer', 'older']],
  ['an edit', [{ id: 'older', updatedAt: 30 }, NEWER], ['older', 'newer']],
  ['a deletion', [OLDER], ['older']],
  [
    'sync adds an earlier record',
    [OLDER, NEWER, { id: 'synced', updatedAt: 15 }],
    ['newer', 'synced', 'older'],
  ],
])('records are newest first after %s', (_, records, expectedIds) => {
  const sortByRecency = createRecencySorter();
  sortByRecency([OLDER, NEWER]);
  expect(sortByRecency(records).map(record => record.id)).toEqual(expectedIds);
});
