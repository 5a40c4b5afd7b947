import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import {
  getPeriodAt,
  isDoneInPeriod,
  type EpochDay,
} from '../../domain/checklist';
import type { Checklist, ChecklistItem } from '../../types/checklist';

export type ItemCompletionOptions = {
  checklist: Checklist;
  item: ChecklistItem;
  today: EpochDay;
  /** A day of the period to show and change. The default is the current period. */
  day?: EpochDay;
};

export function useItemCompletion({
  checklist,
  item,
  today,
  day,
}: ItemCompletionOptions): [isDone: boolean, toggleItem: () => void] {
  const { clock, haptics } = useServices();
  const store = useStores().checklist;
  const period = useMemo(
    () => getPeriodAt(checklist, day ?? today, today),
    [checklist, day, today],
  );
  const isDone = useSyncExternalStore(store.subscribe, () =>
    isDoneInPeriod(store.getLogs(item.id), period, today),
  );

  function toggleItem(): void {
    store.setItemDone(item, !isDone, day);
    const { result } = store.getState(checklist, clock.getWallTimeMs());
    const isFinished = day === undefined && result.status === 'complete';
    haptics.playHaptic(isFinished ? 'success' : 'light');
  }

  return [isDone, toggleItem];
}
