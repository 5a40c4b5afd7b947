import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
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
  const progressItems = (
    <>
      <DeskTimerItem />
      <DeskChecklistItem />
    </>
  );
  return (
    <>
      {!isLandscape && (
        <>
          <View style={styles.row}>{progressItems}</View>
          <View style={styles.row}>
            <DeskNextEventItem />
          </View>
        </>
      )}
      <View style={styles.toolbar}>
        <KeepAwakeButton />
        <View style={[styles.row, styles.center]}>
          {isLandscape && progressItems}
          {isLandscape && <DeskNextEventItem />}
          <IconButton
            icon="apps"
            label={t('desk.openMenu')}
            onPress={onOpenMenu}
          />
        </View>
        <DimButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'center' },
  center: { flex: 1 },
});
