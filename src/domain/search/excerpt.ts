import { escapeRegExp, memoize } from 'es-toolkit';
import { truncateText } from '../../utils/text';
import {
  KANA_OR_KANJI,
  normalizeSearchText,
  parseQuery,
  type SearchTerm,
} from './matcher';
import { findPhoneRanges } from './phoneNumbers';

type TextSegment = { text: string; isMatch: boolean };

/** Fills two lines on a tablet. */
const EXCERPT_LENGTH = 240;
const BLOCK_LENGTH = EXCERPT_LENGTH;

/** The text kept before the first match, in half-width columns. It fits one line on a small phone. */
const CONTEXT_WIDTH = 28;
const FIRST_FULL_WIDTH_CODE = 0x2e80;

// Normalization merges these marks into the preceding character, so no split precedes one.
const MARKS =
  '(?:[\\u0300-\\u036f]|[\\u1160-\\u11ff]|[\\u3099-\\u309a]|[\\uff9e-\\uff9f])*';
const CHARACTER_PATTERN = new RegExp(`.${MARKS}`, 'gu');
const BLOCK_PATTERN = new RegExp(`.{1,${BLOCK_LENGTH}}${MARKS}`, 'gsu');

const JAPANESE_PAIR_PATTERN = new RegExp(
  `${KANA_OR_KANJI}(?=${KANA_OR_KANJI})`,
  'g',
);

const ELLIPSIS: TextSegment = { text: '…', isMatch: false };

const normalizeCharacter = memoize(normalizeSearchText);

/** Has a 1 at each index of `normalizedText` that a term covers. */
function createMatchMask(
  normalizedText: string,
  terms: SearchTerm[],
): Uint8Array {
  const mask = new Uint8Array(normalizedText.length);
  for (const { word, phoneDigits } of terms) {
    // The matcher ignores a space between Japanese characters.
    const source = escapeRegExp(word).replace(JAPANESE_PAIR_PATTERN, '$& ?');
    for (const match of normalizedText.matchAll(new RegExp(source, 'g'))) {
      mask.fill(1, match.index, match.index + match[0].length);
    }
    if (phoneDigits !== undefined) {
      for (const [start, end] of findPhoneRanges(normalizedText, phoneDigits)) {
        mask.fill(1, start, end);
      }
    }
  }
  return mask;
}

/** Marks the consecutive `parts` of a text that a match overlaps, whatever their normalized lengths. */
function markMatches(
  parts: string[],
  terms: SearchTerm[],
  normalizePart: (part: string) => string,
): TextSegment[] {
  const normalizedParts = parts.map(part => normalizePart(part));
  const mask = createMatchMask(normalizedParts.join(''), terms);
  let end = 0;
  return parts.map((text, index) => {
    const start = end;
    end += normalizedParts[index].length;
    return { text, isMatch: mask.subarray(start, end).includes(1) };
  });
}

/** Returns 0 when nothing matches. */
function findFirstMatchIndex(segments: TextSegment[]): number {
  return Math.max(
    0,
    segments.findIndex(segment => segment.isMatch),
  );
}

/** The block with the first match and its neighbours, so that a long text is not split into characters. */
function sliceAroundFirstMatch(text: string, terms: SearchTerm[]): string {
  if (text.length <= BLOCK_LENGTH) {
    return text;
  }
  const blocks = text.match(BLOCK_PATTERN) ?? [];
  const index = findFirstMatchIndex(
    markMatches(blocks, terms, normalizeSearchText),
  );
  return blocks.slice(Math.max(0, index - 1), index + 2).join('');
}

/** At most `CONTEXT_WIDTH` before the first match, and at the start of a word if one is in range. */
function findExcerptStart(characters: TextSegment[]): number {
  const matchIndex = findFirstMatchIndex(characters);
  let wordStart: number | undefined;
  let width = 0;
  for (let index = matchIndex; index > 0; index -= 1) {
    const { text } = characters[index - 1];
    if (text === ' ' && index < matchIndex) {
      wordStart = index;
    }
    width += text.charCodeAt(0) < FIRST_FULL_WIDTH_CODE ? 1 : 2;
    if (width > CONTEXT_WIDTH) {
      return wordStart ?? index;
    }
  }
  return 0;
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous?.isMatch === segment.isMatch) {
      previous.text += segment.text;
    } else {
      merged.push({ ...segment });
    }
  }
  return merged;
}

/**
 * The part of `text` around the first match of `query`, as written and on one line, in
 * matching and other segments. With no match it is the start of `text`.
 */
export function createExcerpt(text: string, query: string): TextSegment[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [{ text: truncateText(text, EXCERPT_LENGTH), isMatch: false }];
  }
  const source = sliceAroundFirstMatch(text, terms).replace(/\s+/g, ' ').trim();
  const characters = markMatches(
    source.match(CHARACTER_PATTERN) ?? [],
    terms,
    normalizeCharacter,
  );
  const start = findExcerptStart(characters);
  const end = start + EXCERPT_LENGTH;
  return mergeSegments([
    ...(start > 0 ? [ELLIPSIS] : []),
    ...characters.slice(start, end),
    ...(end < characters.length ? [ELLIPSIS] : []),
  ]);
}
