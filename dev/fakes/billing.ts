import type { Billing } from '../../src/services/billing';
import type { FakeMemory } from './memory';

// SCAFFOLD
export interface FakeBilling extends Billing {}

export function createFakeBilling(_memory: FakeMemory): FakeBilling {
  return {};
}
