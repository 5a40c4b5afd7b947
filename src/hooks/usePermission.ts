import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/StoresContext';
import type { PermissionName, PermissionStatus } from '../services/permissions';

type Permission = {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
};

/** Checks a permission without prompting. It is checked again on each foreground. */
export function usePermission(name: PermissionName): Permission {
  const { permission } = useStores();
  const status = useStore(permission.statuses, statuses => statuses[name]);
  useEffect(() => {
    void permission.refreshStatus(name);
  }, [permission, name]);
  const requestPermission = useCallback(
    () => permission.requestPermission(name),
    [permission, name],
  );
  return { status, requestPermission };
}
