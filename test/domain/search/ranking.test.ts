import { createRankedSearch } from '../../../src/domain/search/ranking';

function findIds(records, query) {
  return createRankedSearch(record => record)(records, query).map(
    record => record.id,
  );
}

test('a title match comes before a newer body match', () => {
  const records = [
    { id: 'body', title: 'Agenda', body: 'Budget', updatedAt: 2 },
    { id: 'title', title: 'Budget', body: '', updatedAt: 1 },
  ];
  expect(findIds(records, 'budget')).toEqual(['title', 'body']);
});

test.each(['updatedAt', 'at', 'openedAt'])(
  'title matches are ordered by the latest %s',
  fieldName => {
    const records = [
      { id: 'older', title: 'Budget', body: '', [fieldName]: 1 },
      { id: 'newer', title: 'Budget', body: '', [fieldName]: 2 },
    ];
    expect(findIds(records, 'budget')).toEqual(['newer', 'older']);
  },
);

test('the words of a query may be split between title and body', () => {
  expect(
    findIds([{ id: 'memo', title: 'Agenda', body: 'Budget' }], 'budget agenda'),
  ).toEqual(['memo']);
});
