import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Location } from '../services/location';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10 * SECOND_MS,
  // Without `maximumAge`, Android returns a cached position of any age.
  maximumAge: 15 * MINUTE_MS,
};

export function createNativeLocation(): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    getPosition: () =>
      new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude } }) =>
            resolve({ latitude, longitude }),
          () => resolve(undefined),
          POSITION_OPTIONS,
        ),
      ),
  };
}
