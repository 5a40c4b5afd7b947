import type { Browser } from '../services/browser';

// SCAFFOLD
export function createNativeBrowser(): Browser {
  return {};
}
