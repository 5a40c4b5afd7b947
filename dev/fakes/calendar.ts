import type { Calendar } from '../../src/services/calendar';
import type { FakeMemory } from './memory';

// SCAFFOLD
export interface FakeCalendar extends Calendar {}

export function createFakeCalendar(_memory: FakeMemory): FakeCalendar {
  return {};
}
