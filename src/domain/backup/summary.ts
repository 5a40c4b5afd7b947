import { omit, sumBy, uniqBy } from 'es-toolkit';
import type { ToolId } from '../../constants/tools';
import type { CollectionDefinition, SyncedRecord } from '../../types/record';
import type { Backup } from './backupFile';

export type BackupSummary = {
  toolCounts: { toolId: ToolId; recordCount: number }[];
  focusLogCount: number;
  trashCount: number;
  /** The records of collections that this version of the app does not have. */
  unknownCount: number;
};

export function summarizeBackup(
  { collections, focusLog }: Backup,
  definitions: readonly CollectionDefinition<SyncedRecord>[],
): BackupSummary {
  function countRecords(collectionName: string, deleted: boolean): number {
    return (collections[collectionName] ?? []).filter(
      record => record.deleted === deleted,
    ).length;
  }

  const unknownCollections = omit(
    collections,
    definitions.map(({ name }) => name),
  );
  return {
    // A tool's first collection holds its top-level records: checklists, and not their items.
    toolCounts: uniqBy(definitions, ({ toolId }) => toolId).map(
      ({ toolId, name }) => ({
        toolId,
        recordCount: countRecords(name, false),
      }),
    ),
    focusLogCount: focusLog.length,
    trashCount: sumBy(
      definitions.filter(definition => definition.summarizeRecord),
      ({ name }) => countRecords(name, true),
    ),
    unknownCount: Object.values(unknownCollections).flat().length,
  };
}
