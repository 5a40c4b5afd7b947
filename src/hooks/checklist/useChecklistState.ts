import { useStores } from '../../context/StoresContext';
import type { ChecklistState } from '../../domain/checklist';
import type { Checklist } from '../../types/checklist';
import { useFocusedSnapshot } from '../useFocusedSnapshot';

/** Renders again only when this checklist's items or completions change. */
export function useChecklistState(
  checklist: Checklist,
  nowMs: number,
): ChecklistState {
  const { subscribe, getState } = useStores().checklist;
  return useFocusedSnapshot(subscribe, () => getState(checklist, nowMs));
}
