import type { StoreContext } from '../context';
import type { PermissionStore } from '../permissionStore';

// SCAFFOLD
export interface WeatherStore {}

export function createWeatherStore(
  _context: StoreContext,
  _permission: PermissionStore,
): WeatherStore {
  return {};
}
