import { chunk } from 'es-toolkit';
import { parseCloudFile, type CloudFile } from '../domain/sync/cloudFile';
import type { CloudEntry } from '../domain/sync/cloudFileName';
import { mergeVersions } from '../domain/sync/merge';
import type { SyncPlan } from '../domain/sync/plan';
import { isCoveredBy } from '../domain/sync/versions';
import type { AnySyncedCollection } from '../storage/collectionList';
import { importRecordFiles } from '../storage/recordFiles';
import { MAX_PARALLEL_CALLS, runInParallel, type SyncRun } from './syncRun';

/** Each batch is one storage transaction and one render. */
const RECORDS_PER_BATCH = 100;

type RecordDownload = {
  id: string;
  cloudFiles: CloudFile[];
  /** The entries that were read, or that a known version covers. */
  mergedEntries: CloudEntry[];
};

async function downloadRecord(
  run: SyncRun,
  { definition, versions }: AnySyncedCollection,
  id: string,
  entries: readonly CloudEntry[],
): Promise<RecordDownload> {
  const cloudFiles: CloudFile[] = [];
  const mergedEntries: CloudEntry[] = [];
  for (const entry of entries) {
    const knownVersions = [
      versions.getRecord(id),
      ...cloudFiles.map(({ record }) => record),
    ];
    if (knownVersions.some(version => version && isCoveredBy(entry, version))) {
      mergedEntries.push(entry);
      continue;
    }
    const json = await run.cloud.read(entry.name);
    const result =
      json === undefined
        ? 'unavailable'
        : parseCloudFile(definition, entry.name, json);
    if (typeof result === 'string') {
      run.skippedCounts[result] += 1;
    } else {
      cloudFiles.push(result);
      mergedEntries.push(entry);
    }
  }
  return { id, cloudFiles, mergedEntries };
}

function storeDownloads(
  run: SyncRun,
  collection: AnySyncedCollection,
  downloads: readonly RecordDownload[],
): Promise<void> {
  const { versions } = collection;
  const allCloudFiles = downloads.flatMap(({ cloudFiles }) => cloudFiles);
  const records = allCloudFiles.map(({ record }) => record);
  const texts = Object.assign({}, ...allCloudFiles.map(({ files }) => files));
  // The merge and its write are one synchronous step, so no edit can come between them.
  return importRecordFiles(run.files, [{ collection, records }], texts, () => {
    const nowMs = run.clock.getWallTimeMs();
    const changes = downloads.flatMap(({ id, cloudFiles }) =>
      mergeVersions(
        id,
        cloudFiles.map(({ record }) => record),
        versions.getRecord,
        nowMs,
      ),
    );
    if (changes.length > 0) {
      versions.putRecords(changes);
    }
  });
}

/** Merges other devices' versions into `collection`, and returns the entries that it merged. */
export async function downloadChanges(
  run: SyncRun,
  collection: AnySyncedCollection,
  plan: SyncPlan,
): Promise<CloudEntry[]> {
  // A record's files can take megabytes of memory until its batch is stored.
  const batchSize = collection.definition.getFilePaths
    ? MAX_PARALLEL_CALLS
    : RECORDS_PER_BATCH;
  const mergedEntries: CloudEntry[] = [];
  for (const batch of chunk([...plan.otherEntriesById], batchSize)) {
    const downloads: RecordDownload[] = [];
    try {
      await runInParallel(run, batch, async ([id, entries]) => {
        const download = await downloadRecord(run, collection, id, entries);
        downloads.push(download);
        if (download.cloudFiles.length > 0) {
          run.reportRecordDone(collection, id);
        }
      });
    } finally {
      await storeDownloads(run, collection, downloads);
    }
    mergedEntries.push(
      ...downloads.flatMap(download => download.mergedEntries),
    );
  }
  return mergedEntries;
}
