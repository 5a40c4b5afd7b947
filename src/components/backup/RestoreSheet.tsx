import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useModal } from '../../hooks/useModal';
import type { OpenedBackup } from '../../stores/backup/backupStore';
import { formatDate } from '../../utils/formatting';
import { Banner, BottomSheet, Button, Text } from '../common';
import { BackupContents } from './BackupContents';

type RestoreSheetProps = {
  file: OpenedBackup;
  onConfirm: () => void;
  onClosed: () => void;
};

export function RestoreSheet({
  file: { backup, summary },
  onConfirm,
  onClosed,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  return (
    <BottomSheet
      modal={modal}
      title={t('backup.previewTitle')}
      footer={
        <Button
          label={t('backup.restore')}
          onPress={() => modal.closeModalThen(onConfirm)}
        />
      }
    >
      <View style={styles.texts}>
        <Text weight="semibold">
          {t('backup.savedOn', {
            dateTime: formatDate(backup.createdAt, 'dateTime'),
          })}
        </Text>
        <Text variant="label" color="textMuted" style={styles.hint}>
          {t('backup.mergeHint')}
        </Text>
      </View>
      {summary.unknownCount > 0 && (
        <Banner
          icon="warning"
          message={t('backup.unknownRecords', { count: summary.unknownCount })}
        />
      )}
      <BackupContents summary={summary} variant="inset" hidesEmptyRows />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  hint: { lineHeight: 20 },
});
