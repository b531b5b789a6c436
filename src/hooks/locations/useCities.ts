import type { City } from '../../engine/locations/cities';
import { readCities } from '../../tasks/locations/readCities';
import type { Runtime } from '../../tasks/runtime';
import { useLoadedValue } from '../useLoadedValue';

interface CityList {
  readonly status: 'loading' | 'loaded' | 'failed';
  /** Empty unless loaded. */
  readonly cities: readonly City[];
}

function loadCities({ services }: Runtime): Promise<readonly City[]> {
  return readCities(services.assetStore);
}

/** Holds the bundled city list for as long as the component is mounted. */
export function useCities(): CityList {
  const { status, value } = useLoadedValue(loadCities, null);
  return { status, cities: value ?? [] };
}
