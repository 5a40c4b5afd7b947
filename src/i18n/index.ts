import 'intl-pluralrules';
import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import { getTranslation, type Language } from './resources';

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language));

void i18n.init({
  lng: 'en' satisfies Language,
  initAsync: false,
  resources: {
    en: { translation: getTranslation('en') },
    ja: { translation: getTranslation('ja') },
  },
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
