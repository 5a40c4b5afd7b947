import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { syncedRecordSchema, timestampSchema } from './record';

export const PERIODS = ['daily', 'weekly', 'monthly'] as const;

export type Period = (typeof PERIODS)[number];

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const dateSchema = z.iso.date();
const minuteOfDaySchema = z.int().min(0).max(1439);
const weekdaySchema = z.int().min(1).max(7);

export const resetScheduleSchema = z.object({
  period: z.enum(PERIODS),
  resetMinuteOfDay: minuteOfDaySchema,
  resetWeekday: weekdaySchema,
  /** Clamped to the length of each month, so 31 is the last day. */
  resetDayOfMonth: z.int().min(1).max(31),
  /** Applies to a daily checklist. */
  activeWeekdays: z.array(weekdaySchema),
});

export type ResetSchedule = z.infer<typeof resetScheduleSchema>;

/**
 * The period during which the schedule changed. It keeps its `startDate`, and ends at the
 * next boundary of the new schedule. `endDate` is exclusive.
 */
const scheduleChangeSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  /** Applies before `startDate`, so that the change does not alter past results. */
  previousSchedule: resetScheduleSchema,
});

export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

export const scheduleSettingsSchema = resetScheduleSchema.extend({
  /** Absent when the reminder is off. */
  reminderMinuteOfDay: minuteOfDaySchema.optional(),
  /** Applies to a weekly or monthly checklist. */
  reminderDaysBeforeReset: z.int().positive(),
});

export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

/** The fields of the checklist form. */
export const checklistSettingsSchema = scheduleSettingsSchema.extend({
  title: z.string(),
});

export type ChecklistSettings = z.infer<typeof checklistSettingsSchema>;

export const DEFAULT_CHECKLIST_SETTINGS: ChecklistSettings = {
  title: '',
  period: 'daily',
  resetMinuteOfDay: 0,
  resetWeekday: 1,
  resetDayOfMonth: 1,
  activeWeekdays: ISO_WEEKDAYS,
  reminderDaysBeforeReset: 1,
};

/** The time of the last reset is not stored: it is the start of the period in force. */
export const checklistSchema = syncedRecordSchema.extend({
  ...checklistSettingsSchema.shape,
  order: z.number(),
  /** A period that contains one of these dates is skipped. */
  skippedDates: z.array(dateSchema),
  /** Oldest first. */
  scheduleChanges: z.array(scheduleChangeSchema).optional(),
  hidesDoneItems: z.boolean().optional(),
});

export type Checklist = z.infer<typeof checklistSchema>;

/** Whether an item is done is not stored: it is computed from its completion logs. */
export const checklistItemSchema = syncedRecordSchema.extend({
  checklistId: z.string(),
  text: z.string(),
  order: z.number(),
  createdAt: timestampSchema,
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export type CompletionEntry = { done: boolean; changedAt: number };

/** Keyed by `YYYY-MM-DD`. */
export type CompletionEntries = Record<string, CompletionEntry>;

// A log holds years of entries, and `z.record` would copy each one while validating it.
function isCompletionEntries(value: unknown): boolean {
  return (
    isPlainObject(value) &&
    Object.values(value).every(
      entry =>
        typeof entry?.done === 'boolean' && typeof entry.changedAt === 'number',
    )
  );
}

/** One per item and device, with an id that starts with `<itemId>-<deviceId>`. Only that device writes it. */
export const completionLogSchema = syncedRecordSchema.extend({
  checklistId: z.string(),
  itemId: z.string(),
  entries: z.custom<CompletionEntries>(isCompletionEntries),
});

export type CompletionLog = z.infer<typeof completionLogSchema>;
