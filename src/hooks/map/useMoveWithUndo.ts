import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import {
  hasSameCoordinates,
  normalizeCoordinates,
} from '../../domain/map/coordinates';
import type { Coordinates } from '../../types/map';
import { truncateText } from '../../utils/text';
import { showUndoToast } from '../../utils/toast';

type MoveNote = (id: string, coordinates: Coordinates) => void;

/** Returns a function that moves a note and shows the Undo toast. Neither restores a deleted note. */
export function useMoveWithUndo(): MoveNote {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const collection = useStores().collections.mapNotes;
  return useCallback(
    (id, coordinates) => {
      const previous = collection.getRecord(id);
      const target = normalizeCoordinates(coordinates);
      // The second tap of a double tap would replace the toast with one that undoes nothing.
      if (!previous || hasSameCoordinates(previous, target)) {
        return;
      }
      const { lat, lon, title } = previous;
      collection.updateRecord(id, target);
      haptics.playHaptic('light');
      showUndoToast(t('map.moved', { title: truncateText(title) }), () => {
        if (collection.getRecord(id)) {
          collection.updateRecord(id, { lat, lon });
        }
      });
    },
    [collection, haptics, t],
  );
}
