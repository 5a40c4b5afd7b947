import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

type ScanFrameProps = { size: number };

const CORNER_PATHS = [
  'M2 22V12A10 10 0 0 1 12 2H22',
  'M78 2H88A10 10 0 0 1 98 12V22',
  'M98 78V88A10 10 0 0 1 88 98H78',
  'M22 98H12A10 10 0 0 1 2 88V78',
].join('');

/** Four corner marks. Their dark outline keeps them visible over white paper. */
export function ScanFrame({ size }: ScanFrameProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d={CORNER_PATHS}
        stroke="black"
        strokeOpacity={0.3}
        strokeWidth={3}
      />
      <Path d={CORNER_PATHS} stroke="white" strokeWidth={1.8} />
    </Svg>
  );
}
