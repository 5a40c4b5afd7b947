import { createStore, type StoreApi } from 'zustand/vanilla';
import { getFirstWeekday } from '../domain/time/calendar';
import { i18n } from '../i18n';
import type { Language } from '../i18n/resources';
import { subscribeToForeground } from '../services/lifecycle';
import type { StoreContext } from './context';

export type Locale = {
  language: Language;
  region: string;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export type LocaleStore = StoreApi<Locale>;

export function createLocaleStore({
  services,
  addStartupTask,
}: StoreContext): LocaleStore {
  function readLocale(): Locale {
    const region = services.device.getRegion();
    return {
      language: services.device.getLanguage(),
      region,
      firstWeekday: getFirstWeekday(region),
    };
  }

  const store = createStore(readLocale);
  void i18n.changeLanguage(store.getState().language);

  // Android keeps the JavaScript runtime alive when the system locale changes.
  function refreshLocale(): void {
    const locale = readLocale();
    const { language, region } = store.getState();
    if (locale.language !== language || locale.region !== region) {
      void i18n.changeLanguage(locale.language);
      store.setState(locale);
    }
  }

  addStartupTask(() =>
    subscribeToForeground(services.lifecycle, refreshLocale),
  );
  return store;
}
