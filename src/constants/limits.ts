/** The limit for the title or name of any record. A tool's own limits are in its domain directory. */
export const MAX_TITLE_LENGTH = 200;
