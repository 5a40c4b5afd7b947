import type { Browser } from '../../src/services/browser';

// SCAFFOLD
export interface FakeBrowser extends Browser {}

export function createFakeBrowser(): FakeBrowser {
  return {};
}
