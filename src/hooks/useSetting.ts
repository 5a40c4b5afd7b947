import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { Settings } from '../types/settings';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useStores().settings, settings => settings[key]);
}
