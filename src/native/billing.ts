import type { Billing } from '../services/billing';

// SCAFFOLD
export function createNativeBilling(): Billing {
  return {};
}
