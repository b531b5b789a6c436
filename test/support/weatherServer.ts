import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createWeatherProviders } from '../../src/adapters/weather/createWeatherProviders';
import type { ForecastRequest, ForecastResult, ForecastSuccess } from '../../src/services/WeatherProvider';
import type { WeatherProviderId } from '../../src/types/weather';

export type Responder = (response: ServerResponse) => void;

export const API_KEY = '0123456789abcdef0123456789abcdef';
export const MET_PATH = '/weatherapi/locationforecast/2.0/complete';
export const NEW_YORK = {
  id: 'loc1',
  name: 'New York',
  lat: 40.71,
  lon: -74.01,
  tz: 'America/New_York',
  isCurrent: false,
};

export function respondWith(status: number, body: unknown = '', headers: Record<string, string> = {}): Responder {
  return response => response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** An HTTP server on a free loopback port, with the real providers pointed at it. A path without a route answers 401. */
export async function startWeatherServer() {
  const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
  const routes = new Map<string, Responder>();
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    requests.push({ url, headers: request.headers });
    (routes.get(url.pathname) ?? respondWith(401, { cod: 401 }))(response);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const createProviders = (timeoutMs?: number) =>
    createWeatherProviders({
      fetch,
      buildConfiguration: { appVersion: '1.2.3', weatherContact: 'weather@example.com' },
      baseUrls: { metno: baseUrl, owm: baseUrl },
      timeoutMs,
    });

  function fetchForecast(providerId: WeatherProviderId, overrides: Partial<ForecastRequest> = {}) {
    return createProviders()[providerId].fetchForecast({
      location: NEW_YORK,
      nowMs: Date.parse('2027-01-10T15:20:00Z'),
      apiKey: API_KEY,
      previousCache: null,
      providerState: {},
      signal: new AbortController().signal,
      ...overrides,
    });
  }

  function stop() {
    server.closeAllConnections();
    return new Promise(resolve => server.close(resolve));
  }

  return { requests, routes, createProviders, fetchForecast, stop };
}

export type WeatherServer = Awaited<ReturnType<typeof startWeatherServer>>;

export async function expectSuccess(pendingResult: Promise<ForecastResult>): Promise<ForecastSuccess> {
  const result = await pendingResult;
  expect(result).toMatchObject({ isSuccess: true });
  return result as ForecastSuccess;
}

interface MetStep {
  time: string;
  tempC?: number;
  symbol?: string;
  probability?: number;
  sixHourRange?: [minC: number, maxC: number];
}

export function createMetBody(steps: MetStep[]) {
  const timeseries = steps.map(({ time, tempC = 5, symbol = 'cloudy', probability, sixHourRange }) => ({
    time,
    data: {
      instant: { details: { air_temperature: tempC, relative_humidity: 61.6, wind_speed: 5 } },
      next_1_hours: { summary: { symbol_code: symbol }, details: { probability_of_precipitation: probability } },
      next_6_hours: sixHourRange && {
        details: { air_temperature_min: sixHourRange[0], air_temperature_max: sixHourRange[1] },
      },
    },
  }));
  return { properties: { timeseries } };
}
