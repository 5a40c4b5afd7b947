import { sumBy } from 'es-toolkit';
import { accents } from '../constants/theme';

const ACCENTS = Object.values(accents);

/** The same text has the same accent on every device. */
export function getAccentForText(text: string): string {
  const hash = sumBy([...text], character => character.charCodeAt(0));
  return ACCENTS[hash % ACCENTS.length];
}
