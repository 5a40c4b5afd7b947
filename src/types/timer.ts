import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

const durationSchema = z.int().positive();

/** Milliseconds since boot. A time before the current boot is negative. */
const monotonicTimeSchema = z.int();

export const focusLogEntrySchema = recordSchema.extend({
  endedAt: timestampSchema,
  durationMs: durationSchema,
});

const clockReadingSchema = z.object({
  nowMs: monotonicTimeSchema,
  /** Wall time minus monotonic time. */
  wallOffsetMs: z.int(),
  bootId: z.string().optional(),
});

const countdownSchema = z.union([
  z.object({
    status: z.enum(['idle', 'paused']),
    totalMs: durationSchema,
    remainingMs: durationSchema,
  }),
  z.object({
    status: z.enum(['running', 'ended']),
    totalMs: durationSchema,
    deadlineMs: monotonicTimeSchema,
  }),
]);

const presetSchema = recordSchema.extend({
  label: z.string(),
  durationMs: durationSchema,
});

const timerSchema = presetSchema.extend({ countdown: countdownSchema });

const focusSettingsSchema = z.object({
  workMinutes: durationSchema,
  shortBreakMinutes: durationSchema,
  longBreakMinutes: durationSchema,
  roundCount: z.int().positive(),
  isAutoStart: z.boolean(),
});

const phaseSchema = z.object({
  kind: z.enum(['work', 'shortBreak', 'longBreak']),
  /** Starts at 1. A break has the round of the work phase before it. */
  round: z.int().positive(),
  countdown: countdownSchema,
  /** The wall time of the first start, which identifies the phase in the log. */
  startedAt: timestampSchema.optional(),
});

const focusSchema = z.object({
  phase: phaseSchema,
  /** The previous phase, until its alert is dismissed. */
  endedPhase: phaseSchema.optional(),
  settings: focusSettingsSchema,
});

const stopwatchSchema = z.object({
  /** The elapsed time at the latest stop. */
  accumulatedMs: z.int().nonnegative(),
  /** While running, the time at which the stopwatch would have read zero. */
  originMs: monotonicTimeSchema.optional(),
  /** The elapsed time at the end of each lap. */
  splitsMs: z.array(z.int().nonnegative()),
});

export const timerStateSchema = z.object({
  /** The reading at the latest transition. Every monotonic time is of its boot. */
  clock: clockReadingSchema,
  timers: z.array(timerSchema),
  presets: z.array(presetSchema),
  focus: focusSchema,
  stopwatch: stopwatchSchema,
});

export type TimerMode = 'timer' | 'focus' | 'stopwatch';
export type FocusLogEntry = z.infer<typeof focusLogEntrySchema>;
export type ClockReading = z.infer<typeof clockReadingSchema>;
export type Countdown = z.infer<typeof countdownSchema>;
export type Preset = z.infer<typeof presetSchema>;
export type Timer = z.infer<typeof timerSchema>;
export type FocusSettings = z.infer<typeof focusSettingsSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Focus = z.infer<typeof focusSchema>;
export type Stopwatch = z.infer<typeof stopwatchSchema>;
export type TimerState = z.infer<typeof timerStateSchema>;
