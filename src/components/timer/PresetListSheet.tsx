import type { ReactElement } from 'react';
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

type PresetListSheetProps = {
  /** Runs after the sheet has closed. An undefined `preset` adds one. */
  onEdit: (preset?: Preset) => void;
  onClosed: () => void;
};

export function PresetListSheet({
  onEdit,
  onClosed,
}: PresetListSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { presets } = useTimerState();
  const { deletePreset, runWithinLimit } = useTimerActions();

  function openForm(preset?: Preset): void {
    modal.closeModalThen(() => onEdit(preset));
  }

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
              onPress={() => openForm(preset)}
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
          onPress={() => runWithinLimit('presets', openForm)}
        />
      }
    >
      {presets.length > 0 ? (
        <RowGroup variant="inset">{presets.map(renderPreset)}</RowGroup>
      ) : (
        <Text color="textMuted">{t('timer.presets.empty')}</Text>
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
