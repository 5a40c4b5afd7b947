import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { ChecklistState } from '../../domain/checklist';
import { useModal } from '../../hooks/useModal';
import { BottomSheet, Text } from '../common';
import { formatFraction } from './formatting';
import { ItemCheckbox } from './ItemCheckbox';

type DeskChecklistPanelProps = {
  states: readonly ChecklistState[];
  onClosed: () => void;
};

export function DeskChecklistPanel({
  states,
  onClosed,
}: DeskChecklistPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const modal = useModal(onClosed);
  const sections = states.map(
    ({ history: { checklist, items, today }, result }) => ({
      key: checklist.id,
      data: items.map(({ item }) => item),
      checklist,
      today,
      result,
    }),
  );
  return (
    <BottomSheet
      modal={modal}
      title={t('tools.checklist')}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled
        initialNumToRender={24}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section: { checklist, result } }) => (
          <View style={styles.header}>
            <Text
              role="heading"
              weight="semibold"
              numberOfLines={1}
              style={styles.title}
            >
              {checklist.title}
            </Text>
            <Text
              variant="label"
              isTabular
              color={result.status === 'complete' ? 'success' : 'textMuted'}
            >
              {`${t(`checklist.periods.${checklist.period}`)} · ${formatFraction(result)}`}
            </Text>
          </View>
        )}
        renderItem={({ item, section: { checklist, today } }) => (
          <ItemCheckbox checklist={checklist} item={item} today={today} />
        )}
        renderSectionFooter={() => <View style={styles.footer} />}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: 20 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  footer: { height: spacing.md },
}));
