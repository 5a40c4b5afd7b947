import { memoize } from 'es-toolkit';
import { TOOL_IDS, TOOLS, type ToolId } from '../../constants/tools';
import { createRankedSearch } from '../../domain/search/ranking';
import type { ReadableCollection } from '../../storage/collection';
import type { Collections } from '../../storage/collections';
import type { RouteParams } from '../../types/navigation';
import type { BaseRecord, RecordSummary } from '../../types/record';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

type ResultRules<T> = {
  getRoute(record: T): Route;
  isHidden?(record: T, collections: Collections): boolean;
  /** Shown in place of the summary's body. It is not searched. */
  getSubtitle?(record: T, collections: Collections): string | undefined;
};

type RecordOf<Name extends keyof Collections> = ReturnType<
  Collections[Name]['getRecords']
>[number];

/** A collection whose definition has `summarizeRecord`. */
type SearchSource = {
  collection: ReadableCollection<BaseRecord>;
  indexRecord(record: BaseRecord): void;
  findRecords(query: string): BaseRecord[];
  summarizeRecord(record: BaseRecord): RecordSummary;
  getRoute(record: BaseRecord): Route;
};

export type SearchResult = { source: SearchSource; record: BaseRecord };

export type SearchGroup = { toolId: ToolId; results: SearchResult[] };

/** A result from a collection with no entry opens the first screen of its tool. */
const RESULT_RULES: {
  [Name in keyof Collections]?: ResultRules<RecordOf<Name>>;
} = {
  memos: {
    getRoute: ({ id }) => ({ name: 'MemoEditor', params: { memoId: id } }),
  },
  contacts: {
    getRoute: ({ id }) => ({
      name: 'ContactDetail',
      params: { contactId: id },
    }),
  },
  checklists: {
    getRoute: ({ id }) => ({
      name: 'ChecklistDetail',
      params: { checklistId: id },
    }),
  },
  checklistItems: {
    getRoute: ({ checklistId }) => ({
      name: 'ChecklistDetail',
      params: { checklistId },
    }),
    // Deleting a checklist does not write its items.
    isHidden: ({ checklistId }, { checklists }) =>
      !checklists.getRecord(checklistId),
    getSubtitle: ({ checklistId }, { checklists }) =>
      checklists.getRecord(checklistId)?.title,
  },
  sheets: {
    getRoute: ({ id }) => ({ name: 'SheetEditor', params: { sheetId: id } }),
  },
  calcEntries: {
    getRoute: ({ id }) => ({ name: 'Calculator', params: { entryId: id } }),
  },
  drawings: {
    getRoute: ({ id }) => ({
      name: 'DrawingEditor',
      params: { drawingId: id },
    }),
  },
  bookmarks: { getRoute: ({ url }) => ({ name: 'Browser', params: { url } }) },
  mapNotes: {
    getRoute: ({ id }) => ({ name: 'MapNotes', params: { mapNoteId: id } }),
  },
  qrEntries: {
    getRoute: ({ id }) => ({ name: 'Qr', params: { entryId: id } }),
  },
  recentFiles: {
    getRoute: ({ id }) => ({ name: 'FileViewer', params: { fileId: id } }),
  },
};

function createSearchSource(
  collections: Collections,
  name: keyof Collections,
): SearchSource | undefined {
  const collection: ReadableCollection<BaseRecord> = collections[name];
  const { summarizeRecord, toolId } = collection.definition;
  if (!summarizeRecord) {
    return undefined;
  }
  const { getRoute, isHidden, getSubtitle }: ResultRules<BaseRecord> =
    RESULT_RULES[name] ?? {
      getRoute: () => ({ name: TOOLS[toolId].routeName }),
    };
  const searchRecords = createRankedSearch(summarizeRecord);
  return {
    collection,
    getRoute,
    indexRecord: searchRecords.indexRecord,
    summarizeRecord(record) {
      const { title, body } = summarizeRecord(record);
      return { title, body: getSubtitle?.(record, collections) ?? body };
    },
    findRecords: query =>
      searchRecords(collection.getRecords(), query).filter(
        record => !isHidden?.(record, collections),
      ),
  };
}

/** Memoized, so that the normalized text is kept when the Search screen closes. */
export const getSearchSources = memoize(
  (collections: Collections): SearchSource[] =>
    (Object.keys(collections) as (keyof Collections)[]).flatMap(
      name => createSearchSource(collections, name) ?? [],
    ),
);

/** The tools that have a match, in the default menu order. */
export function findSearchGroups(
  sources: SearchSource[],
  query: string,
): SearchGroup[] {
  return TOOL_IDS.map(toolId => ({
    toolId,
    results: sources
      .filter(source => source.collection.definition.toolId === toolId)
      .flatMap(source =>
        source.findRecords(query).map(record => ({ source, record })),
      ),
  })).filter(group => group.results.length > 0);
}
