import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../context/StoresContext';
import {
  getCurrentPeriod,
  isDoneInPeriod,
  type EpochDay,
} from '../../domain/checklist';
import type { Checklist, ChecklistItem } from '../../types/checklist';
import { useFocusedSnapshot } from '../useFocusedSnapshot';

/** A checked row stays this long, so that it animates and a double tap cannot hit the next row. */
const HIDE_DELAY_MS = 300;

type VisibleItems = {
  items: readonly ChecklistItem[];
  visibleItems: ChecklistItem[];
};

/** Unless `hidesDoneItems` is set, a toggle does not render the caller. */
export function useVisibleItems(
  checklist: Checklist,
  today: EpochDay,
  renamingId: string | undefined,
): VisibleItems {
  const { subscribe, getItems, getLogs } = useStores().checklist;
  const items = useFocusedSnapshot(subscribe, () => getItems(checklist.id));
  const getIdsToHide = useShallow<void, string[]>(() => {
    if (!checklist.hidesDoneItems) {
      return [];
    }
    const period = getCurrentPeriod(checklist, today);
    return items
      .map(item => item.id)
      .filter(id => isDoneInPeriod(getLogs(id), period, today));
  });
  const idsToHide = useFocusedSnapshot(subscribe, getIdsToHide);
  const [hiddenIds, setHiddenIds] = useState(idsToHide);

  useEffect(() => {
    const timeout = setTimeout(() => setHiddenIds(idsToHide), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [idsToHide]);

  return useMemo(() => {
    const hiddenIdSet = new Set(hiddenIds);
    return {
      items,
      visibleItems: items.filter(
        ({ id }) => id === renamingId || !hiddenIdSet.has(id),
      ),
    };
  }, [hiddenIds, items, renamingId]);
}
