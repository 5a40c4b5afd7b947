import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS, type ToolId } from '../../constants/tools';
import { Chip } from '../common';

type ToolFilterProps = {
  toolIds: ToolId[];
  /** Undefined selects every tool. */
  selectedToolId: ToolId | undefined;
  onSelect: (toolId: ToolId | undefined) => void;
};

export function ToolFilter({
  toolIds,
  selectedToolId,
  onSelect,
}: ToolFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('search.allTools')}
        isSelected={selectedToolId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {toolIds.map(toolId => (
        <Chip
          key={toolId}
          icon={TOOLS[toolId].icon}
          label={t(`tools.${toolId}`)}
          isSelected={toolId === selectedToolId}
          onPress={() =>
            onSelect(toolId === selectedToolId ? undefined : toolId)
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the list's margins.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
