import { once, range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../src/context/ThemeContext';
import type { Camera } from './camera';
import { buildTileLayers, TILE_SIZE } from './streetTile';

const MIN_TILE_PIXELS = 400;
/** The town is drawn at a new size each time the scale changes by this factor. */
const DETAIL_FACTOR = 4;
/** At this level a block is about 80 m wide. */
const MAX_DETAIL_LEVEL = 7;
/** The fraction of a tile by which its curved streets cross its edges. */
const TILE_OVERHANG = 0.06;

const getTileLayers = once(buildTileLayers);

/** The pixel offset of each tile that is visible along one axis. */
function getTileOffsets(
  centerPixel: number,
  length: number,
  tilePixels: number,
): number[] {
  const start = centerPixel - length / 2;
  return range(
    Math.floor(start / tilePixels - TILE_OVERHANG),
    Math.ceil((start + length) / tilePixels + TILE_OVERHANG),
  ).map(index => index * tilePixels - start);
}

export const StreetMap = memo(function StreetMapView({
  x,
  y,
  width,
  height,
  scale,
}: Camera): ReactElement {
  const { isDark } = useTheme();
  const detailLevel = Math.floor(
    Math.log(scale / MIN_TILE_PIXELS) / Math.log(DETAIL_FACTOR),
  );
  const tilePixels =
    scale / DETAIL_FACTOR ** Math.min(detailLevel, MAX_DETAIL_LEVEL);
  const transforms = getTileOffsets(x * scale, width, tilePixels).flatMap(
    left =>
      getTileOffsets(y * scale, height, tilePixels).map(
        top => `translate(${left} ${top}) scale(${tilePixels / TILE_SIZE})`,
      ),
  );
  return (
    <Svg width={width} height={height}>
      <Rect
        width={width}
        height={height}
        fill={isDark ? '#212634' : '#EEEDE8'}
      />
      {getTileLayers().map(({ path, light, dark, strokeWidth }) => {
        const color = isDark ? dark : light;
        return transforms.map((transform, tileIndex) => (
          <Path
            key={tileIndex}
            d={path}
            transform={transform}
            fill={strokeWidth ? 'none' : color}
            stroke={strokeWidth ? color : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ));
      })}
    </Svg>
  );
});
