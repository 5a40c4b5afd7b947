import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDuration } from '../../domain/timer/format';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Preset } from '../../types/timer';
import { truncateText } from '../../utils/text';
import { Chip } from '../common';

type PresetChipsProps = { onSelect: (preset: Preset) => void };

const MAX_CHIP_LABEL_LENGTH = 16;

function formatPreset({ label, durationMs }: Preset): string {
  const duration = formatDuration(durationMs);
  return label
    ? `${truncateText(label, MAX_CHIP_LABEL_LENGTH)} · ${duration}`
    : duration;
}

export function PresetChips({ onSelect }: PresetChipsProps): ReactElement {
  const { presets } = useTimerState();
  // In portrait the chips scroll through the screen's margins.
  const inset = useIsLandscape() ? 0 : spacing.lg;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.list, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      {presets.map(preset => (
        <Chip
          key={preset.id}
          label={formatPreset(preset)}
          onPress={() => onSelect(preset)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, alignSelf: 'stretch' },
  content: { gap: spacing.sm },
});
