import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { findBestLanguageTag, getCountry } from 'react-native-localize';
import { LANGUAGES } from '../i18n/resources';
import type { Device } from '../services/device';

export function createNativeDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    getRegion: getCountry,
  };
}
