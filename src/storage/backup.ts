import { sumBy } from 'es-toolkit';
import {
  getPortableSettings,
  MAX_BACKUP_BYTES,
  serializeBackup,
  type Backup,
} from '../domain/backup/backupFile';
import { mergeBackupRecord } from '../domain/backup/restore';
import { isPurgeMarker } from '../domain/sync/versions';
import type { Services } from '../services';
import type { SyncedRecord } from '../types/record';
import type { Settings } from '../types/settings';
import { getSyncedCollections } from './collectionList';
import type { Collections } from './collections';
import type { Database } from './database';
import { importRecordFiles, readRecordFiles } from './recordFiles';
import type { StoredValue } from './storedValue';

/** The synced collections, the focus log and the settings must have loaded. */
type BackupContext = {
  services: Pick<Services, 'clock' | 'files'>;
  database: Database;
  collections: Collections;
  settings: StoredValue<Settings>;
};

/** What a backup would hold now, without the text of its files. */
export function createSnapshot({
  services,
  collections,
  settings,
}: BackupContext): Backup {
  return {
    createdAt: services.clock.getWallTimeMs(),
    settings: getPortableSettings(settings.getState()),
    focusLog: [...collections.focusLog.getRecords()],
    collections: Object.fromEntries(
      getSyncedCollections(collections).map(({ definition, versions }) => [
        definition.name,
        versions.getRecords().filter(version => !isPurgeMarker(version)),
      ]),
    ),
    files: {},
  };
}

type BackupExport = {
  text: string;
  /** The records that were omitted because a file of theirs is missing. */
  omittedCount: number;
};

/** Resolves to undefined when the file would exceed `MAX_BACKUP_BYTES`. */
export async function exportBackup(
  context: BackupContext,
): Promise<BackupExport | undefined> {
  const backup = createSnapshot(context);
  let filesLength = 0;
  let omittedCount = 0;
  for (const collection of getSyncedCollections(context.collections)) {
    const { name, getFilePaths } = collection.definition;
    if (!getFilePaths) {
      continue;
    }
    const completeRecords: SyncedRecord[] = [];
    for (const record of backup.collections[name]) {
      const texts = await readRecordFiles(
        context.services.files,
        collection,
        record,
      );
      if (!texts) {
        omittedCount += 1;
        continue;
      }
      completeRecords.push(record);
      Object.assign(backup.files, texts);
      filesLength += sumBy(Object.values(texts), text => text.length);
      if (filesLength > MAX_BACKUP_BYTES) {
        return undefined;
      }
    }
    backup.collections[name] = completeRecords;
  }
  const text = serializeBackup(backup);
  return text === undefined ? undefined : { text, omittedCount };
}

/** Merges `backup` into the stored data. No record changes unless every file was written. */
export async function importBackup(
  { services, database, collections, settings }: BackupContext,
  backup: Backup,
): Promise<void> {
  const imports = getSyncedCollections(collections).map(collection => ({
    collection,
    records: backup.collections[collection.definition.name] ?? [],
  }));
  await importRecordFiles(services.files, imports, backup.files, () => {
    const stamp = {
      deviceId: database.getDeviceId(),
      nowMs: services.clock.getWallTimeMs(),
    };
    for (const { collection, records } of imports) {
      collection.putEdits(
        records.flatMap(record =>
          mergeBackupRecord(
            collection.definition,
            record,
            collection.versions.getRecord,
            stamp,
          ),
        ),
      );
    }
    const { focusLog } = collections;
    focusLog.putRecords(
      backup.focusLog.filter(({ id }) => !focusLog.getRecord(id)),
    );
    settings.updateState(getPortableSettings(backup.settings));
  });
  await database.flushWrites();
}
