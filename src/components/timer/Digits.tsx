import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text } from '../common';

export type DigitBounds = { maxWidth: number; maxFontSize: number };

type DigitsProps = DigitBounds & {
  text: string;
  /** Smaller digits after `text`. */
  fraction?: string;
};

// Multiples of the font size, for San Francisco, the wider system font.
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.31;
const FRACTION_SCALE = 0.56;

function getWidthEm(text: string): number {
  return sumBy([...text], character =>
    /\d/.test(character) ? DIGIT_WIDTH_EM : SEPARATOR_WIDTH_EM,
  );
}

/** A time at the largest font size that fits its bounds. */
export function Digits({
  text,
  fraction = '',
  maxWidth,
  maxFontSize,
}: DigitsProps): ReactElement {
  const widthEm = getWidthEm(text) + getWidthEm(fraction) * FRACTION_SCALE;
  const fontSize = Math.floor(Math.min(maxFontSize, maxWidth / widthEm));
  return (
    <Text
      role="timer"
      weight="semibold"
      isTabular
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {text}
      <Text
        weight="semibold"
        color="textMuted"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: fontSize * FRACTION_SCALE }}
      >
        {fraction}
      </Text>
    </Text>
  );
}
