import {
  findSearchGroups,
  getSearchSources,
} from '../../../src/stores/search/searchSources';
import { loadStores } from '../../support/stores';

/** Stores a checklist and its item, with only the fields that search reads. */
async function loadCollections() {
  const { collections } = (await loadStores()).stores;
  collections.checklists.createRecord({ title: 'Morning' }, 'list');
  collections.checklistItems.createRecord({
    checklistId: 'list',
    text: 'Budget',
  });
  return collections;
}

function findResults(collections, query) {
  return findSearchGroups(getSearchSources(collections), query).flatMap(
    group => group.results,
  );
}

test('a checklist item shows the title of its list', async () => {
  const [{ source, record }] = findResults(await loadCollections(), 'budget');
  expect(source.summarizeRecord(record)).toEqual({
    title: 'Budget',
    body: 'Morning',
  });
});

test('an item of a deleted checklist is hidden', async () => {
  const collections = await loadCollections();
  collections.checklists.deleteRecord('list');
  expect(findResults(collections, 'budget')).toEqual([]);
});

test('a number does not match across two cells of a sheet', async () => {
  const collections = await loadCollections();
  collections.sheets.createRecord({
    name: 'Stock',
    cells: { A1: '120', B1: '345' },
  });
  expect(findResults(collections, '2034')).toEqual([]);
});
