import type { Coordinates } from '../../types/map';
import { replaceLoneSurrogates } from '../../utils/unicode';
import { formatCoordinates } from './coordinates';

/** The URL that shows a labelled pin in the system's maps app. */
export function buildMapsUrl(
  mapNote: Coordinates & { title: string },
  platform: 'ios' | 'android',
): string {
  const coordinates = formatCoordinates(mapNote, ',');
  // Parentheses delimit the label of a geo URI, and encodeURIComponent keeps them.
  const label = encodeURIComponent(replaceLoneSurrogates(mapNote.title))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
    : `geo:${coordinates}?q=${coordinates}(${label})`;
}
