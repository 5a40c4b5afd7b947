import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { accents, spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import type { BackupTask } from '../../hooks/backup/useBackupActions';
import { formatDate } from '../../utils/formatting';
import { Button, Card, IconBadge, Text } from '../common';

type BackupActionsCardProps = {
  runningTask: BackupTask | undefined;
  onSave: () => void;
  onOpen: () => void;
};

export function BackupActionsCard({
  runningTask,
  onSave,
  onOpen,
}: BackupActionsCardProps): ReactElement {
  const { t } = useTranslation();
  const { lastSavedAt } = useStore(useStores().backup.history);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon="archive" accent={accents.teal} size={52} />
        <View style={styles.texts}>
          <Text variant="heading" weight="bold">
            {t('backup.heading')}
          </Text>
          <Text variant="label" color="textMuted">
            {t('backup.description')}
          </Text>
        </View>
      </View>
      <Button
        icon="download-outline"
        label={t('backup.save')}
        isBusy={runningTask === 'save'}
        onPress={onSave}
      />
      <Button
        variant="tinted"
        icon="folder-open-outline"
        label={t('backup.open')}
        isBusy={runningTask === 'open' || runningTask === 'restore'}
        onPress={onOpen}
      />
      <Text variant="caption" color="textMuted" align="center">
        {lastSavedAt === undefined
          ? t('backup.neverSaved')
          : t('backup.lastSaved', {
              dateTime: formatDate(lastSavedAt, 'dateTime'),
            })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: 6,
  },
  texts: { flex: 1, gap: 2 },
});
