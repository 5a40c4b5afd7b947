import type { Language } from '../../src/i18n/resources';
import type { Preview } from '../preview';

export type SampleContext = Preview & {
  language: Language;
  nowMs: number;
  /** 1 for the usual amount of data, and 10 for the large sample. */
  scale: number;
};
