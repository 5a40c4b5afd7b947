import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToForeground } from '../services/lifecycle';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import type { StoreContext } from './context';

type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface PermissionStore {
  /** Holds each permission that has been checked or requested. */
  statuses: StoreApi<PermissionStatuses>;
  refreshStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}

export function createPermissionStore({
  services,
  addStartupTask,
}: StoreContext): PermissionStore {
  const statuses = createStore<PermissionStatuses>(() => ({}));
  const pendingRequests = new Map<PermissionName, Promise<PermissionStatus>>();

  function setStatus(
    name: PermissionName,
    status: PermissionStatus,
  ): PermissionStatus {
    statuses.setState({ [name]: status });
    return status;
  }

  async function refreshStatus(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const status = await services.permissions.getStatus(name);
    // A check on Android reports a denied permission as undetermined.
    const isStillDenied =
      status === 'undetermined' && statuses.getState()[name] === 'denied';
    return setStatus(name, isStillDenied ? 'denied' : status);
  }

  /** A call during a pending request shares it, so that a double tap prompts once. */
  async function requestPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const request =
      pendingRequests.get(name) ??
      services.permissions
        .requestPermission(name)
        .finally(() => pendingRequests.delete(name));
    pendingRequests.set(name, request);
    return setStatus(name, await request);
  }

  addStartupTask(() =>
    subscribeToForeground(services.lifecycle, () =>
      (Object.keys(statuses.getState()) as PermissionName[]).forEach(
        refreshStatus,
      ),
    ),
  );

  return { statuses, refreshStatus, requestPermission };
}
