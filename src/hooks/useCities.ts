import { useEffect, useState } from 'react';
import type { City } from '../engine/locations/cities';
import { readCities } from '../tasks/locations/readCities';
import { useRuntime } from './useRuntime';

interface CityList {
  readonly status: 'loading' | 'loaded' | 'failed';
  /** Empty unless loaded. */
  readonly cities: readonly City[];
}

/** Holds the bundled city list for as long as the component is mounted. */
export function useCities(): CityList {
  const { assetStore } = useRuntime().services;
  const [cityList, setCityList] = useState<CityList>({ status: 'loading', cities: [] });

  useEffect(() => {
    readCities(assetStore).then(
      cities => setCityList({ status: 'loaded', cities }),
      () => setCityList({ status: 'failed', cities: [] }),
    );
  }, [assetStore]);

  return cityList;
}
