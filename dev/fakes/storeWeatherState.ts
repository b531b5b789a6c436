import { createWeatherProviders } from '../../src/adapters/weather/createWeatherProviders';
import type { Fetch } from '../../src/adapters/weather/transport';
import type { Repositories } from '../../src/storage/createRepositories';
import type { Location } from '../../src/types/location';
import type { WeatherCache } from '../../src/types/weather';
import type { DeviceState } from './deviceState';

/** Answers with the body listed for the URL's path, and with 401 for any other path. */
function createFetchFromBodies(bodiesByPath: Readonly<Record<string, unknown>>): Fetch {
  return async url => {
    const body = bodiesByPath[new URL(url).pathname];
    return body === undefined ? new Response(null, { status: 401 }) : new Response(JSON.stringify(body));
  };
}

/** Replaces the saved locations, keeping the given ids. */
export async function storeLocations(repositories: Repositories, locations: readonly Location[]): Promise<void> {
  const highestIdNumber = Math.max(0, ...locations.map(location => Number(location.id.replace('loc', '')) || 0));
  await repositories.locations.update(saved => ({ ...saved, locations, nextIdNumber: highestIdNumber + 1 }));
}

/** The record has no request state, so a request for the location is due at once. */
export function storeWeatherCache(repositories: Repositories, cache: WeatherCache): Promise<void> {
  return repositories.weather.write({ id: cache.locationId, cache, lastRequest: null });
}

/** Stores the state's locations and weather caches, then passes its weather responses through the real providers. */
export async function storeWeatherState(repositories: Repositories, state: DeviceState): Promise<void> {
  await storeLocations(repositories, state.locations);
  await Promise.all(state.weatherCaches.map(cache => storeWeatherCache(repositories, cache)));

  for (const { locationId, provider, bodies } of state.weatherResponses) {
    const location = state.locations.find(candidate => candidate.id === locationId);
    if (location === undefined) {
      throw new Error(`weatherResponses names locationId ${locationId}, which is not in locations`);
    }
    const providers = createWeatherProviders({
      fetch: createFetchFromBodies(bodies),
      buildConfiguration: { appVersion: 'dev', weatherContact: '' },
    });
    const result = await providers[provider].fetchForecast({
      location,
      nowMs: Date.parse(state.nowUtc),
      apiKey: 'key',
      previousCache: (await repositories.weather.read(locationId))?.cache ?? null,
      providerState: {},
      signal: new AbortController().signal,
    });
    if (result.isSuccess) {
      await storeWeatherCache(repositories, result.cache);
    }
  }
}
