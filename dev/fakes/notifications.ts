import type { Notifications } from '../../src/services/notifications';
import type { FakeMemory } from './memory';

// SCAFFOLD
export interface FakeNotifications extends Notifications {}

export function createFakeNotifications(
  _memory: FakeMemory,
): FakeNotifications {
  return {};
}
