import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getTrashedAt } from '../../domain/trash/retention';
import { useModal } from '../../hooks/useModal';
import type { TrashEntry } from '../../storage/trash';
import { formatDate } from '../../utils/formatting';
import { BottomSheet, ButtonRow, Card, IconBadge, Text } from '../common';
import { describeEntry } from './describeEntry';

type TrashEntrySheetProps = {
  entry: TrashEntry;
  onRestore: () => void;
  onPurge: () => void;
  onClosed: () => void;
};

export function TrashEntrySheet({
  entry,
  onRestore,
  onPurge,
  onClosed,
}: TrashEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { icon, accent, kind, title, preview, isReplacedVersion } =
    describeEntry(entry);
  const dateTime = formatDate(getTrashedAt(entry.tombstone), 'dateTime');
  const footer = (
    <ButtonRow
      buttons={[
        {
          variant: 'muted',
          icon: 'trash-outline',
          label: t('trash.purge'),
          onPress: () => modal.closeModalThen(onPurge),
        },
        {
          icon: 'arrow-undo',
          label: t(isReplacedVersion ? 'trash.restoreAsCopy' : 'trash.restore'),
          onPress: () => modal.closeModalThen(onRestore),
        },
      ]}
    />
  );
  return (
    <BottomSheet modal={modal} title={title} footer={footer}>
      <View style={styles.origin}>
        <IconBadge icon={icon} accent={accent} />
        <View style={styles.originTexts}>
          <Text weight="medium">{kind}</Text>
          <Text variant="caption" color="textMuted">
            {t(isReplacedVersion ? 'trash.replacedOn' : 'trash.deletedOn', {
              dateTime,
            })}
          </Text>
        </View>
      </View>
      {isReplacedVersion && (
        <Text variant="label" color="textMuted">
          {t('trash.replacedHint')}
        </Text>
      )}
      {preview !== '' && (
        <Card variant="inset">
          <Text selectable style={styles.preview}>
            {preview}
          </Text>
        </Card>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  originTexts: { flex: 1, gap: 2 },
  preview: { padding: spacing.lg, lineHeight: 23 },
});
