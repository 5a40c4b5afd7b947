import { round } from 'es-toolkit';
import { coordinatesSchema, type Coordinates } from '../../types/map';

/** About one metre. */
const DECIMAL_COUNT = 5;

const DEGREES = '([+-]?\\d+(?:\\.\\d+)?)°?';
const COORDINATES_PATTERN = new RegExp(
  `^\\(?${DEGREES} ?([NS])?[,、 ]+${DEGREES} ?([EW])?\\)?$`,
);

/** Wraps `lon` into -180..180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** The form in which coordinates are stored. */
export function normalizeCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: round(lat, DECIMAL_COUNT),
    lon: round(wrapLongitude(lon), DECIMAL_COUNT),
  };
}

export function formatCoordinates(
  { lat, lon }: Coordinates,
  separator = ', ',
): string {
  return lat.toFixed(DECIMAL_COUNT) + separator + lon.toFixed(DECIMAL_COUNT);
}

/** Compares at the stored precision. */
export function hasSameCoordinates(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return formatCoordinates(first) === formatCoordinates(second);
}

function parseDegrees(digits: string, hemisphere: string | undefined): number {
  const degrees = Number(digits);
  return hemisphere === 'S' || hemisphere === 'W'
    ? -Math.abs(degrees)
    : degrees;
}

/** Reads decimal degrees, latitude first: `35.68, -139.76` or `35.68° N, 139.76° W`. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATES_PATTERN.exec(
    text
      .normalize('NFKC')
      .replace(/[−ー]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .toUpperCase(),
  );
  if (!match) {
    return undefined;
  }
  const [, latDigits, latHemisphere, lonDigits, lonHemisphere] = match;
  const { data } = coordinatesSchema.safeParse({
    lat: parseDegrees(latDigits, latHemisphere),
    lon: parseDegrees(lonDigits, lonHemisphere),
  });
  return data && normalizeCoordinates(data);
}
