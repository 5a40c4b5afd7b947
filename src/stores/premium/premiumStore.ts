import type { StoreContext } from '../context';

// SCAFFOLD
export interface PremiumStore {}

export function createPremiumStore(_context: StoreContext): PremiumStore {
  return {};
}
