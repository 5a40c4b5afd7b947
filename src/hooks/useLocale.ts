import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { Locale } from '../stores/localeStore';

export function useLocale(): Locale {
  return useStore(useStores().locale);
}
