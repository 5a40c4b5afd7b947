import { range } from 'es-toolkit';

type GridPoint = [column: number, row: number];

/** A layer without `strokeWidth` is filled. */
type TileLayer = {
  path: string;
  light: string;
  dark: string;
  strokeWidth?: number;
};

/** The width and height of the tile, in city blocks. */
export const TILE_SIZE = 24;

const INDEXES = range(TILE_SIZE);
const CELLS = INDEXES.flatMap(column =>
  INDEXES.map((row): GridPoint => [column, row]),
);
const PARKS = [
  [14, 2, 3, 2],
  [9, 7, 2, 3],
  [20, 3, 2, 2],
  [14, 13, 2, 2],
  [7, 19, 3, 2],
  [21, 15, 2, 2],
  [21, 21, 2, 1],
  [11, 1, 1, 2],
  [19, 8, 2, 2],
  [9, 14, 2, 1],
];

/** A sine with a whole `cycleCount` per tile, so that adjacent tiles join. */
function getWave(position: number, cycleCount: number): number {
  return Math.sin((position / TILE_SIZE) * cycleCount * 2 * Math.PI);
}

/** A repeatable value in 0..1. */
function getNoise(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 4375.85) % 1;
}

/** Bends the square grid, so that streets curve. */
function tracePath(points: GridPoint[]): string {
  const pairs = points.map(([column, row]) => {
    const x = column + 0.9 * getWave(row, 1) + 0.2 * getWave(column, 4);
    const y = row - 0.7 * getWave(column, 1) + 0.2 * getWave(row, 3);
    return `${x.toFixed(3)} ${y.toFixed(3)}`;
  });
  return `M${pairs.join('L')}`;
}

function traceCurve(getPoint: (position: number) => GridPoint): string {
  return tracePath(range(TILE_SIZE * 4 + 1).map(step => getPoint(step / 4)));
}

function traceRectangle([column, row, width, height]: number[]): string {
  return `${tracePath([
    [column, row],
    [column + width, row],
    [column + width, row + height],
    [column, row + height],
  ])}Z`;
}

function traceBuildings([column, row]: GridPoint): string {
  const split = 0.2 + 0.22 * getNoise(row, column);
  const isVertical = getNoise(column + 3, row) > 0.5;
  return [
    [0.17, split],
    [0.23 + split, 0.6 - split],
  ]
    .map(([offset, length]) =>
      traceRectangle(
        isVertical
          ? [column + offset, row + 0.17, length, 0.66]
          : [column + 0.17, row + offset, 0.66, length],
      ),
    )
    .join('');
}

function traceStreets([column, row]: GridPoint): string {
  const ends: GridPoint[] = [
    [column + 1, row],
    [column, row + 1],
  ];
  return ends
    .filter((_, index) => getNoise(column + index / 2, row) > 0.18)
    .map(end => tracePath([[column, row], end]))
    .join('');
}

/** One repeating tile of a fictional town, in drawing order. */
export function buildTileLayers(): TileLayer[] {
  const buildings = CELLS.map(traceBuildings).join('');
  const streets = CELLS.map(traceStreets).join('');
  const parks = PARKS.map(traceRectangle).join('');
  const river = traceCurve(row => [3 + 1.1 * getWave(row + 2, 2), row]);
  const avenues = range(0, TILE_SIZE, 6)
    .map(
      index =>
        traceCurve(row => [index, row]) + traceCurve(column => [column, index]),
    )
    .join('');
  const highway = traceCurve(column => [
    column,
    TILE_SIZE - column + 1.6 * getWave(column, 1),
  ]);
  return [
    { path: buildings, light: '#E4E3DE', dark: '#272D3C' },
    { path: streets, light: '#FFFFFF', dark: '#333A4D', strokeWidth: 0.12 },
    { path: parks, light: '#CDE7C6', dark: '#213F37' },
    { path: river, light: '#D9EBD3', dark: '#213836', strokeWidth: 1.6 },
    { path: river, light: '#B3D7F0', dark: '#1A3556', strokeWidth: 1 },
    { path: avenues, light: '#DAD9D4', dark: '#1B202C', strokeWidth: 0.3 },
    { path: avenues, light: '#FFFFFF', dark: '#434B62', strokeWidth: 0.24 },
    { path: highway, light: '#EBD39A', dark: '#1B202C', strokeWidth: 0.36 },
    { path: highway, light: '#FCEDC0', dark: '#5C5B66', strokeWidth: 0.29 },
  ];
}
