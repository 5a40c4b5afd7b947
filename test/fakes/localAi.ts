import type { LocalAi } from '../../src/services/localAi';

// SCAFFOLD
export interface FakeLocalAi extends LocalAi {}

export function createFakeLocalAi(): FakeLocalAi {
  return {};
}
