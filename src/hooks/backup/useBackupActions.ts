import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { MAX_BACKUP_BYTES, type Backup } from '../../domain/backup/backupFile';
import type {
  OpenedBackup,
  RefusedBackup,
} from '../../stores/backup/backupStore';
import { getWriteFailure } from '../../utils/errors';
import { formatByteSize } from '../../utils/formatting';
import { showErrorToast, showToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';

export type BackupTask = 'save' | 'open' | 'restore';

type BackupActions = {
  runningTask: BackupTask | undefined;
  /** The result of `openBackup`, until `clearChosenFile`. */
  chosenFile: OpenedBackup | RefusedBackup | undefined;
  clearChosenFile: () => void;
  saveBackup: () => void;
  openBackup: () => void;
  restoreBackup: (backup: Backup) => void;
};

/** Runs one backup task at a time, and reports its result. */
export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const backupStore = useStores().backup;
  const { runningTask, runTask } = useExclusiveTask<BackupTask>();
  const [chosenFile, setChosenFile] = useState<BackupActions['chosenFile']>();

  function showFailure(task: BackupTask, error: unknown): void {
    const failure = getWriteFailure(error);
    // A picker also fails for a location outside the phone, such as an offline cloud drive.
    const isDeviceFailure = task === 'restore' || failure === 'storageFull';
    const reason = isDeviceFailure
      ? t(`common.storage.${failure}`)
      : t('backup.tryAgain');
    showErrorToast(t(`backup.failures.${task}`, { reason }));
  }

  function runBackupTask(
    task: BackupTask,
    performTask: () => Promise<void>,
  ): Promise<void> {
    return runTask(task, () =>
      performTask().catch(error => showFailure(task, error)),
    );
  }

  async function saveBackup(): Promise<void> {
    const result = await backupStore.saveBackup();
    if (result.status === 'tooLarge') {
      showErrorToast(
        t('backup.tooLargeToSave', { limit: formatByteSize(MAX_BACKUP_BYTES) }),
      );
    } else if (result.status === 'saved' && result.omittedCount > 0) {
      showErrorToast(t('backup.savedWithout', { count: result.omittedCount }));
    } else if (result.status === 'saved') {
      showToast(t('backup.saved'));
    }
  }

  async function openBackup(): Promise<void> {
    const result = await backupStore.openBackup();
    setChosenFile(result.status === 'cancelled' ? undefined : result);
  }

  async function restoreBackup(backup: Backup): Promise<void> {
    await backupStore.restoreBackup(backup);
    showToast(t('backup.restored'));
  }

  return {
    runningTask,
    chosenFile,
    clearChosenFile: () => setChosenFile(undefined),
    saveBackup: () => runBackupTask('save', saveBackup),
    openBackup: () => runBackupTask('open', openBackup),
    restoreBackup: backup =>
      runBackupTask('restore', () => restoreBackup(backup)),
  };
}
