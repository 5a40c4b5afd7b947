import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { DeskChecklistItem } from '../checklist/DeskChecklistItem';
import { IconButton, KeepAwakeButton } from '../common';
import { DeskNextEventItem } from '../schedule/DeskNextEventItem';
import { DeskTimerItem } from '../timer/DeskTimerItem';
import { DimButton } from './DimButton';

type DeskToolbarProps = { onOpenMenu: () => void };

export function DeskToolbar({ onOpenMenu }: DeskToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  // One tree for both orientations, so that rotation keeps an item's panel open.
  return (
    <View style={styles.toolbar}>
      <View
        style={[
          styles.items,
          isLandscape ? styles.landscapeItems : styles.portraitItems,
        ]}
      >
        <View style={styles.progressItems}>
          <DeskTimerItem />
          <DeskChecklistItem />
        </View>
        <DeskNextEventItem />
        <View style={!isLandscape && styles.portraitMenuRow}>
          <IconButton
            icon="apps"
            label={t('desk.openMenu')}
            onPress={onOpenMenu}
          />
        </View>
      </View>
      <View style={styles.leftEdge}>
        <KeepAwakeButton />
      </View>
      <View style={styles.rightEdge}>
        <DimButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { width: '100%' },
  items: { flexDirection: 'row', justifyContent: 'center' },
  landscapeItems: { paddingHorizontal: MIN_TOUCH_SIZE + spacing.sm },
  portraitItems: { flexWrap: 'wrap' },
  progressItems: { flexShrink: 1, flexDirection: 'row', maxWidth: '100%' },
  portraitMenuRow: { width: '100%', alignItems: 'center' },
  leftEdge: { position: 'absolute', bottom: 0, left: 0 },
  rightEdge: { position: 'absolute', bottom: 0, right: 0 },
});
