import {
  findSearchGroups,
  getSearchSources,
} from '../../../src/stores/search/searchSources';
import { loadStores } from '../../support/stores';

const ITEM = { checklistId: 'list', text: 'Budget' };

/** Stores a checklist, and one record with only the fields that search reads. */
async function loadCollections(collectionName, content) {
  const { collections } = (await loadStores()).stores;
  collections.checklists.createRecord({ title: 'Morning' }, 'list');
  const collection = collections[collectionName];
  (collection.versions ?? collection).putRecords([
    { ...content, id: 'id', deleted: false },
  ]);
  return collections;
}

function findResults(collections, query) {
  return findSearchGroups(getSearchSources(collections), query).flatMap(
    group => group.results,
  );
}

test.each([
  ['memos', 'MemoEditor', { memoId: 'id' }, { title: 'Budget', body: '' }],
  [
    'contacts',
    'ContactDetail',
    { contactId: 'id' },
    { name: 'Budget', reading: '', phones: [], emails: [], note: '' },
  ],
  ['checklists', 'ChecklistDetail', { checklistId: 'id' }, { title: 'Budget' }],
  ['checklistItems', 'ChecklistDetail', { checklistId: 'list' }, ITEM],
  ['sheets', 'SheetEditor', { sheetId: 'id' }, { name: 'Budget', cells: {} }],
  ['drawings', 'DrawingEditor', { drawingId: 'id' }, { title: 'Budget' }],
  [
    'bookmarks',
    'Browser',
    { url: 'https://example.com/' },
    { title: 'Budget', url: 'https://example.com/' },
  ],
  ['mapNotes', 'MapNotes', { mapNoteId: 'id' }, { title: 'Budget', note: '' }],
  ['qrEntries', 'Qr', { entryId: 'id' }, { content: 'Budget' }],
  ['recentFiles', 'FileViewer', { fileId: 'id' }, { name: 'Budget.pdf' }],
])(
  'a result from %s opens %s',
  async (collectionName, name, params, content) => {
    const [{ source, record }] = findResults(
      await loadCollections(collectionName, content),
      'budget',
    );
    expect(source.getRoute(record)).toEqual({ name, params });
  },
);

test('a calculation opens in the calculator', async () => {
  const collections = await loadCollections('calcEntries', {
    expression: '40+2',
    result: '42',
  });
  const [{ source, record }] = findResults(collections, '42');
  expect(source.getRoute(record)).toEqual({
    name: 'Calculator',
    params: { entryId: 'id' },
  });
});

test('a checklist item shows the title of its list', async () => {
  const [{ source, record }] = findResults(
    await loadCollections('checklistItems', ITEM),
    'budget',
  );
  expect(source.summarizeRecord(record)).toEqual({
    title: 'Budget',
    body: 'Morning',
  });
});

test('an item of a deleted checklist is hidden', async () => {
  const collections = await loadCollections('checklistItems', ITEM);
  collections.checklists.deleteRecord('list');
  expect(findResults(collections, 'budget')).toEqual([]);
});
