import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const drawingSchema = syncedRecordSchema.extend({
  title: z.string(),
  /** The file that holds the stroke data. Each save writes a new one. */
  strokePath: z.string().regex(/^drawings\/[a-z0-9]+\.[a-z]+$/),
});

export type Drawing = z.infer<typeof drawingSchema>;

/** In page coordinates. */
export type Point = [x: number, y: number];

function isPoint(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length === 2 &&
    Number.isFinite(value[0]) &&
    Number.isFinite(value[1])
  );
}

const brushSchema = z.object({
  tool: z.enum(['pen', 'marker']),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  width: z.number().positive(),
});

export type Brush = z.infer<typeof brushSchema>;

const strokeSchema = brushSchema.extend({
  // A predicate, because a tuple schema copies each of up to several hundred thousand points.
  points: z.custom<Point[]>(
    value => Array.isArray(value) && value.length > 0 && value.every(isPoint),
  ),
});

export type Stroke = z.infer<typeof strokeSchema>;

const pencilKitPreviewSchema = z.object({
  format: z.literal('pencilKit'),
  /** A base64 PNG of the page. Android cannot decode a PencilKit drawing, and shows this. */
  previewPng: z.string().optional(),
});

/** The content of a stroke file. */
export const strokeDataSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('vector'), strokes: z.array(strokeSchema) }),
  pencilKitPreviewSchema.extend({ base64: z.string() }),
]);

export type StrokeData = z.infer<typeof strokeDataSchema>;

export type StrokeFormat = StrokeData['format'];

const thumbnailPathSchema = brushSchema.extend({ pathData: z.string() });

export type ThumbnailPath = z.infer<typeof thumbnailPathSchema>;

/** The content of a thumbnail file, which each device derives from the stroke file. */
export const thumbnailSchema = z.discriminatedUnion('format', [
  z.object({
    format: z.literal('vector'),
    paths: z.array(thumbnailPathSchema),
  }),
  pencilKitPreviewSchema,
]);

export type Thumbnail = z.infer<typeof thumbnailSchema>;
