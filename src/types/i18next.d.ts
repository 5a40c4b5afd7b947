import type { Strings } from '../i18n/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}
