import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { normalizeCoordinates } from '../../domain/map/coordinates';
import type { MapNotesController } from '../../hooks/map/useMapNotes';
import { useMoveWithUndo } from '../../hooks/map/useMoveWithUndo';
import { useSetting } from '../../hooks/useSetting';
import type { MapSurfaceProps } from '../../services/maps';
import type { Coordinates } from '../../types/map';
import { AddButton, IconButton } from '../common';
import { EmptyMapHint } from './EmptyMapHint';
import { LocationButton } from './LocationButton';
import { PlacementOverlay } from './PlacementOverlay';

export type MapPaneProps = {
  Surface: ComponentType<MapSurfaceProps>;
  controller: MapNotesController;
  isCovered: boolean;
};

const DRAFT_MARKER = { id: 'draft', title: '' };

/** The map with the controls that float over it. */
export function MapPane({
  Surface,
  controller,
  isCovered,
}: MapPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const appearance = useSetting('appearance');
  const moveWithUndo = useMoveWithUndo();
  const { mapRef, mapNotes, draft, placement, setPlacement, showPoints } =
    controller;
  const draftMarker =
    draft?.coordinates && !draft.loadedVersion
      ? { ...DRAFT_MARKER, ...draft.coordinates }
      : undefined;
  const selectedMarker =
    draftMarker ?? draft?.loadedVersion ?? controller.selectedNote;

  function chooseCoordinates(coordinates: Coordinates): void {
    setPlacement(undefined);
    if (placement?.mapNoteId) {
      moveWithUndo(placement.mapNoteId, coordinates);
    } else {
      haptics.playHaptic('light');
      controller.setDraft({ coordinates: normalizeCoordinates(coordinates) });
    }
  }

  async function chooseCenter(): Promise<void> {
    const center = await mapRef.current?.getCenter();
    if (center) {
      chooseCoordinates(center);
    }
  }

  return (
    <View aria-hidden={isCovered} style={styles.pane}>
      <Surface
        ref={mapRef}
        initialRegion={controller.initialRegion}
        appearance={appearance}
        markers={draftMarker ? [...mapNotes, draftMarker] : mapNotes}
        selectedId={selectedMarker?.id}
        onLongPress={chooseCoordinates}
        onMarkerPress={controller.selectNote}
        onMarkerDragEnd={moveWithUndo}
      />
      {!isCovered && (
        <View style={styles.controls}>
          {mapNotes.length === 0 && !placement && <EmptyMapHint />}
          <View style={styles.buttons}>
            <LocationButton onLocate={point => showPoints([point])} />
            {mapNotes.length > 0 && (
              <IconButton
                icon="scan-outline"
                variant="surface"
                label={t('map.showAll')}
                onPress={() => showPoints(mapNotes)}
              />
            )}
          </View>
        </View>
      )}
      {!isCovered && !placement && (
        <AddButton label={t('map.newNote')} onPress={() => setPlacement({})} />
      )}
      {placement && (
        <PlacementOverlay
          confirmLabel={t(placement.mapNoteId ? 'map.moveHere' : 'map.addHere')}
          onConfirm={chooseCenter}
          onCancel={() => setPlacement(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm, marginLeft: 'auto' },
}));
