import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/**
 * Japan with its outer islands and coastal waters, as [longitude, latitude] pairs. From
 * @rapideditor/country-coder 6.1.0, ISC licence, copyright country-coder contributors.
 */
const JAPAN_OUTLINE = [
  [145.82361, 43.38904],
  [145.23667, 43.76813],
  [145.82343, 44.571],
  [140.9182, 45.92937],
  [133.61399, 37.41],
  [129.2669, 34.87122],
  [122.26612, 25.98197],
  [123.92912, 17.8782],
  [155.16731, 23.60141],
  [145.82361, 43.38904],
];

export function isInJapan(latitude: number, longitude: number): boolean {
  const isInBoundingBox =
    latitude >= 20 && latitude <= 46 && longitude >= 122 && longitude <= 154;
  return (
    isInBoundingBox &&
    booleanPointInPolygon([longitude, latitude], {
      type: 'Polygon',
      coordinates: [JAPAN_OUTLINE],
    })
  );
}
