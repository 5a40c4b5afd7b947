import { customAlphabet } from 'nanoid';

/** Lowercase letters and digits only, so that an id is safe in a file name and a URL. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  16,
);
