import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import {
  getPeriodItems,
  getPeriodResult,
  isPeriodSkipped,
  type ChecklistHistory,
  type EpochDay,
} from '../../../domain/checklist';
import { useModal } from '../../../hooks/useModal';
import { BottomSheet, Button, RowGroup, SwitchRow } from '../../common';
import { formatPeriodDates } from '../formatting';
import { ItemCheckbox } from '../ItemCheckbox';

type PeriodSheetProps = {
  history: ChecklistHistory;
  day: EpochDay;
  onClosed: () => void;
};

/** Corrects or skips the period that contains `day`. */
export function PeriodSheet({
  history,
  day,
  onClosed,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useStores().checklist;
  const modal = useModal(onClosed);
  const { checklist, today } = history;
  const result = getPeriodResult(history, day);
  const items = getPeriodItems(history, result).map(({ item }) => item);
  return (
    <BottomSheet
      modal={modal}
      title={formatPeriodDates(result)}
      isScrollable={false}
      footer={
        <Button
          variant="tinted"
          icon="checkmark-done"
          label={t('checklist.history.checkAll')}
          isDisabled={result.status === 'complete'}
          onPress={() => store.setItemsDone(items, true, day)}
        />
      }
    >
      <FlatList
        data={items}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <RowGroup variant="inset">
            <SwitchRow
              title={t(`checklist.history.skip.${result.period}`)}
              subtitle={t('checklist.history.skipHint')}
              isOn={isPeriodSkipped(history, result)}
              onChange={isSkipped =>
                store.setPeriodSkipped(checklist.id, day, isSkipped)
              }
            />
          </RowGroup>
        }
        renderItem={({ item }) => (
          <ItemCheckbox
            checklist={checklist}
            item={item}
            today={today}
            day={day}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingVertical: 6 },
  header: { marginBottom: spacing.sm },
});
