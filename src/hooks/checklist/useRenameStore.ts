import { useEffect, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import {
  createRenameStore,
  type RenameStore,
} from '../../stores/checklist/renameStore';
import { useDraft } from '../useDraft';

/** The field saves when the screen unmounts, and opens again with its text after a kill. */
export function useRenameStore(checklistId: string): RenameStore {
  const { renameItem } = useStores().checklist;
  const [restoredDraft, storeDraft] = useDraft(
    `checklist/${checklistId}/rename`,
  );
  const [store] = useState(() => createRenameStore(renameItem, restoredDraft));
  useEffect(() => store.state.subscribe(storeDraft), [store, storeDraft]);
  useEffect(() => () => store.saveText(), [store]);
  return store;
}
