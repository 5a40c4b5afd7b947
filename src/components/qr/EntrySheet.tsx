import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { parseQrLink } from '../../domain/qr/link';
import { findContentProblem } from '../../domain/qr/symbol';
import { useQrImageExport } from '../../hooks/qr/useQrImageExport';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useModal } from '../../hooks/useModal';
import type { QrEntry } from '../../types/qr';
import { BottomSheet, Button, Card, Text, type MenuAction } from '../common';
import { ActionTile } from './ActionTile';
import { formatEntrySubtitle } from './entryDisplay';
import { QrImage } from './QrImage';
import { SaveImageButton } from './SaveImageButton';

type EntrySheetProps = {
  entry: QrEntry;
  /** The first one is the main button. */
  actions: readonly MenuAction[];
  /** Also draws the code, if its content fits in one. */
  hasImage: boolean;
  onClosed: () => void;
};

/** The whole code fits between the sheet's header and footer. */
const IMAGE_SIZES = { portrait: 240, landscape: 200 };

export function EntrySheet({
  entry,
  actions,
  hasImage,
  onClosed,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const isLandscape = useIsLandscape();
  const imageExport = useQrImageExport(entry.content);
  const link = parseQrLink(entry.content);
  const [primaryAction, ...otherActions] = actions.map(action => ({
    ...action,
    onPress: () => modal.closeModalThen(action.onPress),
  }));
  const image = hasImage && !findContentProblem(entry.content) && (
    <View>
      <QrImage
        content={entry.content}
        size={isLandscape ? IMAGE_SIZES.landscape : IMAGE_SIZES.portrait}
        svgRef={imageExport.setSvg}
      />
    </View>
  );
  return (
    <BottomSheet
      modal={modal}
      title={t(link ? 'qr.entry.link' : 'qr.entry.text')}
      footer={<Button {...primaryAction} />}
    >
      <View style={styles.columns}>
        <View style={styles.details}>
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
          {!isLandscape && image}
          {image && (
            <SaveImageButton imageExport={imageExport} variant="tinted" />
          )}
          <View style={styles.actions}>
            {otherActions.map(action => (
              <ActionTile key={action.label} {...action} />
            ))}
          </View>
        </View>
        {isLandscape && image}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.md },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { lineHeight: 23 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
