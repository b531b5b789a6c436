import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO, TOKYO } from '../../../test/support/locations';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { API_KEY } from '../../../test/support/weatherServer';
import type { Settings } from '../../types/settings';
import { addLocation, deleteLocation, updateLocation } from '../locations/savedLocations';

let runtime: TestRuntime;
beforeEach(async () => {
  runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
  await addLocation(runtime, TOKYO);
});

const getProvider = () => runtime.services.weatherProviders.metno;
const updateOslo = (isForced = false) => runtime.weatherUpdater.updateWeatherCaches(['loc1'], { isForced });
const jumpMinutes = (count: number) => runtime.services.clock.advanceTime(count * MS_PER_MINUTE);
const changeSettings = (changes: Partial<Settings>) =>
  runtime.repositories.settings.update(settings => ({ ...settings, ...changes }));
const waitForPendingCallbacks = () => new Promise(resolve => setImmediate(resolve));

async function getMinutesUntilNextRequest() {
  const nextRequestAtMs = await runtime.weatherUpdater.getNextRequestAtMs(['loc1']);
  return nextRequestAtMs === null ? null : (nextRequestAtMs - runtime.services.clock.getNowMs()) / MS_PER_MINUTE;
}

/** Sends `requestCount` requests, each as soon as it is due, and returns the delay in minutes after each. */
async function listRetryDelays(requestCount: number) {
  const delays: number[] = [];
  while (delays.length < requestCount) {
    await updateOslo();
    const delay = (await getMinutesUntilNextRequest())!;
    delays.push(delay);
    jumpMinutes(delay);
  }
  return delays;
}

describe('which requests are sent', () => {
  test('only the listed locations are requested', async () => {
    expect(await updateOslo()).toEqual({ hasChanged: true, requestedLocationIds: ['loc1'] });
    expect(getProvider().requests.map(request => request.locationId)).toEqual(['loc1']);
  });

  test('concurrent callers share one request, which is reported once', async () => {
    const results = await Promise.all([updateOslo(), updateOslo()]);
    expect(getProvider().requests).toHaveLength(1);
    expect(results.map(result => result.requestedLocationIds)).toEqual([['loc1'], []]);
  });

  test('an unknown location is not requested', async () => {
    await runtime.weatherUpdater.updateWeatherCaches(['loc9']);
    expect(getProvider().requests).toEqual([]);
  });

  test('the next request waits for the update interval', async () => {
    await updateOslo();
    jumpMinutes(29);
    expect((await updateOslo()).hasChanged).toBe(false);
    jumpMinutes(1);
    expect((await updateOslo()).hasChanged).toBe(true);
  });

  test('the interval holds across a restart', async () => {
    await updateOslo();
    runtime = restartRuntime(runtime);
    await updateOslo();
    expect(getProvider().requests).toHaveLength(1);
  });

  test('a forced update ignores the interval', async () => {
    await updateOslo();
    await updateOslo(true);
    expect(getProvider().requests).toHaveLength(2);
  });

  test('a request is due after the device clock is set back', async () => {
    await updateOslo();
    jumpMinutes(-24 * 60);
    expect(await getMinutesUntilNextRequest()).toBe(0);
  });

  test.each([
    ['provider', () => changeSettings({ provider: 'metno' })],
    ['key', () => changeSettings({ openWeatherMapKey: API_KEY.replace('0', 'f') })],
    ['zone', () => updateLocation(runtime, 'loc1', { tz: 'Europe/Helsinki' })],
    [
      'position',
      () =>
        runtime.repositories.locations.update(saved => ({
          ...saved,
          locations: [{ ...saved.locations[0]!, lat: 60 }],
        })),
    ],
  ])('a changed %s makes a request due at once', async (_, applyChange) => {
    await changeSettings({ provider: 'owm', openWeatherMapKey: API_KEY });
    await updateOslo();
    await applyChange();
    expect((await updateOslo()).requestedLocationIds).toEqual(['loc1']);
  });

  test('a renamed location is not requested again', async () => {
    await updateOslo();
    await updateLocation(runtime, 'loc1', { name: 'Home' });
    expect((await updateOslo()).requestedLocationIds).toEqual([]);
  });

  test('nothing is scheduled while the key is missing', async () => {
    await changeSettings({ provider: 'owm' });
    expect((await updateOslo()).requestedLocationIds).toEqual([]);
    expect(await getMinutesUntilNextRequest()).toBeNull();
  });
});

describe('retries', () => {
  test('the delay after a lost connection doubles up to the interval', async () => {
    getProvider().setFailure('unreachable');
    expect(await listRetryDelays(6)).toEqual([2, 4, 8, 16, 30, 30]);
  });

  test('the back-off after 429 doubles up to six hours', async () => {
    getProvider().setFailure('rateLimited');
    expect(await listRetryDelays(6)).toEqual([30, 60, 120, 240, 360, 360]);
  });

  test('a forced update respects the back-off', async () => {
    getProvider().setFailure('rateLimited');
    await updateOslo();
    await updateOslo(true);
    expect(getProvider().requests).toHaveLength(1);
  });

  test('a response that cannot be stored does not make the next request due at once', async () => {
    jest.spyOn(runtime.services.fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await expect(updateOslo()).rejects.toThrow('ENOSPC');
    expect(await getMinutesUntilNextRequest()).toBe(30);
  });

  test('a success clears the recorded cause', async () => {
    getProvider().setFailure('serverError');
    await updateOslo();
    getProvider().setFailure(null);
    await updateOslo(true);
    expect(await runtime.weatherUpdater.getWeatherStatuses(['loc1'])).toMatchObject([{ failureCause: null }]);
  });
});

describe('cancellation', () => {
  test('an empty list aborts a request in flight and records no failure', async () => {
    getProvider().setFailure('hang');
    const pendingUpdate = updateOslo();
    await waitForPendingCallbacks();
    await runtime.weatherUpdater.updateWeatherCaches([]);
    await pendingUpdate;
    expect(getProvider().requests[0]?.signal.aborted).toBe(true);
    expect(await runtime.repositories.weather.read('loc1')).toBeNull();
  });

  test('only the requests for unreferenced locations are aborted', async () => {
    getProvider().setFailure('hang');
    runtime.weatherUpdater.updateWeatherCaches(['loc1', 'loc2']);
    await waitForPendingCallbacks();
    runtime.weatherUpdater.cancelUnreferencedRequests(['loc2']);
    expect(getProvider().requests.map(request => request.signal.aborted)).toEqual([true, false]);
  });

  test('an update cancelled before its request sends none', async () => {
    const pendingUpdate = updateOslo();
    runtime.weatherUpdater.cancelUnreferencedRequests([]);
    await pendingUpdate;
    expect(getProvider().requests).toEqual([]);
  });

  test('a response for a location deleted meanwhile is not stored', async () => {
    const { fetchForecast } = getProvider();
    jest.spyOn(getProvider(), 'fetchForecast').mockImplementation(async request => {
      await deleteLocation(runtime, 'loc1');
      return fetchForecast(request);
    });
    await updateOslo();
    expect(await runtime.repositories.weather.readAll()).toEqual([]);
  });
});
