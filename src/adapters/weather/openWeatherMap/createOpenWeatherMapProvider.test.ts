import {
  API_KEY,
  expectSuccess,
  respondWith,
  startWeatherServer,
  type WeatherServer,
} from '../../../../test/support/weatherServer';

// The request time is 15:20 UTC on 10 January, which is 10:20 in New York.
const ONE_CALL_4_PATHS = ['/data/4.0/onecall/current', '/data/4.0/onecall/timeline/1day'] as const;
const ONE_CALL_3_PATH = '/data/3.0/onecall';
const FREE_PATHS = ['/data/2.5/weather', '/data/2.5/forecast'] as const;
const ONE_CALL_CURRENT = { temp: 4.5, humidity: 70, wind_speed: 2.5, weather: [{ id: 803 }] };
const EXPECTED_CURRENT = { tempC: 4.5, code: 803, humidity: 70, windKph: 9 };

let server: WeatherServer;
beforeEach(async () => {
  server = await startWeatherServer();
});
afterEach(() => server.stop());

const toEpochSeconds = (time: string) => Date.parse(time) / 1000;
const listRequestedPaths = () => server.requests.map(request => request.url.pathname);

function createDay(time: string, overrides = {}) {
  return { dt: toEpochSeconds(time), temp: { min: -1, max: 6 }, weather: [{ id: 500 }], pop: 0.29, ...overrides };
}

function serveOneCall4(days = [createDay('2027-01-10T00:00:00Z'), createDay('2027-01-11T00:00:00Z')]) {
  server.routes.set(ONE_CALL_4_PATHS[0], respondWith(200, { data: [ONE_CALL_CURRENT] }));
  server.routes.set(ONE_CALL_4_PATHS[1], respondWith(200, { data: days, next: `/next?appid=${API_KEY}` }));
}

function serveFreeEndpoints(temperaturesByTime: Record<string, number> = {}) {
  const current = { main: { temp: 4.5, humidity: 70 }, wind: { speed: 2.5 }, weather: [{ id: 803 }] };
  const list = Object.entries(temperaturesByTime).map(([time, temp]) => ({
    dt: toEpochSeconds(time),
    main: { temp },
    weather: [{ id: 600 }],
    pop: 0.5,
  }));
  server.routes.set(FREE_PATHS[0], respondWith(200, current));
  server.routes.set(FREE_PATHS[1], respondWith(200, { list }));
}

describe('choice of API', () => {
  test('sends no request without a key', async () => {
    expect(await server.fetchForecast('owm', { apiKey: '' })).toMatchObject({ cause: 'missingKey' });
    expect(server.requests).toEqual([]);
  });

  test('tries 4.0, then 3.0, then the free endpoints on 401', async () => {
    serveFreeEndpoints();
    await expectSuccess(server.fetchForecast('owm'));
    expect(listRequestedPaths()).toEqual([ONE_CALL_4_PATHS[0], ONE_CALL_3_PATH, ...FREE_PATHS]);
  });

  test('starts with the API that worked before', async () => {
    serveFreeEndpoints();
    const { providerState } = await expectSuccess(server.fetchForecast('owm'));
    server.requests.length = 0;
    await server.fetchForecast('owm', { providerState });
    expect(listRequestedPaths()).toEqual(FREE_PATHS);
  });

  test('falls back when the remembered subscription has ended', async () => {
    serveFreeEndpoints();
    const result = await expectSuccess(server.fetchForecast('owm', { providerState: { api: 'oneCall3' } }));
    expect(result.providerState).toEqual({ api: 'free' });
  });

  test('reports a refused key when every API answers 401', async () => {
    expect(await server.fetchForecast('owm')).toMatchObject({ cause: 'keyRefused' });
  });

  test('tries no other API after 429', async () => {
    server.routes.set(ONE_CALL_4_PATHS[0], respondWith(429));
    await server.fetchForecast('owm');
    expect(listRequestedPaths()).toEqual([ONE_CALL_4_PATHS[0]]);
  });
});

describe('key', () => {
  test('is encoded as a single query parameter', async () => {
    await server.fetchForecast('owm', { apiKey: 'a&b #c' });
    expect(Object.fromEntries(server.requests[0]!.url.searchParams)).toEqual({
      lat: '40.71',
      lon: '-74.01',
      units: 'metric',
      appid: 'a&b #c',
    });
  });

  test('is kept out of the HTTP cache', async () => {
    await server.fetchForecast('owm');
    expect(server.requests[0]?.headers['cache-control']).toBe('no-store');
  });

  test('is not in the result, although the response links contain it', async () => {
    serveOneCall4();
    expect(JSON.stringify(await expectSuccess(server.fetchForecast('owm')))).not.toContain(API_KEY);
  });
});

describe('One Call 4.0', () => {
  test('reads a day labelled 00:00 UTC by its UTC date', async () => {
    serveOneCall4();
    const { cache } = await expectSuccess(server.fetchForecast('owm'));
    expect(cache).toMatchObject({
      current: EXPECTED_CURRENT,
      fetchDateForecast: { date: '2027-01-10' },
      daily: [{ date: '2027-01-11', minC: -1, maxC: 6, code: 500, precipPct: 29 }],
    });
  });

  test('keeps the cached entry for today when the response starts with tomorrow', async () => {
    serveOneCall4();
    const { cache: previousCache } = await expectSuccess(server.fetchForecast('owm'));
    serveOneCall4([createDay('2027-01-11T00:00:00Z')]);
    const nowMs = Date.parse('2027-01-11T02:30:00Z');
    const { cache } = await expectSuccess(server.fetchForecast('owm', { nowMs, previousCache }));
    expect(cache.fetchDateForecast).toMatchObject({ date: '2027-01-10', maxC: 6 });
  });

  test('accepts a day without a condition', async () => {
    serveOneCall4([createDay('2027-01-11T00:00:00Z', { weather: null })]);
    const { cache } = await expectSuccess(server.fetchForecast('owm'));
    expect(cache.daily[0]?.code).toBeNull();
  });
});

test('One Call 3.0 days are read by their local date', async () => {
  const auckland = { id: 'loc2', name: 'Auckland', lat: -36.85, lon: 174.76, tz: 'Pacific/Auckland', isCurrent: false };
  const daily = [createDay('2027-01-10T23:00:00Z'), createDay('2027-01-11T23:00:00Z')];
  server.routes.set(ONE_CALL_3_PATH, respondWith(200, { current: ONE_CALL_CURRENT, daily }));
  const { cache } = await expectSuccess(server.fetchForecast('owm', { location: auckland }));
  expect(cache).toMatchObject({ fetchDateForecast: { date: '2027-01-11' }, daily: [{ date: '2027-01-12' }] });
});

describe('free endpoints', () => {
  test('three-hour steps are grouped by local date', async () => {
    serveFreeEndpoints({ '2027-01-11T03:00:00Z': -9, '2027-01-11T06:00:00Z': -2, '2027-01-11T18:00:00Z': 3 });
    const { cache } = await expectSuccess(server.fetchForecast('owm'));
    expect(cache).toMatchObject({
      current: EXPECTED_CURRENT,
      daily: [{ date: '2027-01-11', minC: -2, maxC: 3, code: 600, precipPct: 50 }],
    });
  });

  test('the range of today includes the current temperature', async () => {
    serveFreeEndpoints({ '2027-01-11T03:00:00Z': -9 });
    const { cache } = await expectSuccess(server.fetchForecast('owm'));
    expect(cache.fetchDateForecast).toMatchObject({ minC: -9, maxC: 4.5 });
  });
});
