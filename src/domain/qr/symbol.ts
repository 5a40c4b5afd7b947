import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** The byte-mode capacity of the largest symbol at error correction level M. */
const MAX_BYTE_COUNT = 2331;

const QUIET_ZONE_MODULE_COUNT = 4;

/**
 * The fewest modules per side that content of `minByteCount` can have. Each
 * threshold is one more than the digit capacity of the previous version at level M.
 */
const SYMBOL_SIZES = [
  { minByteCount: 1601, moduleCount: 101 },
  { minByteCount: 514, moduleCount: 61 },
  { minByteCount: 203, moduleCount: 41 },
  { minByteCount: 64, moduleCount: 29 },
];
const MIN_MODULE_COUNT = 21;

function countBytes(content: string): number {
  return utf8fromStringLoose(content).length;
}

export function findContentProblem(
  content: string,
): 'blank' | 'tooLong' | undefined {
  // The length check refuses a huge paste without encoding it.
  if (content.length > MAX_BYTE_COUNT || countBytes(content) > MAX_BYTE_COUNT) {
    return 'tooLong';
  }
  return content.trim() === '' ? 'blank' : undefined;
}

/** A margin of at least four modules, as a fraction of the symbol's width. */
export function getQuietZoneRatio(content: string): number {
  const byteCount = countBytes(content);
  const symbolSize = SYMBOL_SIZES.find(size => byteCount >= size.minByteCount);
  return (
    QUIET_ZONE_MODULE_COUNT / (symbolSize?.moduleCount ?? MIN_MODULE_COUNT)
  );
}
