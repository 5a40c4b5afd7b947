import { z } from 'zod';
import { recordSchema } from './record';

export const photoSchema = recordSchema.extend({
  /** The `Files` path of the app's own copy. */
  path: z.string(),
  order: z.number(),
  /** A removed photo keeps its record and its copy while Undo is offered. */
  isRemoved: z.boolean().optional(),
});

export type Photo = z.infer<typeof photoSchema>;

export const slideshowOptionsSchema = z.object({
  hasClock: z.boolean(),
  isShuffled: z.boolean(),
  /** Crops each photo to fill the screen. */
  isCropped: z.boolean(),
});

export type SlideshowOptions = z.infer<typeof slideshowOptionsSchema>;
