import { z } from 'zod';
import {
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
  type BackupProblem,
} from '../../domain/backup/backupFile';
import {
  summarizeBackup,
  type BackupSummary,
} from '../../domain/backup/summary';
import { getLocalDate } from '../../domain/time/calendar';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import {
  createSnapshot,
  exportBackup,
  importBackup,
} from '../../storage/backup';
import { getSyncedCollections } from '../../storage/collectionList';
import type { Loadable } from '../../storage/loader';
import { createStoredValue, type StoredValue } from '../../storage/storedValue';
import { timestampSchema } from '../../types/record';
import type { StoreContext } from '../context';

const historySchema = z.object({ lastSavedAt: timestampSchema.optional() });

type SaveResult =
  | { status: 'saved'; omittedCount: number }
  | { status: 'cancelled' | 'tooLarge' };

export type OpenedBackup = {
  status: 'opened';
  backup: Backup;
  summary: BackupSummary;
};

export type RefusedBackup = {
  status: 'refused';
  name: string;
  problem: BackupProblem | 'tooLarge';
};

type OpenResult = OpenedBackup | RefusedBackup | { status: 'cancelled' };

/** Load `sources` before calling a method. The asynchronous ones reject when a write fails. */
export interface BackupStore {
  sources: readonly Loadable[];
  history: StoredValue<z.infer<typeof historySchema>>;
  summarizeStoredData(): BackupSummary;
  saveBackup(): Promise<SaveResult>;
  /** Asks for a file and validates it. Nothing changes until `restoreBackup`. */
  openBackup(): Promise<OpenResult>;
  restoreBackup(backup: Backup): Promise<void>;
}

export function createBackupStore(context: StoreContext): BackupStore {
  const { database, collections } = context;
  const { clock, documentPicker, files } = context.services;
  const syncedCollections = getSyncedCollections(collections);
  const definitions = syncedCollections.map(({ definition }) => definition);
  const history = createStoredValue(
    database,
    'backupHistory',
    historySchema,
    {},
  );

  async function saveBackup(): Promise<SaveResult> {
    const nowMs = clock.getWallTimeMs();
    const exported = await exportBackup(context);
    if (!exported) {
      return { status: 'tooLarge' };
    }
    const status = await documentPicker.saveDocument({
      name: `Fudebako-backup-${getLocalDate(nowMs)}.json`,
      mimeType: 'application/json',
      text: exported.text,
    });
    if (status === 'cancelled') {
      return { status };
    }
    history.updateState({ lastSavedAt: nowMs });
    return { status, omittedCount: exported.omittedCount };
  }

  async function openBackup(): Promise<OpenResult> {
    const pick = await documentPicker.pickDocument({
      directory: TEMPORARY_DIRECTORY,
      maxSizeBytes: MAX_BACKUP_BYTES,
    });
    if (pick.status === 'cancelled') {
      return pick;
    }
    if (pick.status === 'tooLarge') {
      return { status: 'refused', name: pick.name, problem: 'tooLarge' };
    }
    const { name, path } = pick.document;
    const text = await files
      .readText(path)
      .finally(() => files.removeFile(path));
    const result = parseBackup(text, definitions);
    return typeof result === 'string'
      ? { status: 'refused', name, problem: result }
      : {
          status: 'opened',
          backup: result,
          summary: summarizeBackup(result, definitions),
        };
  }

  return {
    sources: [...syncedCollections, collections.focusLog, history],
    history,
    saveBackup,
    openBackup,
    summarizeStoredData: () =>
      summarizeBackup(createSnapshot(context), definitions),
    restoreBackup: backup => importBackup(context, backup),
  };
}
