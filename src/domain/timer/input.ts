import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import { createTextSchema } from '../../utils/validation';
import type { DurationParts } from './format';
import {
  MAX_DURATION_MS,
  MAX_LABEL_LENGTH,
  MAX_PHASE_MINUTES,
  MAX_ROUND_COUNT,
} from './limits';

const MAX_DIGIT_COUNT = 6;

/** Shifts `typedDigits` into `hhmmss` from the right. Leading zeros and excess digits are dropped. */
export function appendDigits(digits: string, typedDigits: string): string {
  return (digits + typedDigits).replace(/^0+/, '').slice(0, MAX_DIGIT_COUNT);
}

export function parseDigits(digits: string): DurationParts {
  const text = digits.padStart(MAX_DIGIT_COUNT, '0');
  return {
    hours: Number(text.slice(0, 2)),
    minutes: Number(text.slice(2, 4)),
    seconds: Number(text.slice(4)),
  };
}

/** `minutes` and `seconds` may exceed 59. */
export function getDurationMs({
  hours,
  minutes,
  seconds,
}: DurationParts): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function isValidDuration(durationMs: number): boolean {
  return durationMs > 0 && durationMs <= MAX_DURATION_MS;
}

/** Accepts full-width digits, and reads an empty field as 0. */
function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .refine(
      text => /^\d*$/.test(text) && Number(text) >= min && Number(text) <= max,
      {
        error: () => i18n.t('timer.errors.integer', { min, max }),
      },
    )
    .transform(Number);
}

export const labelFormSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH),
});

export const presetFormSchema = labelFormSchema
  .extend({
    hours: createIntegerSchema(0, 99),
    minutes: createIntegerSchema(0, 999),
    seconds: createIntegerSchema(0, 999),
  })
  .transform(({ label, ...parts }) => ({
    label,
    durationMs: getDurationMs(parts),
  }))
  .refine(({ durationMs }) => isValidDuration(durationMs), {
    path: ['durationMs'],
    error: () => i18n.t('timer.errors.duration'),
  });

export const focusSettingsFormSchema = z.object({
  workMinutes: createIntegerSchema(1, MAX_PHASE_MINUTES),
  shortBreakMinutes: createIntegerSchema(1, MAX_PHASE_MINUTES),
  longBreakMinutes: createIntegerSchema(1, MAX_PHASE_MINUTES),
  roundCount: createIntegerSchema(1, MAX_ROUND_COUNT),
  isAutoStart: z.boolean(),
});
