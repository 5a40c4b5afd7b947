import { compact, uniq } from 'es-toolkit';
import { serializeCloudFile } from '../domain/sync/cloudFile';
import {
  getCloudFileName,
  type CloudEntry,
} from '../domain/sync/cloudFileName';
import type { SyncPlan } from '../domain/sync/plan';
import {
  compareNewestFirst,
  getReplacedVersionId,
} from '../domain/sync/versions';
import type { AnySyncedCollection } from '../storage/collectionList';
import { readRecordFiles } from '../storage/recordFiles';
import type { SyncedRecord } from '../types/record';
import { runInParallel, type SyncRun } from './syncRun';

function isInCloud(
  run: SyncRun,
  { definition }: AnySyncedCollection,
  version: SyncedRecord,
): boolean {
  return run.cloudNames.has(getCloudFileName(definition.name, version));
}

async function uploadVersion(
  run: SyncRun,
  collection: AnySyncedCollection,
  record: SyncedRecord,
): Promise<void> {
  const files = await readRecordFiles(run.files, collection, record);
  if (files) {
    const name = getCloudFileName(collection.definition.name, record);
    await run.verifyAccount();
    await run.cloud.write(name, serializeCloudFile({ record, files }));
    run.cloudNames.add(name);
  } else if (collection.versions.getRecord(record.id) === record) {
    // Otherwise an edit during the run replaced the files, and the next run uploads it.
    run.skippedCounts.damaged += 1;
  }
  run.reportRecordDone(collection, record.id);
}

/** Uploads the plan's unlisted records, and the replaced versions that merging has created. */
export async function uploadChanges(
  run: SyncRun,
  collection: AnySyncedCollection,
  { unlistedIds, otherEntriesById }: SyncPlan,
): Promise<void> {
  const { versions } = collection;
  const replacedVersions = versions
    .getRecords()
    .filter(
      ({ replacedRecordId }) =>
        replacedRecordId && otherEntriesById.has(replacedRecordId),
    );
  const uploads = uniq([
    ...compact(unlistedIds.map(versions.getRecord)),
    ...replacedVersions,
  ]).filter(version => !isInCloud(run, collection, version));
  // A version that was uploaded and then lost locally could have its name reused.
  await run.database.flushWrites();
  await runInParallel(run, uploads, version =>
    uploadVersion(run, collection, version),
  );
}

function isSuperseded(
  run: SyncRun,
  collection: AnySyncedCollection,
  entry: CloudEntry,
): boolean {
  const successor = collection.versions.getRecord(entry.id);
  const replacedVersion = collection.versions.getRecord(
    getReplacedVersionId(entry),
  );
  return (
    successor !== undefined &&
    compareNewestFirst(successor, entry) < 0 &&
    compact([successor, replacedVersion]).every(version =>
      isInCloud(run, collection, version),
    )
  );
}

/** Removes each merged file whose successor and replaced version, if any, are in the cloud. */
export async function removeSupersededFiles(
  run: SyncRun,
  collection: AnySyncedCollection,
  mergedEntries: readonly CloudEntry[],
): Promise<void> {
  const entries = mergedEntries.filter(entry =>
    isSuperseded(run, collection, entry),
  );
  await run.database.flushWrites();
  await runInParallel(run, entries, ({ name }) => run.cloud.remove(name));
}
