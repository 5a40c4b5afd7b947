import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useMapNotes } from '../../hooks/map/useMapNotes';
import type { MapNote } from '../../types/map';
import { Banner, TopBar } from '../common';
import { MapAndList } from './MapAndList';
import { MapNoteFormSheet } from './MapNoteFormSheet';
import { MapNoteList } from './MapNoteList';
import { MapNoteSheet } from './MapNoteSheet';

type MapNotesContentProps = { initialNoteId: string | undefined };

export function MapNotesContent({
  initialNoteId,
}: MapNotesContentProps): ReactElement {
  const { t } = useTranslation();
  const { Surface } = useServices().maps;
  const controller = useMapNotes(initialNoteId);
  const { selectedNote, draft, selectNote, setDraft } = controller;

  function startMove(mapNote: MapNote): void {
    controller.showPoints([mapNote]);
    controller.setPlacement({ mapNoteId: mapNote.id });
  }

  return (
    <>
      {Surface ? (
        <MapAndList Surface={Surface} controller={controller} />
      ) : (
        <>
          <TopBar>
            <Banner
              icon="map"
              title={t('map.unavailableTitle')}
              message={t('map.unavailableMessage')}
            />
          </TopBar>
          <MapNoteList
            mapNotes={controller.mapNotes}
            onPressNote={selectNote}
            onShowActions={selectNote}
            onAdd={() => setDraft({})}
          />
        </>
      )}
      {selectedNote && (
        <MapNoteSheet
          mapNote={selectedNote}
          onEdit={() =>
            setDraft({ loadedVersion: selectedNote, coordinates: selectedNote })
          }
          onMove={Surface && (() => startMove(selectedNote))}
          onClosed={() => selectNote(undefined)}
        />
      )}
      {draft && (
        <MapNoteFormSheet
          draft={draft}
          onMove={coordinates => controller.showPoints([coordinates])}
          onClosed={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
