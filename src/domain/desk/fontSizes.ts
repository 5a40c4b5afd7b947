export type DeskFontSizes = { minutes: number; seconds: number; date: number };

// Multiples of the clock's font size, for San Francisco, the wider system font.
const MINUTES_WIDTH_EM = 2.95;
const SECONDS_WIDTH_EM = 0.68;
const CLOCK_AND_DATE_HEIGHT_EM = 1.55;
const SECONDS_SCALE = 0.38;
const DATE_SCALE = 0.23;

const MIN_DATE_FONT_SIZE = 20;

/** The largest font sizes at which the clock and the date fit in `width` and `height`. */
export function getDeskFontSizes(
  { width, height }: { width: number; height: number },
  showSeconds: boolean,
): DeskFontSizes {
  const widthEm = MINUTES_WIDTH_EM + (showSeconds ? SECONDS_WIDTH_EM : 0);
  const fontSize = Math.floor(
    Math.min(width / widthEm, height / CLOCK_AND_DATE_HEIGHT_EM),
  );
  return {
    minutes: fontSize,
    seconds: Math.round(fontSize * SECONDS_SCALE),
    date: Math.max(MIN_DATE_FONT_SIZE, Math.round(fontSize * DATE_SCALE)),
  };
}
