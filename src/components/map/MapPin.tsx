import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { accents } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';

type MapPinProps = { isSelected: boolean };

/** The width and height. The tip is at the middle of the bottom edge. */
export const PIN_SIZE = 44;

export function getPinColor(isSelected: boolean): string {
  return isSelected ? accents.indigo : TOOLS.map.accent;
}

export function MapPin({ isSelected }: MapPinProps): ReactElement {
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 44 44">
      <Ellipse cx={22} cy={41.5} rx={7} ry={2.5} fill="black" opacity={0.2} />
      <Path
        d="M22 42C17 35 7.5 27 7.5 16.5a14.5 14.5 0 0 1 29 0C36.5 27 27 35 22 42Z"
        fill={getPinColor(isSelected)}
        stroke="white"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={16.5} r={5} fill="white" />
    </Svg>
  );
}
