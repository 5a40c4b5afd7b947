import { memo, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  type LatLng,
  type Region as NativeRegion,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getPinColor } from '../../components/map/MapPin';
import type {
  MapMarker,
  MapSurfaceProps,
  MarkerHandlers,
} from '../../services/maps';
import type { Coordinates, Region } from '../../types/map';

type NativeMarkerProps = MarkerHandlers & {
  marker: MapMarker;
  isSelected: boolean;
};

const ANIMATION_MS = 350;

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function convertRegion(region: Region): NativeRegion {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lonSpan,
  };
}

const NativeMarker = memo(function NativeMarkerView({
  marker,
  isSelected,
  onMarkerPress,
  onMarkerDragEnd,
}: NativeMarkerProps): ReactElement {
  return (
    <Marker
      draggable
      coordinate={convertToLatLng(marker)}
      title={marker.title}
      titleVisibility="adaptive"
      pinColor={getPinColor(isSelected)}
      onPress={() => onMarkerPress(marker.id)}
      onDragEnd={({ nativeEvent }) =>
        onMarkerDragEnd(marker.id, convertFromLatLng(nativeEvent.coordinate))
      }
    />
  );
});

export function MapViewSurface({
  ref,
  initialRegion,
  appearance,
  markers,
  selectedId,
  onLongPress,
  ...markerHandlers
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_MS;

  useImperativeHandle(ref, () => ({
    showRegion: region =>
      mapRef.current?.animateToRegion(convertRegion(region), durationMs),
    getCenter: async () =>
      mapRef.current?.getCamera().then(
        camera => convertFromLatLng(camera.center),
        () => undefined,
      ),
  }));

  return (
    <MapView
      ref={mapRef}
      initialRegion={convertRegion(initialRegion)}
      // Android reads this once, so only undefined follows a later change of the system theme.
      userInterfaceStyle={appearance === 'system' ? undefined : appearance}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLongPress={({ nativeEvent }) =>
        onLongPress(convertFromLatLng(nativeEvent.coordinate))
      }
      style={StyleSheet.absoluteFill}
    >
      {markers.map(marker => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          isSelected={marker.id === selectedId}
          {...markerHandlers}
        />
      ))}
    </MapView>
  );
}
