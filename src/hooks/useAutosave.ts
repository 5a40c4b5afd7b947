import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { subscribeToDeactivation } from '../services/lifecycle';

const SAVE_DELAY_MS = 400;

type Autosave = {
  /** Call on each change. Continuous typing does not postpone the save. */
  scheduleSave: () => void;
  /** Saves a pending change now. Leaving the screen or the app does so too. */
  flushSave: () => void;
};

export function useAutosave(saveChanges: () => void): Autosave {
  const { lifecycle } = useServices();
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const saveChangesRef = useRef(saveChanges);
  useLayoutEffect(() => {
    saveChangesRef.current = saveChanges;
  });

  const flushSave = useCallback(() => {
    if (timeoutRef.current !== undefined) {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = undefined;
      saveChangesRef.current();
    }
  }, []);

  const scheduleSave = useCallback(() => {
    timeoutRef.current ??= setTimeout(flushSave, SAVE_DELAY_MS);
  }, [flushSave]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = subscribeToDeactivation(lifecycle, flushSave);
      return () => {
        unsubscribe();
        flushSave();
      };
    }, [lifecycle, flushSave]),
  );

  return { scheduleSave, flushSave };
}
