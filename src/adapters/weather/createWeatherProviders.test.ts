import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO } from '../../../test/support/locations';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import {
  API_KEY,
  createMetBody,
  MET_PATH,
  respondWith,
  startWeatherServer,
  type Responder,
  type WeatherServer,
} from '../../../test/support/weatherServer';
import { addLocation } from '../../tasks/locations/savedLocations';
import { createWeatherUpdater } from '../../tasks/weather/createWeatherUpdater';
import type { WeatherProviderId } from '../../types/weather';
import { createWeatherProviders } from './createWeatherProviders';

const NOW_UTC = '2027-01-10T15:20:00Z';
const SHORT_TIMEOUT_MS = 100;
const VALID_RESPONSES = {
  metno: { path: MET_PATH, body: createMetBody([{ time: '2027-01-10T15:00:00Z' }]) },
  owm: {
    path: '/data/3.0/onecall',
    body: { current: { temp: 4, humidity: 70, wind_speed: 2, weather: [{ id: 803 }] }, daily: [] },
  },
};

let server: WeatherServer;
let runtime: TestRuntime;
beforeEach(async () => {
  server = await startWeatherServer();
  runtime = createTestRuntime({ nowUtc: NOW_UTC });
  await addLocation(runtime, OSLO);
});
afterEach(() => server.stop());

function createUpdater(timeoutMs?: number) {
  const services = { ...runtime.services, weatherProviders: server.createProviders(timeoutMs) };
  return createWeatherUpdater({ services, repositories: runtime.repositories });
}

async function updateWith(provider: WeatherProviderId, responder: Responder, timeoutMs?: number) {
  await runtime.repositories.settings.update(settings => ({ ...settings, provider, openWeatherMapKey: API_KEY }));
  server.routes.set(VALID_RESPONSES[provider].path, responder);
  await createUpdater(timeoutMs).updateWeatherCaches(['loc1']);
  return (await runtime.repositories.weather.read('loc1'))!;
}

const dropConnection: Responder = response => response.destroy();
const dropConnectionInBody: Responder = response => {
  response.writeHead(200, { 'Content-Length': '5000' }).write('{"properties":', () => response.destroy());
};
const neverRespond: Responder = () => {};
const stallInBody: Responder = response => response.writeHead(200).write('{');

describe.each(['metno', 'owm'] as const)('%s', provider => {
  const validBody = JSON.stringify(VALID_RESPONSES[provider].body);

  test.each([
    ['401', respondWith(401, { message: `Invalid key ${API_KEY}` }), provider === 'owm' ? 'keyRefused' : 'forbidden'],
    ['403', respondWith(403), 'forbidden'],
    ['429', respondWith(429), 'rateLimited'],
    ['500', respondWith(500), 'serverError'],
    ['503', respondWith(503, '<h1>Maintenance</h1>'), 'serverError'],
    ['the page of a captive portal', respondWith(200, '<!doctype html><title>Sign in</title>'), 'invalidResponse'],
    ['truncated JSON', respondWith(200, validBody.slice(0, -10)), 'invalidResponse'],
    ['JSON of another format', respondWith(200, { status: 'ok' }), 'invalidResponse'],
    ['a connection lost in the body', dropConnectionInBody, 'invalidResponse'],
    ['a connection lost before the headers', dropConnection, 'unreachable'],
    ['no response', neverRespond, 'timeout'],
    ['a stalled body', stallInBody, 'timeout'],
  ])('%s keeps the cache and records the cause', async (_, responder, expectedCause) => {
    const { cache } = await updateWith(provider, respondWith(200, validBody));
    runtime.services.clock.advanceTime(30 * MS_PER_MINUTE);

    const record = await updateWith(provider, responder, expectedCause === 'timeout' ? SHORT_TIMEOUT_MS : undefined);

    expect(cache).toMatchObject({ provider });
    expect(record).toMatchObject({ cache, lastRequest: { failure: { cause: expectedCause } } });
  });

  test.each([
    ['seconds', { 'Retry-After': '7200' }],
    ['a date', { Date: 'Mon, 01 Mar 2027 08:00:00 GMT', 'Retry-After': 'Mon, 01 Mar 2027 10:00:00 GMT' }],
  ])('Retry-After in %s extends the back-off', async (_, headers) => {
    await updateWith(provider, respondWith(429, '', headers));
    expect(await createUpdater().getNextRequestAtMs(['loc1'])).toBe(Date.parse(NOW_UTC) + 120 * MS_PER_MINUTE);
  });

  test('cancelling closes the connection', async () => {
    await runtime.repositories.settings.update(settings => ({ ...settings, provider, openWeatherMapKey: API_KEY }));
    const updater = createUpdater();
    const closedConnection = new Promise(resolve => {
      server.routes.set(VALID_RESPONSES[provider].path, response => {
        response.on('close', () => resolve('closed'));
        updater.cancelUnreferencedRequests([]);
      });
    });
    await updater.updateWeatherCaches(['loc1']);
    expect(await closedConnection).toBe('closed');
  });
});

test('a forced update sends nothing before Expires', async () => {
  const headers = { Date: 'Sun, 10 Jan 2027 15:20:00 GMT', Expires: 'Sun, 10 Jan 2027 16:20:00 GMT' };
  await updateWith('metno', respondWith(200, VALID_RESPONSES.metno.body, headers));
  runtime.services.clock.advanceTime(59 * MS_PER_MINUTE);
  await createUpdater().updateWeatherCaches(['loc1'], { isForced: true });
  expect(server.requests).toHaveLength(1);
});

test('the stored record does not contain a key that the server echoes', async () => {
  const record = await updateWith('owm', respondWith(401, { message: `Invalid key ${API_KEY}` }));
  expect(JSON.stringify(record)).not.toContain(API_KEY);
});

test('the default timeout is 10 s', async () => {
  jest.useFakeTimers();
  const weatherProviders = createWeatherProviders({
    fetch: (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    buildConfiguration: runtime.services.deviceData.getBuildConfiguration(),
  });
  const updater = createWeatherUpdater({ ...runtime, services: { ...runtime.services, weatherProviders } });
  const readCause = async () => (await updater.getWeatherStatuses(['loc1']))[0]?.failureCause;

  updater.updateWeatherCaches(['loc1']);
  await jest.advanceTimersByTimeAsync(9999);
  const causeBeforeTimeout = await readCause();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();

  expect([causeBeforeTimeout, await readCause()]).toEqual([null, 'timeout']);
});
