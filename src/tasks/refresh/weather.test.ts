import { storeLocations } from '../../../dev/fakes/storeWeatherState';
import { waitForRefresh } from '../../../test/support/createTestRuntime';
import { SAVED_MELBOURNE, SAVED_OSLO } from '../../../test/support/locations';
import {
  advanceMinutes,
  changeDevice,
  createTextWidgetTemplate,
  createWidgetRuntime,
  getShownText,
  placeText,
} from '../../../test/support/placedWidgets';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { storeAssignment } from '../widgets/storeAssignment';

const HUMIDITY = '{wx.humidity}';
const NUMBER_PATTERN = /^\d+$/;

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function createWeatherRuntime() {
  const runtime = createWidgetRuntime();
  await storeLocations(runtime.repositories, [SAVED_OSLO, SAVED_MELBOURNE]);
  return { runtime, provider: runtime.services.weatherProviders.metno };
}

/** Places a clock and a weather widget, then starts a request that settles only when it is aborted. */
async function startHangingRequest() {
  const { runtime, provider } = await createWeatherRuntime();
  const clockHostId = await placeText(runtime, '{time.now:HH:mm}', { id: 'clock' });
  const weatherHostId = await placeText(runtime, HUMIDITY);
  provider.setFailure('hang');
  runtime.services.clock.advanceTime(30 * MS_PER_MINUTE);
  await flushPromises();
  expect(provider.requests).toHaveLength(2);
  return { runtime, provider, clockHostId, weatherHostId };
}

test('the task fetches the weather and publishes it before it resolves', async () => {
  const { runtime } = await createWeatherRuntime();
  const hostId = await placeText(runtime, 'Old', { id: 'card' });
  await runtime.repositories.templates.write(createTextWidgetTemplate(HUMIDITY, { id: 'card' }));
  await runtime.widgetRefresher.refreshWidgets({ reasons: ['app'], forcedHostIds: [], isNetworkAllowed: true });
  expect(getShownText(runtime, hostId)).toMatch(NUMBER_PATTERN);
});

test('only the locations in use are fetched, once for all widgets', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  await placeText(runtime, '{wx.loc2.temp} {clock.loc1.name}');
  await placeText(runtime, '{wx.loc2.humidity}');
  expect(provider.requests.map(request => request.locationId)).toEqual(['loc2']);
});

test('requests follow minIntervalMin', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  await placeText(runtime, HUMIDITY);
  await advanceMinutes(runtime, 119);
  expect(provider.requests).toHaveLength(4);
});

test('a task that may not use the network leaves the request to the scheduler', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  const { scheduler, widgetHost, clock } = runtime.services;
  scheduler.setTaskHandler(async () => {});
  await runtime.repositories.templates.write(createTextWidgetTemplate(HUMIDITY, { id: 'card' }));
  await storeAssignment(runtime, widgetHost.placeWidget(), 'card');
  await runtime.widgetRefresher.refreshWidgets({ reasons: ['host'], forcedHostIds: [], isNetworkAllowed: false });
  expect(provider.requests).toHaveLength(0);
  expect(scheduler.state.get().plan.nextChangeAtMs).toBe(clock.getNowMs());
});

test('the refresh action fetches before the interval has passed', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  await placeText(runtime, HUMIDITY);
  await advanceMinutes(runtime, 5);
  await runtime.widgetRefresher.refreshWidgets({ reasons: ['user'], forcedHostIds: [], isNetworkAllowed: true });
  expect(provider.requests).toHaveLength(2);
});

test('a slow request does not delay a minute tick', async () => {
  const { runtime, clockHostId } = await startHangingRequest();
  runtime.services.clock.advanceTime(MS_PER_MINUTE);
  await flushPromises();
  expect(getShownText(runtime, clockHostId)).toBe('10:12');
});

test('a slow request does not delay a save', async () => {
  const { runtime, clockHostId } = await startHangingRequest();
  await runtime.repositories.templates.write(createTextWidgetTemplate('Saved', { id: 'clock' }));
  await runtime.widgetRefresher.refreshAfterChange();
  expect(getShownText(runtime, clockHostId)).toBe('Saved');
});

test('removing the last weather widget aborts the request', async () => {
  const { runtime, provider, weatherHostId } = await startHangingRequest();
  runtime.services.widgetHost.removeWidget(weatherHostId);
  await waitForRefresh(runtime);
  expect(provider.requests[1].signal.aborted).toBe(true);
  expect(runtime.services.scheduler.state.get().plan.nextChangeAtMs).toBeNull();
});

test('a forecast that arrives after the screen went off is shown at screen-on', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  const { fetchForecast } = provider;
  jest.spyOn(provider, 'fetchForecast').mockImplementationOnce(request => {
    runtime.device.update({ isScreenOn: false });
    runtime.services.clock.advanceTime(2000);
    return fetchForecast(request);
  });
  const hostId = await placeText(runtime, HUMIDITY);
  expect(getShownText(runtime, hostId)).toBe('--');
  await changeDevice(runtime, { isScreenOn: true });
  expect(getShownText(runtime, hostId)).toMatch(NUMBER_PATTERN);
});

test('a forecast that cannot be stored is not requested every minute', async () => {
  const { runtime, provider } = await createWeatherRuntime();
  await placeText(runtime, `${HUMIDITY} {time.now:mm}`);
  runtime.services.fileStore.state.update({ isDiskFull: true });
  await advanceMinutes(runtime, 89);
  expect(provider.requests).toHaveLength(3);
});
