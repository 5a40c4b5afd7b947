import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { formatResult } from '../../domain/calculator/numbers';
import { useModal } from '../../hooks/useModal';
import type { CalcEntry } from '../../types/calculator';
import { formatDate } from '../../utils/formatting';
import { BottomSheet, Button, Card, StateView, Text } from '../common';

type HistorySheetProps = {
  entries: readonly CalcEntry[];
  onRecall: (entry: CalcEntry) => void;
  onClear: () => void;
  onClosed: () => void;
};

export function HistorySheet({
  entries,
  onRecall,
  onClear,
  onClosed,
}: HistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);

  function renderEntry(entry: CalcEntry): ReactElement {
    return (
      <Card
        variant="inset"
        onPress={() => {
          onRecall(entry);
          modal.closeModal();
        }}
        style={styles.entry}
      >
        <Text
          variant="label"
          color="textMuted"
          align="right"
          isTabular
          numberOfLines={3}
        >
          {entry.expression}
        </Text>
        <View style={styles.resultRow}>
          <Text variant="caption" color="textMuted">
            {formatDate(entry.at, 'shortMonthDay')}
          </Text>
          <Text
            variant="title"
            weight="semibold"
            align="right"
            isTabular
            style={styles.result}
          >
            {formatResult(entry.result)}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <BottomSheet
      modal={modal}
      title={t('calculator.history')}
      isScrollable={false}
      footer={
        entries.length > 0 && (
          <Button
            variant="muted"
            icon="trash-outline"
            label={t('calculator.clearHistory')}
            onPress={() => modal.closeModalThen(onClear)}
          />
        )
      }
    >
      {entries.length === 0 ? (
        <StateView
          icon="time"
          accent={TOOLS.calculator.accent}
          title={t('calculator.emptyTitle')}
          message={t('calculator.emptyMessage')}
          action={{
            icon: 'add',
            label: t('calculator.newCalculation'),
            onPress: modal.closeModal,
          }}
        />
      ) : (
        <FlatList
          data={entries}
          renderItem={({ item }) => renderEntry(item)}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 460 },
  listContent: { gap: spacing.sm, paddingHorizontal: 20, paddingVertical: 6 },
  entry: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  resultRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  result: { flex: 1 },
});
