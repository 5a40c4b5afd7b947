import type { Language } from '../i18n/resources';

export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The supported language that the user ranks highest. */
  getLanguage(): Language;
  /** An ISO 3166-1 alpha-2 code. */
  getRegion(): string;
}
