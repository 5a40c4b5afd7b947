import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import {
  getDisplayContent,
  type DisplayContent,
} from '../../domain/calculator/display';
import {
  findExceededLimit,
  MAX_DIGIT_COUNT,
} from '../../domain/calculator/editing';
import {
  applyKey,
  recallResult,
  type CalculatorKey,
  type CalculatorState,
} from '../../domain/calculator/state';
import { inputTokenSchema } from '../../domain/calculator/tokens';
import { addHistoryEntry, sortNewestFirst } from '../../storage/history';
import type { CalcEntry } from '../../types/calculator';
import { showErrorToast, showUndoToast } from '../../utils/toast';
import { useDraft } from '../useDraft';
import { useRecords } from '../useRecords';

const MAX_ENTRY_COUNT = 200;

const draftTokensSchema = inputTokenSchema.array().catch([]);

type Calculator = {
  content: DisplayContent;
  /** Newest first. */
  entries: CalcEntry[];
  /** `entries` without the one that the display shows. */
  earlierEntries: CalcEntry[];
  pressKey: (key: CalculatorKey) => void;
  recallEntry: (entry: CalcEntry) => void;
  clearHistory: () => void;
};

/** The history must have loaded. The display starts on the entry with `initialEntryId`. */
export function useCalculator(initialEntryId = ''): Calculator {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { calcEntries } = useStores().collections;
  const [restoredDraft, storeDraft] = useDraft('calculator');
  // A store keeps pressKey stable, so that a key press does not render the keypad.
  const [store] = useState(() =>
    createStore<CalculatorState>(() => {
      const entry = calcEntries.getRecord(initialEntryId);
      return entry
        ? { tokens: [], outcome: entry }
        : { tokens: draftTokensSchema.parse(restoredDraft.tokens) };
    }),
  );
  const state = useStore(store);
  const records = useRecords(calcEntries);
  const entries = useMemo(() => sortNewestFirst(records), [records]);

  const commitState = useCallback(
    ({ tokens, outcome }: CalculatorState) => {
      const previousState = store.getState();
      // Equals can close parentheses past the limit, and backspace must then still work.
      const isInsertion =
        !outcome && tokens.length >= previousState.tokens.length;
      const exceededLimit = isInsertion && findExceededLimit(tokens);
      if (exceededLimit) {
        showErrorToast(
          t(`calculator.${exceededLimit}`, { digitCount: MAX_DIGIT_COUNT }),
        );
        return;
      }
      const hasResult = outcome && 'result' in outcome;
      store.setState({
        tokens,
        outcome:
          hasResult && outcome !== previousState.outcome
            ? addHistoryEntry(calcEntries, outcome, {
                nowMs: clock.getWallTimeMs(),
                maxCount: MAX_ENTRY_COUNT,
              })
            : outcome,
      });
      storeDraft(hasResult ? {} : { tokens });
    },
    [calcEntries, clock, store, storeDraft, t],
  );

  function clearHistory(): void {
    calcEntries.removeRecords(entries.map(({ id }) => id));
    showUndoToast(t('calculator.historyCleared'), () =>
      calcEntries.putRecords(
        entries.slice(0, MAX_ENTRY_COUNT - calcEntries.getRecords().length),
      ),
    );
  }

  return {
    content: getDisplayContent(state),
    entries,
    earlierEntries: entries.filter(entry => entry !== state.outcome),
    pressKey: useCallback(
      key => commitState(applyKey(store.getState(), key)),
      [commitState, store],
    ),
    recallEntry: ({ result }) =>
      commitState(recallResult(store.getState(), result)),
    clearHistory,
  };
}
