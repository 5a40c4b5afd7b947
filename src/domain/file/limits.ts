export const MAX_RECENT_FILE_COUNT = 50;

export const MAX_FILE_SIZE_BYTES = 200_000_000;

/** Text is decoded whole, in JavaScript. */
export const MAX_TEXT_SIZE_BYTES = 10 * 1024 * 1024;
