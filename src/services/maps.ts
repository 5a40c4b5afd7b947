import type { ComponentType, Ref } from 'react';
import type { Coordinates, Region } from '../types/map';
import type { Settings } from '../types/settings';

export type MapMarker = Coordinates & { id: string; title: string };

export type MapHandle = {
  showRegion(region: Region): void;
  /** Undefined while the map is still starting. */
  getCenter(): Promise<Coordinates | undefined>;
};

/** Markers are memoized, so both handlers should keep their identity between renders. */
export type MarkerHandlers = {
  onMarkerPress: (id: string) => void;
  onMarkerDragEnd: (id: string, coordinates: Coordinates) => void;
};

export type MapSurfaceProps = MarkerHandlers & {
  ref: Ref<MapHandle>;
  /** Read once, on mount. */
  initialRegion: Region;
  appearance: Settings['appearance'];
  markers: readonly MapMarker[];
  selectedId: string | undefined;
  onLongPress: (coordinates: Coordinates) => void;
};

export interface Maps {
  /** Fills its parent. Undefined in an Android build that has no Google Maps key. */
  Surface: ComponentType<MapSurfaceProps> | undefined;
}
