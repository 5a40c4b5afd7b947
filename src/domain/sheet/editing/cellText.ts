import { range, sumBy } from 'es-toolkit';
import { fontSizes } from '../../../constants/theme';
import type { CellFormat } from '../../../types/sheet';
import {
  isNumberValue,
  type CellValue,
  type NumberValue,
} from '../values/cellValue';
import { getDisplayText, resolveFormat } from '../values/formatting';

type FittedText = { text: string; fontSize: number };

export const CELL_PADDING = 7;

/** Replaces a number that does not fit, because a part of it would read as another number. */
const OVERFLOW_TEXT = '###';

const FONT_SIZE = fontSizes.label;
const MIN_FONT_SIZE = 11;
const BOLD_WIDTH_RATIO = 1.06;

/** A fraction is rounded to fit, but not to fewer decimal places or significant digits than this. */
const MIN_ROUNDED_DIGIT_COUNT = 2;

/** Text longer than this is wider than any screen. */
const MAX_MEASURED_LENGTH = 200;

/** More than fits in the measured width, so that longer text ends in an ellipsis. */
const MAX_DRAWN_LENGTH = 2 * MAX_MEASURED_LENGTH;

export function isFullWidth(character: string): boolean {
  return character > '\u2e7f';
}

/** In ems, for San Francisco, which is wider than Roboto. */
function getCharacterWidth(character: string): number {
  if (" .,:;/'!|()ijlIftr".includes(character)) {
    return 0.33;
  }
  return isFullWidth(character) || '%@MWmw'.includes(character) ? 1 : 0.62;
}

/** An upper estimate: React Native cannot measure text before it is laid out. */
function estimateTextWidth(
  text: string,
  format: CellFormat | undefined,
): number {
  const widthInEms = sumBy(
    Array.from(text.slice(0, MAX_MEASURED_LENGTH)),
    getCharacterWidth,
  );
  return widthInEms * FONT_SIZE * (format?.isBold ? BOLD_WIDTH_RATIO : 1);
}

export function getAlignment(
  value: CellValue,
  format: CellFormat | undefined,
): NonNullable<CellFormat['alignment']> {
  return (
    format?.alignment ??
    (value === null || typeof value === 'string' ? 'left' : 'right')
  );
}

/** Longest first. Only a fraction with no set number of decimal places has shorter forms. */
function listRoundedTexts(
  value: NumberValue,
  format: CellFormat | undefined,
): string[] {
  const text = getDisplayText(value, format);
  const fraction = /\.(\d+)%?$/.exec(text)?.[1];
  if (!fraction || resolveFormat(value, format).decimalPlaces !== undefined) {
    return [text];
  }
  const leadingZeroCount = /^-?0\.(0*)/.exec(text)?.[1].length ?? 0;
  const roundedTexts = range(
    leadingZeroCount + MIN_ROUNDED_DIGIT_COUNT,
    fraction.length,
  ).map(decimalPlaces => getDisplayText(value, { ...format, decimalPlaces }));
  return [text, ...roundedTexts.reverse()];
}

/** A number that is too wide is rounded, then set smaller, then replaced. Text is left to be ellipsized. */
export function fitCellText(
  value: CellValue,
  format: CellFormat | undefined,
  columnWidth: number,
): FittedText {
  if (!isNumberValue(value)) {
    return {
      text: getDisplayText(value).slice(0, MAX_DRAWN_LENGTH),
      fontSize: FONT_SIZE,
    };
  }
  const availableWidth = columnWidth - 2 * CELL_PADDING;
  const texts = listRoundedTexts(value, format);
  const text =
    texts.find(
      candidate => estimateTextWidth(candidate, format) <= availableWidth,
    ) ?? texts[texts.length - 1];
  const fontSize = Math.min(
    FONT_SIZE,
    Math.floor((FONT_SIZE * availableWidth) / estimateTextWidth(text, format)),
  );
  return fontSize >= MIN_FONT_SIZE
    ? { text, fontSize }
    : { text: OVERFLOW_TEXT, fontSize: FONT_SIZE };
}

/** The column width that shows the shortest form of `value` at the full font size. */
export function getRequiredWidth(
  value: CellValue,
  format: CellFormat | undefined,
): number {
  const texts = isNumberValue(value)
    ? listRoundedTexts(value, format)
    : [getDisplayText(value)];
  return (
    Math.ceil(estimateTextWidth(texts[texts.length - 1], format)) +
    2 * CELL_PADDING
  );
}
