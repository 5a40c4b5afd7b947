import { version } from '../../package.json';
import type { Language } from '../../src/i18n/resources';
import type { Device } from '../../src/services/device';

type FakeLocale = { language: Language; region: string };

export interface FakeDevice extends Device {
  setLocale(locale: FakeLocale): void;
}

export function createFakeDevice(): FakeDevice {
  let locale: FakeLocale = { language: 'en', region: 'GB' };
  return {
    platform: 'android',
    appVersion: version,
    getLanguage: () => locale.language,
    getRegion: () => locale.region,
    setLocale(nextLocale) {
      locale = nextLocale;
    },
  };
}
