import { z } from 'zod';
import { timestampSchema } from './record';

export type Position = { latitude: number; longitude: number };

const weatherCacheSchema = z.object({
  fetchedAt: timestampSchema,
  tempC: z.number(),
  /** A WMO weather interpretation code. */
  code: z.int(),
  lat: z.number(),
  lon: z.number(),
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;

export type Weather = Pick<WeatherCache, 'tempC' | 'code'>;

export const weatherStateSchema = z.object({
  isEnabled: z.boolean(),
  isHintDismissed: z.boolean(),
  cache: weatherCacheSchema.optional(),
});

export type WeatherState = z.infer<typeof weatherStateSchema>;
