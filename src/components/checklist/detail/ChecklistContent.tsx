import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_CONTENT_WIDTH, spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import type { EpochDay } from '../../../domain/checklist';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useFocusedSnapshot } from '../../../hooks/useFocusedSnapshot';
import {
  getRenameError,
  type RenameStore,
} from '../../../stores/checklist/renameStore';
import type { Checklist } from '../../../types/checklist';
import { DiscardGuard, StateView } from '../../common';
import { ACCENT } from '../accent';
import { AddItemBar } from './AddItemBar';
import { ChecklistSummary } from './ChecklistSummary';
import { ItemList } from './ItemList';

type ChecklistContentProps = {
  checklist: Checklist;
  today: EpochDay;
  isEditMode: boolean;
  renameStore: RenameStore;
};

/** The summary scrolls with the items in portrait, and has its own pane in landscape. */
export function ChecklistContent(props: ChecklistContentProps): ReactElement {
  const { checklist, renameStore } = props;
  const { t } = useTranslation();
  const { subscribe, getItems } = useStores().checklist;
  const isLandscape = useIsLandscape();
  const hasItems = useFocusedSnapshot(
    subscribe,
    () => getItems(checklist.id).length > 0,
  );
  const isRenameTooLong = useStore(
    renameStore.state,
    state => getRenameError(state) === 'tooLong',
  );
  const [additionCount, setAdditionCount] = useState(0);
  const summary = <ChecklistSummary checklist={checklist} />;
  return (
    <>
      {hasItems ? (
        <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
          {isLandscape && (
            <View style={styles.summaryPane}>
              <ScrollView contentContainerStyle={styles.summaryContent}>
                {summary}
              </ScrollView>
            </View>
          )}
          <ItemList
            {...props}
            header={isLandscape ? undefined : summary}
            additionCount={additionCount}
          />
        </View>
      ) : (
        <StateView
          icon="list"
          accent={ACCENT}
          title={t('checklist.detail.emptyTitle')}
          message={t('checklist.detail.emptyMessage')}
        />
      )}
      <DiscardGuard hasUnsavedInput={isRenameTooLong} />
      <AddItemBar
        checklistId={checklist.id}

        onAdded={() => setAdditionCount(count => count + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  landscapePanes: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  summaryPane: { width: '48%' },
  summaryContent: { paddingTop: spacing.xs, paddingLeft: spacing.lg },
});
