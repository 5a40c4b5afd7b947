import { maxBy } from 'es-toolkit';
import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

const LAYER_ORDER = { root: 0, screen: 1, modal: 2 };

type Host = { id: string; layer: keyof typeof LAYER_ORDER };

/** The mounted components that can present alerts, latest first. */
const registry = createStore<{ hosts: Host[] }>(() => ({ hosts: [] }));

/**
 * Whether the caller is the one component that presents the due alerts: the latest
 * host of the highest layer. An undefined `layer` withdraws the caller.
 */
export function useAlertHost(layer: Host['layer'] | undefined): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!layer) {
      return undefined;
    }
    registry.setState(({ hosts }) => ({ hosts: [{ id, layer }, ...hosts] }));
    return () =>
      registry.setState(({ hosts }) => ({
        hosts: hosts.filter(host => host.id !== id),
      }));
  }, [id, layer]);
  return useStore(
    registry,
    ({ hosts }) => maxBy(hosts, host => LAYER_ORDER[host.layer])?.id === id,
  );
}
