import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCacheFresh, isInJapan, roundPosition } from '../../domain/weather';
import { createStoredValue, type StoredValue } from '../../storage/storedValue';
import {
  weatherStateSchema,
  type Position,
  type WeatherState,
} from '../../types/weather';
import type { StoreContext } from '../context';
import type { PermissionStore } from '../permissionStore';

/** The result of the latest refresh. It is `pending` until the first one finishes. */
export type RefreshStatus =
  'pending' | 'ready' | 'noPosition' | 'outsideJapan' | 'requestFailed';

/** Load `state` before calling any method. */
export interface WeatherStore {
  state: StoredValue<WeatherState>;
  refreshStatus: StoreApi<RefreshStatus>;
  /** Checks the position, and requests the weather when the cache is stale. */
  refreshWeather(): Promise<void>;
  /** Requests the `location` permission, and sets `isEnabled` only if it is granted. */
  enableWeather(): Promise<void>;
  /** Also deletes the cache, which holds a position. */
  disableWeather(): void;
  dismissHint(): void;
}

export function createWeatherStore(
  { services, database }: StoreContext,
  permission: PermissionStore,
): WeatherStore {
  const state = createStoredValue(database, 'weather', weatherStateSchema, {
    // Map notes requests the same permission, so a grant alone must not send the position.
    isEnabled: false,
    isHintDismissed: false,
  });
  const refreshStatus = createStore<RefreshStatus>(() => 'pending');
  // Serialized, so that an overlapping refresh finds the fresh cache and sends no request.
  const runSerially = pLimit(1);

  async function updateCache(position: Position, nowMs: number): Promise<void> {
    const { cache, isEnabled } = state.getState();
    // The user can turn the weather off while the position is read, or during the request.
    if (!isEnabled || (cache && isCacheFresh(cache, position, nowMs))) {
      return;
    }
    const weather = await services.weatherSource.fetchWeather(position);
    const { latitude: lat, longitude: lon } = position;
    if (state.getState().isEnabled) {
      state.updateState({ cache: { ...weather, lat, lon, fetchedAt: nowMs } });
    }
  }

  async function runRefresh(): Promise<RefreshStatus> {
    const nowMs = services.clock.getWallTimeMs();
    const position = await services.location.getPosition();
    if (!position) {
      return 'noPosition';
    }
    if (!isInJapan(position.latitude, position.longitude)) {
      if (state.getState().cache) {
        state.updateState({ cache: undefined });
      }
      return 'outsideJapan';
    }
    try {
      await updateCache(roundPosition(position), nowMs);
      return 'ready';
    } catch {
      return 'requestFailed';
    }
  }

  return {
    state,
    refreshStatus,
    async refreshWeather() {
      refreshStatus.setState(await runSerially(runRefresh));
    },
    async enableWeather() {
      const status = await permission.requestPermission('location');
      state.updateState({
        isEnabled: status === 'granted',
        isHintDismissed: true,
      });
    },
    disableWeather: () =>
      state.updateState({ isEnabled: false, cache: undefined }),
    dismissHint: () => state.updateState({ isHintDismissed: true }),
  };
}
