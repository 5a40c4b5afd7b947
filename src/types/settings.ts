import { z } from 'zod';
import { timestampSchema } from './record';

export const MIN_SLIDE_INTERVAL_SECONDS = 3;
export const MAX_SLIDE_INTERVAL_SECONDS = 60;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  showSeconds: z.boolean(),
  appearance: z.enum(APPEARANCES),
  slideInterval: z
    .int()
    .min(MIN_SLIDE_INTERVAL_SECONDS)
    .max(MAX_SLIDE_INTERVAL_SECONDS),
  menuOrder: z.array(z.string()),
  hiddenTools: z.array(z.string()),
  syncEnabled: z.boolean(),
  premium: z.boolean(),
  hasRefundNotice: z.boolean().optional(),
  lastSyncAt: timestampSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  showSeconds: true,
  appearance: 'system',
  slideInterval: 10,
  menuOrder: [],
  hiddenTools: [],
  syncEnabled: false,
  premium: false,
};
