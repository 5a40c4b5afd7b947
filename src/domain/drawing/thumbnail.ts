import type {
  Point,
  Stroke,
  StrokeData,
  Thumbnail,
  ThumbnailPath,
} from '../../types/drawing';
import { getDistance } from './geometry';

/** In page coordinates. It is under two points in a gallery card. */
const MIN_POINT_SPACING = 6;

function formatPoint(point: Point): string {
  return `${Math.round(point[0])} ${Math.round(point[1])}`;
}

function formatCenterLine(points: Point[]): string {
  const vertices = [points[0]];
  for (const point of points.slice(1, -1)) {
    if (
      getDistance(vertices[vertices.length - 1], point) >= MIN_POINT_SPACING
    ) {
      vertices.push(point);
    }
  }
  vertices.push(points[points.length - 1]);
  return `M${vertices.map(formatPoint).join('L')}`;
}

/** Consecutive strokes of one pen share a path. Marker strokes do not, because overlaps darken. */
function createPaths(strokes: Stroke[]): ThumbnailPath[] {
  const paths: ThumbnailPath[] = [];
  for (const { tool, color, width, points } of strokes) {
    const pathData = formatCenterLine(points);
    const previous = paths.at(-1);
    if (
      tool === 'pen' &&
      previous?.tool === tool &&
      previous.color === color &&
      previous.width === width
    ) {
      previous.pathData += pathData;
    } else {
      paths.push({ tool, color, width, pathData });
    }
  }
  return paths;
}

export function createThumbnail(strokeData: StrokeData): Thumbnail {
  return strokeData.format === 'vector'
    ? { format: 'vector', paths: createPaths(strokeData.strokes) }
    : { format: 'pencilKit', previewPng: strokeData.previewPng };
}
