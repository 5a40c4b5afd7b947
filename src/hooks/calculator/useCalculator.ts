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
  EMPTY_STATE,
  recallResult,
  type CalculatorKey,
  type CalculatorState,
} from '../../domain/calculator/state';
import { addHistoryEntry, sortNewestFirst } from '../../storage/history';
import type { CalcEntry } from '../../types/calculator';
import { showErrorToast } from '../../utils/toast';
import { useRecords } from '../useRecords';

const MAX_ENTRY_COUNT = 200;

type Calculator = {
  content: DisplayContent;
  /** Newest first. */
  entries: CalcEntry[];
  /** `entries` without the one that the display shows. */
  earlierEntries: CalcEntry[];
  pressKey: (key: CalculatorKey) => void;
  recallEntry: (entry: CalcEntry) => void;
};

/** The history must have loaded. The display starts on the entry with `initialEntryId`. */
export function useCalculator(initialEntryId = ''): Calculator {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { calcEntries } = useStores().collections;
  // A store keeps pressKey stable, so that a key press does not render the keypad.
  const [store] = useState(() =>
    createStore<CalculatorState>(() => ({
      ...EMPTY_STATE,
      outcome: calcEntries.getRecord(initialEntryId),
    })),
  );
  const state = useStore(store);
  const records = useRecords(calcEntries);
  const entries = useMemo(() => sortNewestFirst(records), [records]);

  const commitState = useCallback(
    ({ tokens, outcome }: CalculatorState) => {
      const exceededLimit = findExceededLimit(tokens);
      if (
        exceededLimit &&
        tokens.length >= store.getState().tokens.length &&
        !outcome
      ) {
        showErrorToast(
          t(`calculator.${exceededLimit}`, { digitCount: MAX_DIGIT_COUNT }),
        );
      } else if (
        outcome &&
        'result' in outcome &&
        outcome !== store.getState().outcome
      ) {
        const options = {
          nowMs: clock.getWallTimeMs(),
          maxCount: MAX_ENTRY_COUNT,
        };
        store.setState({
          tokens,
          outcome: addHistoryEntry(calcEntries, outcome, options),
        });
      } else {
        store.setState({ tokens, outcome });
      }
    },
    [calcEntries, clock, store, t],
  );

  return {
    content: getDisplayContent(state),
    entries,
    earlierEntries: entries.filter(entry => entry !== state.outcome),
    pressKey: useCallback(
      key => commitState(applyKey(store.getState(), key)),
      [commitState, store],
    ),
    recallEntry: ({ result }) => commitState(recallResult(state, result)),
  };
}
