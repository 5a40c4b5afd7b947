import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { FORMAT_VERSION } from '../../constants/format';
import {
  timestampSchema,
  type CollectionDefinition,
  type SyncedRecord,
} from '../../types/record';
import { settingsSchema, type Settings } from '../../types/settings';
import { focusLogEntrySchema } from '../../types/timer';
import { parseJson } from '../../utils/json';
import { getCloudFileName, parseCloudFileName } from '../sync/cloudFileName';
import { canImportFiles, fileTextsSchema } from '../sync/recordFiles';
import { getFilePaths, isPurgeMarker } from '../sync/versions';

export const MAX_BACKUP_BYTES = 200_000_000;

/** The most UTF-8 bytes that one UTF-16 code unit takes. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const FORMAT_NAME = 'fudebako-backup';

/** The format name is the first field, so a truncated file still has it within this length. */
const HEADER_LENGTH = 100;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int(),
});

/** The entitlement comes from the store alone, and the sync state belongs to the device. */
const portableSettingsSchema = settingsSchema
  .omit({
    premium: true,
    hasRefundNotice: true,
    syncEnabled: true,
    lastSyncAt: true,
  })
  .partial();

const backupSchema = z.object({
  createdAt: timestampSchema,
  settings: portableSettingsSchema,
  focusLog: z.array(focusLogEntrySchema),
  /** By collection name. `parseBackup` validates each record against its collection's schema. */
  collections: z.record(z.string(), z.custom<SyncedRecord[]>(Array.isArray)),
  files: fileTextsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem = 'foreign' | 'damaged' | 'newerFormat';

export function getPortableSettings(
  settings: Partial<Settings>,
): Backup['settings'] {
  return portableSettingsSchema.parse(settings);
}

/** Returns undefined when the file would be too large to restore. */
export function serializeBackup(backup: Backup): string | undefined {
  const json = JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    ...backup,
  });
  const isWithinLimit =
    json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES ||
    utf8fromStringLoose(json).length <= MAX_BACKUP_BYTES;
  return isWithinLimit ? json : undefined;
}

function isBackup(value: unknown): value is Backup {
  return backupSchema.safeParse(value).success;
}

function hasValidRecords(
  backup: Backup,
  definition: CollectionDefinition<SyncedRecord>,
): boolean {
  return (backup.collections[definition.name] ?? []).every(
    record =>
      definition.schema.safeParse(record).success &&
      !isPurgeMarker(record) &&
      parseCloudFileName(getCloudFileName(definition.name, record)) !==
        undefined &&
      canImportFiles(getFilePaths(definition, record), backup.files),
  );
}

/** Keeps unknown fields and collections. One invalid record makes the whole file damaged. */
export function parseBackup(
  text: string,
  definitions: readonly CollectionDefinition<SyncedRecord>[],
): Backup | BackupProblem {
  // trimStart also removes the byte order mark that some editors add.
  const value = parseJson(text.trimStart(), headerSchema);
  if (!value) {
    return text.slice(0, HEADER_LENGTH).includes(FORMAT_NAME)
      ? 'damaged'
      : 'foreign';
  }
  if (value.formatVersion > FORMAT_VERSION) {
    return 'newerFormat';
  }
  return isBackup(value) &&
    definitions.every(definition => hasValidRecords(value, definition))
    ? value
    : 'damaged';
}
