import { addLocation } from '../../src/tasks/locations/savedLocations';
import { createTestRuntime, waitForRefresh, type TestRuntime } from '../support/createTestRuntime';
import { OSLO, TOKYO } from '../support/locations';
import { advanceMinutes, getShownText, placeText } from '../support/placedWidgets';

let runtime: TestRuntime;
beforeEach(async () => {
  runtime = createTestRuntime({ nowUtc: '2027-01-10T09:00:00Z', timeZone: 'UTC' });
  await addLocation(runtime, OSLO);
  await addLocation(runtime, TOKYO);
});

function listRequestedLocationIds() {
  const { metno, owm } = runtime.services.weatherProviders;
  return [...metno.requests, ...owm.requests].map(request => request.locationId);
}

test('a template without weather variables causes no request in two hours', async () => {
  const hostId = await placeText(runtime, '{time.now} {clock.loc1.now}');
  await advanceMinutes(runtime, 120);
  expect(getShownText(runtime, hostId)).toBe('11:00 12:00');
  expect(listRequestedLocationIds()).toEqual([]);
});

test('two widgets that show one location share one request per interval', async () => {
  await placeText(runtime, '{wx.loc2.temp}');
  await placeText(runtime, '{wx.loc2.max.d1}');
  await advanceMinutes(runtime, 60);
  expect(listRequestedLocationIds()).toEqual(['loc2', 'loc2', 'loc2']);
});

test('requests stop when the last weather widget is removed', async () => {
  await placeText(runtime, '{time.now}');
  const hostId = await placeText(runtime, '{wx.temp}');
  runtime.services.widgetHost.removeWidget(hostId);
  await waitForRefresh(runtime);
  await advanceMinutes(runtime, 120);
  expect(listRequestedLocationIds()).toEqual(['loc1']);
});
