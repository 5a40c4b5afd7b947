import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDuration, formatTimerName } from '../../domain/timer/format';
import { useTimerActions } from '../../hooks/timer/useTimerActions';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useModal } from '../../hooks/useModal';
import type { Preset } from '../../types/timer';
import {
  BottomSheet,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Text,
} from '../common';
import { PresetFormSheet } from './PresetFormSheet';

type PresetListSheetProps = { onClosed: () => void };

export function PresetListSheet({
  onClosed,
}: PresetListSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { presets } = useTimerState();
  const { deletePreset, runWithinLimit } = useTimerActions();
  const [openForm, setOpenForm] = useState<{ preset?: Preset }>();

  function renderPreset(preset: Preset): ReactElement {
    const name = formatTimerName(preset);
    return (
      <ListRow
        key={preset.id}
        title={formatDuration(preset.durationMs)}
        subtitle={preset.label}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="create-outline"
              label={t('timer.actionFor', { action: t('common.edit'), name })}
              onPress={() => setOpenForm({ preset })}
            />
            <IconButton
              icon="trash-outline"
              label={t('timer.actionFor', { action: t('common.delete'), name })}
              onPress={() => deletePreset(preset)}
            />
          </View>
        }
      />
    );
  }

  return (
    <BottomSheet
      modal={modal}
      title={t('timer.presets.title')}
      footer={
        <Button
          icon="add"
          label={t('timer.presets.add')}
          onPress={() => runWithinLimit('presets', () => setOpenForm({}))}
        />
      }
    >
      {presets.length > 0 ? (
        <RowGroup variant="inset">{presets.map(renderPreset)}</RowGroup>
      ) : (
        <Text color="textMuted">{t('timer.presets.empty')}</Text>
      )}
      {openForm && (
        <PresetFormSheet
          preset={openForm.preset}
          onClosed={() => setOpenForm(undefined)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
