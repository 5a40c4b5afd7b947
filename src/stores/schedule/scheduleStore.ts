import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getAgendaRange,
  groupEventsByDate,
} from '../../domain/schedule/agenda';
import type { EventsByDate, TimeRange } from '../../types/schedule';
import type { StoreContext } from '../context';
import type { PermissionStore } from '../permissionStore';

export type AgendaState = {
  /** Undefined until a read succeeds. A later failure keeps the events. */
  eventsByDate?: EventsByDate;
  /** It shifts with the time zone, so that equal events then render their new local times. */
  range?: TimeRange;
  hasFailed: boolean;
};

type Agendas = Partial<Record<string, AgendaState>>;

export interface ScheduleStore {
  /** Keyed by the first month of the agenda. Events are never written to storage. */
  agendas: StoreApi<Agendas>;
  /** Does nothing without the `calendar` permission, and never rejects. */
  refreshAgenda(month: string): Promise<void>;
}

export function createScheduleStore(
  { services }: StoreContext,
  permission: PermissionStore,
): ScheduleStore {
  const agendas = createStore<Agendas>(() => ({}));
  const pendingMonths = new Set<string>();

  async function readAgenda(month: string): Promise<AgendaState> {
    const range = getAgendaRange(month);
    try {
      const events = await services.calendar.getEvents(range);
      return {
        eventsByDate: groupEventsByDate(events, range),
        range,
        hasFailed: false,
      };
    } catch {
      return { ...agendas.getState()[month], hasFailed: true };
    }
  }

  async function refreshAgenda(month: string): Promise<void> {
    const isGranted = permission.statuses.getState().calendar === 'granted';
    if (!isGranted || pendingMonths.has(month)) {
      return;
    }
    pendingMonths.add(month);
    const agenda = await readAgenda(month);
    pendingMonths.delete(month);
    // Most polls find no change, and then nothing renders.
    if (!isEqual(agenda, agendas.getState()[month])) {
      agendas.setState({ [month]: agenda });
    }
  }

  return { agendas, refreshAgenda };
}
