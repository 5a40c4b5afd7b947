import { useCallback } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import { useStores } from '../../context/StoresContext';
import type { AgendaState } from '../../stores/schedule/scheduleStore';
import { usePermission } from '../usePermission';
import { usePolling } from '../usePolling';

/** The calendar service has no change listener. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

const UNREAD_AGENDA: AgendaState = { hasFailed: false };

/** The events from `month` on, kept current while the screen is visible. It never prompts. */
export function useAgenda(month: string): AgendaState {
  const { schedule } = useStores();
  const isGranted = usePermission('calendar').status === 'granted';
  const agenda = useStore(schedule.agendas, agendas => agendas[month]);
  usePolling(
    useCallback(() => schedule.refreshAgenda(month), [schedule, month]),
    { intervalMs: POLL_INTERVAL_MS, isEnabled: isGranted },
  );
  return isGranted && agenda ? agenda : UNREAD_AGENDA;
}
