import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';

export const MAX_DURATION_MS = 100 * HOUR_MS - SECOND_MS;
export const MAX_TIMER_COUNT = 10;
export const MAX_PRESET_COUNT = 20;
export const MAX_LABEL_LENGTH = 60;
export const MAX_PHASE_MINUTES = 180;
export const MAX_ROUND_COUNT = 12;
export const MAX_LAP_COUNT = 999;

/** How long an alert sounds unless it is stopped. */
export const ALERT_SOUND_MS = MINUTE_MS;
