import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../context/StoresContext';
import { createStylesHook } from '../../context/ThemeContext';
import { fitRegionAboveSheet } from '../../domain/map/region';
import { SegmentedControl, TopBar } from '../common';
import { MapNoteList } from './MapNoteList';
import { MapPane, type MapPaneProps } from './MapPane';

type MapAndListProps = Omit<MapPaneProps, 'isCovered'>;

const VIEWS = ['map', 'list'] as const;
const MIN_SPLIT_WIDTH = 720;
const SIDEBAR_WIDTH = 330;

/** Shows the list beside the map in a wide window, and over it in a narrow one. */
export function MapAndList({
  Surface,
  controller,
}: MapAndListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const collection = useStores().collections.mapNotes;
  const { mapRef, mapNotes, placement, selectNote, setPlacement } = controller;
  const isWide = useWindowDimensions().width >= MIN_SPLIT_WIDTH;
  const [chosenView, setChosenView] = useState<(typeof VIEWS)[number]>('map');
  const view = placement ? 'map' : chosenView;
  const isListVisible = isWide ? mapNotes.length > 0 : view === 'list';

  const showNoteOnMap = useCallback(
    (id: string) => {
      const mapNote = collection.getRecord(id);
      if (mapNote) {
        Keyboard.dismiss();
        mapRef.current?.showRegion(fitRegionAboveSheet(mapNote));
        setChosenView('map');
        selectNote(id);
      }
    },
    [collection, mapRef, selectNote],
  );

  return (
    <>
      {!isWide && (
        <TopBar>
          <SegmentedControl
            options={VIEWS.map(value => ({
              value,
              label: t(`map.views.${value}`),
            }))}
            value={view}
            onChange={nextView => {
              setPlacement(undefined);
              setChosenView(nextView);
            }}
          />
        </TopBar>
      )}
      <View style={styles.panes}>
        {isListVisible && (
          <View
            style={
              isWide
                ? styles.sidebar
                : [StyleSheet.absoluteFill, styles.overlay]
            }
          >
            <MapNoteList
              mapNotes={mapNotes}
              onPressNote={showNoteOnMap}
              onShowActions={selectNote}
              onAdd={isWide ? undefined : () => setPlacement({})}
            />
          </View>
        )}
        {/* The map stays mounted under the list, so that it keeps its region. */}
        <MapPane
          Surface={Surface}
          controller={controller}
          isCovered={isListVisible && !isWide}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH },
  overlay: { zIndex: 1, backgroundColor: colors.background },
}));
