import { clamp } from 'es-toolkit';
import type { Coordinates, Region } from '../../types/map';
import { wrapLongitude } from './coordinates';

const TOKYO_STATION: Coordinates = { lat: 35.6812, lon: 139.7671 };

/** About one kilometre, in degrees. */
const MIN_SPAN = 0.01;
/** Google Maps reads bounds that span a full 360° as empty. */
const MAX_LON_SPAN = 350;
/** The edge of the Mercator projection. */
const MAX_LATITUDE = 85;
/** Keeps the outermost markers clear of the edges and the floating buttons. */
const PADDING_FACTOR = 1.5;
const BOTTOM_SHEET_LAT_OFFSET = MIN_SPAN * 0.3;

/** The shortest range that holds every longitude. `east` exceeds 180 across the antimeridian. */
function getLongitudeRange(longitudes: number[]): {
  west: number;
  east: number;
} {
  const sorted = [...longitudes].sort((first, second) => first - second);
  let range = { west: sorted[0], east: sorted[sorted.length - 1] };
  for (let index = 1; index < sorted.length; index += 1) {
    const west = sorted[index];
    const east = sorted[index - 1] + 360;
    if (east - west < range.east - range.west) {
      range = { west, east };
    }
  }
  return range;
}

/** The region that shows all of `points`, or central Tokyo when there are none. */
export function fitRegion(points: readonly Coordinates[]): Region {
  if (points.length === 0) {
    return fitRegion([TOKYO_STATION]);
  }
  const latitudes = points.map(({ lat }) =>
    clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
  );
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const { west, east } = getLongitudeRange(points.map(({ lon }) => lon));
  const lat = (south + north) / 2;
  const maxLatSpan = 2 * (MAX_LATITUDE - Math.abs(lat)) + MIN_SPAN;
  return {
    lat,
    lon: wrapLongitude((west + east) / 2),
    latSpan: clamp((north - south) * PADDING_FACTOR, MIN_SPAN, maxLatSpan),
    lonSpan: clamp((east - west) * PADDING_FACTOR, MIN_SPAN, MAX_LON_SPAN),
  };
}

/** The region that shows one point in the upper part of the map, clear of a bottom sheet. */
export function fitRegionAboveSheet({ lat, lon }: Coordinates): Region {
  return fitRegion([{ lat: lat - BOTTOM_SHEET_LAT_OFFSET, lon }]);
}
