import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../context/StoresContext';
import { groupByPeriod, type ChecklistState } from '../../domain/checklist';
import { startLoading } from '../../storage/loader';
import { useFocusedSnapshot } from '../useFocusedSnapshot';
import { useRecords } from '../useRecords';
import { useResetClock } from './useResetClock';

/** The home screen renders before the completion logs are parsed. */
const LOAD_DELAY_MS = 50;

/** The state of every checklist in display order, or undefined until they have loaded. */
export function useAllChecklistStates(): ChecklistState[] | undefined {
  const { checklist: store, collections } = useStores();
  const checklists = useRecords(collections.checklists);
  const nowMs = useResetClock(checklists);

  useEffect(() => {
    const timeout = setTimeout(
      () => startLoading(store.sources),
      LOAD_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [store]);

  const getStates = useShallow<void, ChecklistState[] | undefined>(() =>
    store.sources.every(source => source.getLoadStatus() === 'ready')
      ? groupByPeriod(checklists)
          .flatMap(group => group.checklists)
          .map(checklist => store.getState(checklist, nowMs))
      : undefined,
  );
  return useFocusedSnapshot(store.subscribe, getStates);
}
