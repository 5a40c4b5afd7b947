import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { INITIAL_TIMER_STATE } from '../../domain/timer/state';
import type { TimerState } from '../../types/timer';
import { useLoadStatus } from '../useLoadStatus';

/** The initial state, in which nothing runs, until the stored one has loaded. */
export function useTimerState(): TimerState {
  const { timer } = useStores();
  const isLoaded = useLoadStatus([timer]) === 'ready';
  const state = useStore(timer.state);
  return isLoaded ? state : INITIAL_TIMER_STATE;
}
