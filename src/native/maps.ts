import type { Maps } from '../services/maps';
import { createLazyComponent } from '../utils/createLazyComponent';
import NativeBuildSettings from './specs/NativeBuildSettings';

/** Metro's inline requires defer only named imports, and `MapView` is a default one. */
const Surface = createLazyComponent(
  async () => (await import('./mapView/MapViewSurface')).MapViewSurface,
);

export function createNativeMaps(): Maps {
  return {
    Surface: NativeBuildSettings.isMapConfigured() ? Surface : undefined,
  };
}
