import { chunk } from 'es-toolkit';

/** A list of unmeasured rows cannot jump, so a long text is divided into pages. */
const MAX_PAGE_LENGTH = 50_000;

// One native text view lays out a whole block, and iOS does not draw a very tall one.
const MAX_BLOCK_LENGTH = 1500;
const MAX_BLOCK_LINE_COUNT = 30;

const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

/** After the last line break or space in the second half of `text`, or else its last whole code point. */
function findSplitIndex(text: string): number {
  for (const separator of ['\n', ' ']) {
    const index = text.lastIndexOf(separator);
    if (index >= text.length / 2) {
      return index + 1;
    }
  }
  return HIGH_SURROGATE_PATTERN.test(text.slice(-1))
    ? text.length - 1
    : text.length;
}

function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > maxLength) {
    const endIndex =
      startIndex +
      findSplitIndex(text.slice(startIndex, startIndex + maxLength));
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...parts, text.slice(startIndex)];
}

export function splitIntoPages(text: string): string[] {
  return splitText(text, MAX_PAGE_LENGTH);
}

/** The rows of a page's list. A line break between two blocks is omitted. */
export function splitIntoBlocks(page: string): string[] {
  return chunk(page.split(/\r\n?|\n/), MAX_BLOCK_LINE_COUNT).flatMap(lines =>
    splitText(lines.join('\n'), MAX_BLOCK_LENGTH).map((block, index, blocks) =>
      index < blocks.length - 1 ? block.replace(/\n$/, '') : block,
    ),
  );
}
