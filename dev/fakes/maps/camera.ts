import { clamp } from 'es-toolkit';
import { wrapLongitude } from '../../../src/domain/map/coordinates';
import type { Size } from '../../../src/hooks/useLayoutSize';
import type { Coordinates, Region } from '../../../src/types/map';

export type Point = { x: number; y: number };

/** `x` and `y` are the centre in Web Mercator (0..1). `scale` is the world's width in pixels. */
export type Camera = Point & Size & { scale: number };

const MIN_SCALE = 2 ** 8;
const MAX_SCALE = 2 ** 26;

function projectMercator({ lat, lon }: Coordinates): Point {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function fitCamera(region: Region, { width, height }: Size): Camera {
  const { lat, lon, latSpan, lonSpan } = region;
  const top = projectMercator({ lat: lat + latSpan / 2, lon });
  const bottom = projectMercator({ lat: lat - latSpan / 2, lon });
  const scale = Math.min((width * 360) / lonSpan, height / (bottom.y - top.y));
  return { x: top.x, y: (top.y + bottom.y) / 2, width, height, scale };
}

export function getScreenPoint(
  camera: Camera,
  coordinates: Coordinates,
): Point {
  const { x, y } = projectMercator(coordinates);
  // The world repeats horizontally, and the copy nearest to the centre is shown.
  const offsetX = x - camera.x - Math.round(x - camera.x);
  return {
    x: camera.width / 2 + offsetX * camera.scale,
    y: camera.height / 2 + (y - camera.y) * camera.scale,
  };
}

export function getCoordinates(camera: Camera, point: Point): Coordinates {
  const x = camera.x + (point.x - camera.width / 2) / camera.scale;
  const y = camera.y + (point.y - camera.height / 2) / camera.scale;
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    x: camera.x - offset.x / camera.scale,
    y: clamp(camera.y - offset.y / camera.scale, 0, 1),
  };
}

/** The coordinates under `focus` stay under it. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
): Camera {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / camera.scale - 1;
  return panCamera(
    { ...camera, scale },
    {
      x: (camera.width / 2 - focus.x) * growth,
      y: (camera.height / 2 - focus.y) * growth,
    },
  );
}
