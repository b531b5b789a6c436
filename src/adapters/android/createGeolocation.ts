import NativeGeolocation from '@react-native-community/geolocation';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import type { Geolocation } from '../../services/Geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 10 * MS_PER_MINUTE };

export function createGeolocation(): Geolocation {
  return {
    readPosition: () =>
      new Promise(resolve => {
        // The library would otherwise show its own prompt, which also asks for precise location.
        NativeGeolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
        NativeGeolocation.getCurrentPosition(
          ({ coords }) => resolve({ status: 'located', coordinates: { lat: coords.latitude, lon: coords.longitude } }),
          error => resolve({ status: error.code === error.TIMEOUT ? 'timeout' : 'off' }),
          POSITION_OPTIONS,
        );
      }),
  };
}
