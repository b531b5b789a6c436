import {
  createMetBody,
  expectSuccess,
  MET_PATH,
  NEW_YORK,
  respondWith,
  startWeatherServer,
  type WeatherServer,
} from '../../../../test/support/weatherServer';
import type { ForecastRequest } from '../../../services/WeatherProvider';

// The request time is 15:20 UTC on 10 January, which is 10:20 in New York.
const CURRENT_STEP = { time: '2027-01-10T15:00:00Z' };
const LAST_MODIFIED = 'Sun, 10 Jan 2027 15:02:11 GMT';
const MS_PER_MINUTE = 60_000;

let server: WeatherServer;
beforeEach(async () => {
  server = await startWeatherServer();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

function fetchSteps(steps: Parameters<typeof createMetBody>[0], request: Partial<ForecastRequest> = {}, headers = {}) {
  server.routes.set(MET_PATH, respondWith(200, createMetBody(steps), { 'Last-Modified': LAST_MODIFIED, ...headers }));
  return expectSuccess(server.fetchForecast('metno', request));
}

describe('request', () => {
  test('names the app and its contact in User-Agent', async () => {
    await fetchSteps([CURRENT_STEP]);
    expect(server.requests[0]?.headers['user-agent']).toBe('Inlay/1.2.3 weather@example.com');
  });

  test('sends only the coordinates, with at most four decimals', async () => {
    await fetchSteps([CURRENT_STEP], { location: { ...NEW_YORK, lat: 40.7127753, lon: -0.00000001 } });
    expect(server.requests[0]?.url.search).toBe('?lat=40.7128&lon=0');
  });

  test('sends the previous Last-Modified as If-Modified-Since', async () => {
    const { providerState } = await fetchSteps([CURRENT_STEP]);
    await fetchSteps([CURRENT_STEP], { providerState });
    expect(server.requests.map(request => request.headers['if-modified-since'])).toEqual([undefined, LAST_MODIFIED]);
  });

  test('is unconditional once the retained steps have all passed', async () => {
    const { providerState } = await fetchSteps([CURRENT_STEP]);
    await fetchSteps([CURRENT_STEP], { providerState, nowMs: Date.parse('2027-01-11T15:00:00Z') });
    expect(server.requests[1]?.headers['if-modified-since']).toBeUndefined();
  });

  test.each([
    [0, 31],
    [0.5, 33.5],
  ])('waits for Expires by the server clock, plus jitter (random %d: %d min)', async (random, expectedMinutes) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const headers = { Date: 'Mon, 01 Mar 2027 08:00:00 GMT', Expires: 'Mon, 01 Mar 2027 08:31:00 GMT' };
    const { retryAfterMs } = await fetchSteps([CURRENT_STEP], {}, headers);
    expect(retryAfterMs).toBe(expectedMinutes * MS_PER_MINUTE);
  });
});

describe('status', () => {
  test('304 advances the previous forecast to the present hour', async () => {
    const first = await fetchSteps([
      CURRENT_STEP,
      { time: '2027-01-10T16:00:00Z', tempC: 8 },
      { time: '2027-01-11T17:00:00Z' },
    ]);
    server.routes.set(MET_PATH, respondWith(304));
    const nowMs = Date.parse('2027-01-10T16:05:00Z');
    const { cache } = await expectSuccess(
      server.fetchForecast('metno', { nowMs, previousCache: first.cache, providerState: first.providerState }),
    );
    expect(cache).toEqual({
      ...first.cache,
      fetchedAt: '2027-01-10T16:05:00.000Z',
      current: { ...first.cache.current, tempC: 8 },
    });
  });

  test('203 is a success that logs the deprecation', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    server.routes.set(MET_PATH, respondWith(203, createMetBody([CURRENT_STEP])));
    await expectSuccess(server.fetchForecast('metno'));
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('deprecated'));
  });

  test('a series without steps is an invalid response', async () => {
    server.routes.set(MET_PATH, respondWith(200, createMetBody([])));
    expect(await server.fetchForecast('metno')).toMatchObject({ cause: 'invalidResponse' });
  });
});

describe('current values', () => {
  test('are those of the latest step that is not after now', async () => {
    const { cache } = await fetchSteps([
      { time: '2027-01-10T14:00:00Z', tempC: 1 },
      { time: '2027-01-10T15:00:00Z', tempC: 2, symbol: 'lightrainshowers_day' },
      { time: '2027-01-10T16:00:00Z', tempC: 3 },
    ]);
    expect(cache.current).toEqual({ tempC: 2, code: 520, humidity: 62, windKph: 18 });
  });

  test('are those of the first step if the device clock is behind', async () => {
    const { cache } = await fetchSteps([{ time: '2027-01-10T16:00:00Z', tempC: 3 }, { time: '2027-01-10T17:00:00Z' }]);
    expect(cache.current.tempC).toBe(3);
  });

  test('accept the misspelt symbol codes', async () => {
    const { cache } = await fetchSteps([{ ...CURRENT_STEP, symbol: 'lightssnowshowersandthunder_polartwilight' }]);
    expect(cache.current.code).toBe(210);
  });
});

describe('days', () => {
  test('are bounded by midnight in the zone of the location', async () => {
    const { cache } = await fetchSteps([
      CURRENT_STEP,
      { time: '2027-01-11T04:00:00Z', tempC: -3 },
      { time: '2027-01-11T05:00:00Z', tempC: -4 },
    ]);
    expect([cache.fetchDateForecast?.minC, cache.daily[0]?.minC]).toEqual([-3, -4]);
  });

  test('include a six-hour range that ends at midnight', async () => {
    const { cache } = await fetchSteps([CURRENT_STEP, { time: '2027-01-11T23:00:00Z', sixHourRange: [-2, 9] }]);
    expect(cache.daily[0]).toMatchObject({ date: '2027-01-11', minC: -2, maxC: 9 });
  });

  test('exclude a six-hour range that crosses midnight', async () => {
    const { cache } = await fetchSteps([CURRENT_STEP, { time: '2027-01-12T00:00:00Z', sixHourRange: [-2, 9] }]);
    expect(cache.daily[0]).toMatchObject({ date: '2027-01-11', minC: 5, maxC: 5 });
  });

  test('take the code of the step nearest local noon', async () => {
    const { cache } = await fetchSteps([
      CURRENT_STEP,
      { time: '2027-01-11T12:00:00Z', symbol: 'fog' },
      { time: '2027-01-11T18:00:00Z', symbol: 'snow' },
    ]);
    expect(cache.daily[0]?.code).toBe(601);
  });

  test('take the highest probability of precipitation, or null without one', async () => {
    const { cache } = await fetchSteps([
      CURRENT_STEP,
      { time: '2027-01-11T12:00:00Z', probability: 70 },
      { time: '2027-01-11T18:00:00Z', probability: 20 },
      { time: '2027-01-12T18:00:00Z' },
    ]);
    expect(cache.daily.map(day => day.precipPct)).toEqual([70, null]);
  });

  test('are at most five after the fetch date', async () => {
    const { cache } = await fetchSteps([10, 11, 12, 13, 14, 15, 16].map(day => ({ time: `2027-01-${day}T15:00:00Z` })));
    expect(cache.daily.map(day => day.date.slice(-2))).toEqual(['11', '12', '13', '14', '15']);
  });

  test('keep the daytime maximum and code of today in the evening', async () => {
    const morning = await fetchSteps([
      CURRENT_STEP,
      { time: '2027-01-10T17:00:00Z', tempC: 12, symbol: 'clearsky_day' },
    ]);
    const { cache } = await fetchSteps([{ time: '2027-01-11T02:00:00Z', tempC: 1 }], {
      nowMs: Date.parse('2027-01-11T02:10:00Z'),
      previousCache: morning.cache,
    });
    expect(cache.fetchDateForecast).toMatchObject({ date: '2027-01-10', minC: 1, maxC: 12, code: 800 });
  });
});
