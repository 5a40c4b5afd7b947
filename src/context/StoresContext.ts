import { createContext, useContext } from 'react';
import type { Stores } from '../stores';

export const StoresContext = createContext<Stores | undefined>(undefined);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside AppProviders');
  }
  return stores;
}
