import { useCallback, useRef, useState, type RefObject } from 'react';
import { useStores } from '../../context/StoresContext';
import { fitRegion, fitRegionAboveSheet } from '../../domain/map/region';
import type { MapHandle } from '../../services/maps';
import type { Coordinates, MapNote, Region } from '../../types/map';
import { useRecord, useRecords } from '../useRecords';

/** The subject of the form. A new note has no `loadedVersion`, and no `coordinates` without a map. */
export type MapNoteDraft = {
  loadedVersion?: MapNote;
  coordinates?: Coordinates;
};

/** Choosing coordinates with the centre pin. `mapNoteId` is undefined for a new note. */
type Placement = { mapNoteId?: string };

export type MapNotesController = {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: Region;
  mapNotes: readonly MapNote[];
  selectedNote: MapNote | undefined;
  draft: MapNoteDraft | undefined;
  placement: Placement | undefined;
  selectNote: (id: string | undefined) => void;
  setDraft: (draft: MapNoteDraft | undefined) => void;
  setPlacement: (placement: Placement | undefined) => void;
  showPoints: (points: readonly Coordinates[]) => void;
};

/** The state that the map, the list and the bottom sheets share. The collection must have loaded. */
export function useMapNotes(
  initialNoteId: string | undefined,
): MapNotesController {
  const collection = useStores().collections.mapNotes;
  const mapNotes = useRecords(collection);
  const mapRef = useRef<MapHandle>(null);
  const [selectedId, selectNote] = useState(initialNoteId);
  const selectedNote = useRecord(collection, selectedId);
  const [draft, setDraft] = useState<MapNoteDraft>();
  const [placement, setPlacement] = useState<Placement>();
  const [initialRegion] = useState(() =>
    selectedNote ? fitRegionAboveSheet(selectedNote) : fitRegion(mapNotes),
  );

  // Deleting a note, here or on another device, ends its selection and its placement.
  if (selectedId && !selectedNote) {
    selectNote(undefined);
  }
  if (placement?.mapNoteId && !collection.getRecord(placement.mapNoteId)) {
    setPlacement(undefined);
  }

  const showPoints = useCallback(
    (points: readonly Coordinates[]) =>
      mapRef.current?.showRegion(fitRegion(points)),
    [],
  );

  return {
    mapRef,
    initialRegion,
    mapNotes,
    selectedNote,
    draft,
    placement,
    selectNote,
    setDraft,
    setPlacement,
    showPoints,
  };
}
