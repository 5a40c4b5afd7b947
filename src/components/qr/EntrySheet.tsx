import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { parseQrLink } from '../../domain/qr/link';
import { findContentProblem } from '../../domain/qr/symbol';
import { useModal } from '../../hooks/useModal';
import type { QrEntry } from '../../types/qr';
import { BottomSheet, Button, Card, Text, type MenuAction } from '../common';
import { ActionTile } from './ActionTile';
import { formatEntrySubtitle } from './entryDisplay';
import { EntryImage } from './EntryImage';

type EntrySheetProps = {
  entry: QrEntry;
  /** The first one is the main button. */
  actions: readonly MenuAction[];
  /** Also draws the code, if its content fits in one. */
  hasImage: boolean;
  onClosed: () => void;
};

export function EntrySheet({
  entry,
  actions,
  hasImage,
  onClosed,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const link = parseQrLink(entry.content);
  const [primaryAction, ...otherActions] = actions.map(action => ({
    ...action,
    onPress: () => modal.closeModalThen(action.onPress),
  }));
  return (
    <BottomSheet
      modal={modal}
      title={t(link ? 'qr.entry.link' : 'qr.entry.text')}
      footer={<Button {...primaryAction} />}
    >
      <Card variant="inset" style={styles.content}>
        {link && (
          <Text variant="heading" weight="bold">
            {link.hostName}
          </Text>
        )}
        <Text selectable style={styles.text}>
          {entry.content}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatEntrySubtitle(entry)}
        </Text>
      </Card>
      {hasImage && !findContentProblem(entry.content) && (
        <EntryImage content={entry.content} />
      )}
      <View style={styles.actions}>
        {otherActions.map(action => (
          <ActionTile key={action.label} {...action} />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg },
  text: { lineHeight: 23 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
