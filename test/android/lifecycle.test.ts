import { storeLocations } from '../../dev/fakes/storeWeatherState';
import { storeAssignment } from '../../src/tasks/widgets/storeAssignment';
import { SAVED_OSLO } from '../support/locations';
import { createTextWidgetTemplate, createWidgetRuntime, getShownText } from '../support/placedWidgets';
import { findAll, KOTLIN_CODE, KOTLIN_DIRECTORY, readText } from './androidProject';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

test('the application is cast only safely, because a backup process has the base class', () => {
  expect(findAll(KOTLIN_CODE, /(as\??) (?:React|Main)Application/g)).toEqual(['as?']);
});

test('MainActivity starts a due task that may use the network when it stops', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toMatch(
    /fun onStop\(\) \{[^}]*RefreshRequest\(setOf\(RefreshReason\.DUE\), isNetworkAllowed = true\)/,
  );
});

test('a due task lasts until the weather that the screens requested is published', async () => {
  const runtime = createWidgetRuntime();
  const { services, repositories, widgetRefresher } = runtime;
  const provider = services.weatherProviders.metno;
  const { fetchForecast } = provider;
  let sendResponse = () => {};
  const response = new Promise<void>(resolve => (sendResponse = resolve));
  jest.spyOn(provider, 'fetchForecast').mockImplementation(request => response.then(() => fetchForecast(request)));
  await storeLocations(repositories, [SAVED_OSLO]);
  await repositories.templates.write(createTextWidgetTemplate('{wx.humidity}', { id: 'card' }));
  const hostId = services.widgetHost.placeWidget();
  await widgetRefresher.waitUntilIdle();
  await storeAssignment(runtime, hostId, 'card');
  await widgetRefresher.refreshAfterChange();

  const shownTextAtTaskEnd = widgetRefresher
    .refreshWidgets({ reasons: ['due'], forcedHostIds: [], isNetworkAllowed: true })
    .then(() => getShownText(runtime, hostId));
  await flushPromises();
  sendResponse();

  expect(await shownTextAtTaskEnd).toMatch(/^\d+$/);
  expect(provider.requests).toHaveLength(1);
});
