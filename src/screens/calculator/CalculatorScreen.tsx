import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculatorDisplay } from '../../components/calculator/CalculatorDisplay';
import { CalculatorKeypad } from '../../components/calculator/CalculatorKeypad';
import { HistorySheet } from '../../components/calculator/HistorySheet';
import { RecentEntries } from '../../components/calculator/RecentEntries';
import { LoadGate, Screen } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useCalculator } from '../../hooks/calculator/useCalculator';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTextActions } from '../../hooks/useTextActions';
import type { ScreenProps } from '../../types/navigation';

export function CalculatorScreen({
  route,
}: ScreenProps<'Calculator'>): ReactElement {
  const { t } = useTranslation();
  const { calcEntries } = useStores().collections;
  return (
    <LoadGate sources={[calcEntries]} screenTitle={t('tools.calculator')}>
      <Calculator initialEntryId={route.params?.entryId} />
    </LoadGate>
  );
}

type CalculatorProps = { initialEntryId: string | undefined };

function Calculator({ initialEntryId }: CalculatorProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const contentStyle = useContentStyle();
  const isLandscape = useIsLandscape();
  const {
    content,
    entries,
    earlierEntries,
    pressKey,
    recallEntry,
    clearHistory,
  } = useCalculator(initialEntryId);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { clipboardText = '' } = content;
  return (
    <Screen
      title={t('tools.calculator')}
      actions={[
        {
          icon: 'copy-outline',
          label: t('common.copy'),
          isDisabled: clipboardText === '',
          onPress: () => copyText(clipboardText),
        },
        {
          icon: 'time-outline',
          label: t('calculator.history'),
          onPress: () => setIsHistoryOpen(true),
        },
      ]}
    >
      <View
        style={[
          contentStyle,
          styles.panes,
          isLandscape && styles.landscapePanes,
        ]}
      >
        <View style={styles.displayPane}>
          <RecentEntries entries={earlierEntries} onRecall={recallEntry} />
          <CalculatorDisplay content={content} />
        </View>
        <View
          style={isLandscape ? styles.landscapeKeypadPane : styles.keypadPane}
        >
          <CalculatorKeypad onPressKey={pressKey} />
        </View>
      </View>
      {isHistoryOpen && (
        <HistorySheet
          entries={entries}
          onRecall={recallEntry}
          onClear={clearHistory}
          onClosed={() => setIsHistoryOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexBasis: 0, gap: spacing.md },
  landscapePanes: { flexDirection: 'row', gap: spacing.xl },
  displayPane: { flex: 1 },
  keypadPane: { flex: 1.45 },
  landscapeKeypadPane: { flex: 1 },
});
