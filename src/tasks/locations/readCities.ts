import { strFromU8 } from 'fflate';
import { decodeCityList, type City, type CityListFile } from '../../engine/locations/cities';
import type { AssetStore } from '../../services/AssetStore';

const CITY_LIST_PATH = 'data/cities.json';

/** The list is an asset and is not cached, so it takes memory only while the caller holds it. */
export async function readCities(assetStore: AssetStore): Promise<City[]> {
  // The file is ASCII, and on Hermes, Latin-1 decodes many times faster than UTF-8.
  const text = strFromU8(await assetStore.readAsset(CITY_LIST_PATH), true);
  return decodeCityList(JSON.parse(text) as CityListFile);
}
