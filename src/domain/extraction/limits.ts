import { SECOND_MS } from '../../constants/time';

/** The instructions, the source text and the reply share 4,096 tokens, about one per character. */
export const MAX_SOURCE_LENGTH = 1500;

export const EXTRACTION_TIMEOUT_MS = 60 * SECOND_MS;
