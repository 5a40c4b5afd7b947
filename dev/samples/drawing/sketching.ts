import { chunk, range } from 'es-toolkit';
import { sampleSegment } from '../../../src/domain/drawing/geometry';
import { roundCoordinate } from '../../../src/domain/drawing/page';
import {
  INK_COLORS,
  TOOL_WIDTHS,
  type InkColorName,
  type WidthName,
} from '../../../src/domain/drawing/tools';
import type { Brush, Point, Stroke } from '../../../src/types/drawing';

/** About the distance between two touch events of a slow finger. */
const POINT_SPACING = 5;

function connectPoints(vertices: Point[]): Point[] {
  return vertices.flatMap((vertex, index) =>
    index === 0
      ? [vertex]
      : sampleSegment(vertices[index - 1], vertex, POINT_SPACING).slice(1),
  );
}

/** One step of Chaikin's algorithm. */
function cutCorners(vertices: Point[]): Point[] {
  const innerVertices = vertices.slice(1).flatMap(([x, y], index) => {
    const [previousX, previousY] = vertices[index];
    return [0.25, 0.75].map((ratio): Point => [
      previousX + (x - previousX) * ratio,
      previousY + (y - previousY) * ratio,
    ]);
  });
  return [vertices[0], ...innerVertices, vertices[vertices.length - 1]];
}

function parseVertices(coordinates: string): Point[] {
  return chunk(coordinates.split(/[ ,]/).map(Number), 2) as Point[];
}

/** `coordinates` is `x,y x,y …`. */
export function traceLine(coordinates: string): Point[] {
  return connectPoints(parseVertices(coordinates));
}

export function traceCurve(coordinates: string): Point[] {
  return connectPoints(
    cutCorners(cutCorners(cutCorners(parseVertices(coordinates)))),
  );
}

export function traceBox(
  x: number,
  y: number,
  width: number,
  height: number,
): Point[] {
  return movePoints(
    traceLine(`0,0 ${width},1 ${width},${height} 1,${height} 0,-4`),
    x,
    y,
  );
}

/** It overshoots its start, as a hand does. */
export function traceEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Point[] {
  return connectPoints(
    range(34).map(step => [
      x + radiusX * Math.cos(step / 5 - 2),
      y + radiusY * Math.sin(step / 5 - 2),
    ]),
  );
}

/** A zigzag that fills a rectangle. */
export function traceShading(
  x: number,
  y: number,
  width: number,
  height: number,
): Point[] {
  return connectPoints(
    range(0, height + 1, 10).map((offset, index) => [
      x + (index % 2) * width,
      y + offset,
    ]),
  );
}

/** Loops of uneven height, which read as a line of cursive writing. */
export function traceWriting(x: number, y: number, width: number): Point[] {
  return range(width * 2).map(step => {
    const angle = step / 6;
    const isAscender =
      Math.sin(Math.floor(angle / (2 * Math.PI)) * 2.4 + y) > 0.5;
    return [
      x + step / 2 + 7 * Math.sin(angle),
      y - (isAscender ? 17 : 8) * (1 - Math.cos(angle)),
    ];
  });
}

export function movePoints(
  points: Point[],
  offsetX: number,
  offsetY: number,
): Point[] {
  return points.map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** Turns each trace into a stroke with a slight, deterministic unsteadiness. */
export function drawTraces(
  tool: Brush['tool'],
  colorName: InkColorName,
  traces: Point[][],
  widthName: WidthName = 'medium',
): Stroke[] {
  return traces.map(points => ({
    tool,
    color: INK_COLORS[colorName],
    width: TOOL_WIDTHS[tool][widthName],
    points: points.map(([x, y]) => [
      roundCoordinate(x + 1.6 * Math.sin(y / 31 + x / 57)),
      roundCoordinate(y + 1.6 * Math.sin(x / 37 - y / 49)),
    ]),
  }));
}
