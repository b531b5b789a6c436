import type { BuildConfiguration } from '../../services/DeviceDataSource';
import type { WeatherProvider } from '../../services/WeatherProvider';
import type { WeatherProviderId } from '../../types/weather';
import { createMetNorwayProvider } from './metNorway/createMetNorwayProvider';
import { createOpenWeatherMapProvider } from './openWeatherMap/createOpenWeatherMapProvider';
import { REQUEST_TIMEOUT_MS, type Fetch } from './transport';

const BASE_URLS = { metno: 'https://api.met.no', owm: 'https://api.openweathermap.org' };

export interface WeatherProviderOptions {
  readonly fetch: Fetch;
  readonly buildConfiguration: Pick<BuildConfiguration, 'appVersion' | 'weatherContact'>;
  readonly baseUrls?: Readonly<Record<WeatherProviderId, string>>;
  readonly timeoutMs?: number;
}

export function createWeatherProviders({
  fetch,
  buildConfiguration,
  baseUrls = BASE_URLS,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: WeatherProviderOptions): Record<WeatherProviderId, WeatherProvider> {
  const userAgent = `Inlay/${buildConfiguration.appVersion} ${buildConfiguration.weatherContact}`.trim();
  return {
    metno: createMetNorwayProvider({ fetch, userAgent, timeoutMs, baseUrl: baseUrls.metno }),
    owm: createOpenWeatherMapProvider({ fetch, userAgent, timeoutMs, baseUrl: baseUrls.owm }),
  };
}
