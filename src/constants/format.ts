/** The version of local storage, the backup file and cloud files. */
export const FORMAT_VERSION = 1;
