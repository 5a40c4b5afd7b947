import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackupActionsCard } from '../../components/backup/BackupActionsCard';
import { BackupContents } from '../../components/backup/BackupContents';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import {
  ConfirmDialog,
  LoadGate,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backupFile';
import { useBackupActions } from '../../hooks/backup/useBackupActions';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { formatByteSize } from '../../utils/formatting';

function LoadedBackup(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useStores();
  const isLandscape = useIsLandscape();
  const { runningTask, chosenFile, ...actions } = useBackupActions();
  const columnStyle = isLandscape && styles.column;
  return (
    <>
      <ScrollContent contentContainerStyle={isLandscape && styles.columns}>
        <View style={columnStyle}>
          <BackupActionsCard
            runningTask={runningTask}
            onSave={actions.saveBackup}
            onOpen={actions.openBackup}
          />
        </View>
        <View style={columnStyle}>
          <SectionTitle title={t('backup.contents')} />
          <BackupContents summary={backup.summarizeStoredData()} />
          <Text variant="caption" color="textMuted" style={styles.footnote}>
            {t('backup.exclusions')}
          </Text>
        </View>
      </ScrollContent>
      {chosenFile?.status === 'opened' && (
        <RestoreSheet
          file={chosenFile}
          onConfirm={() => actions.restoreBackup(chosenFile.backup)}
          onClosed={actions.clearChosenFile}
        />
      )}
      {chosenFile?.status === 'refused' && (
        <ConfirmDialog
          title={t('backup.refusedTitle')}
          message={t(`backup.problems.${chosenFile.problem}`, {
            name: chosenFile.name || t('common.untitled'),
            limit: formatByteSize(MAX_BACKUP_BYTES),
          })}
          confirmLabel={t('backup.chooseAnother')}
          cancelLabel={t('common.close')}
          onConfirm={actions.openBackup}
          onClosed={actions.clearChosenFile}
        />
      )}
    </>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useStores();
  return (
    <Screen title={t('backup.title')}>
      <LoadGate sources={backup.sources}>
        <LoadedBackup />
      </LoadGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  footnote: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    lineHeight: 19,
  },
});
