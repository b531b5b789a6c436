import { screen } from '@testing-library/react-native';
import { storeLocations } from '../../../dev/fakes/storeWeatherState';
import type { TestRuntime } from '../../../test/support/createTestRuntime';
import { SAVED_OSLO } from '../../../test/support/locations';
import {
  advanceMinutes,
  createWidgetRuntime,
  getShownText,
  placeText,
  updateInstance,
} from '../../../test/support/placedWidgets';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { WidgetStatusScreen } from './WidgetStatusScreen';

const CLOCK = '{time.now:HH:mm}';

const renderStatus = (runtime: TestRuntime) =>
  renderComponent(runtime, <WidgetStatusScreen />, ['WeatherSettings', 'Locations', 'WidgetList', 'TemplatePicker']);

test('without widgets it shows the empty state', async () => {
  await renderStatus(createWidgetRuntime());
  expect(await screen.findByText('No widgets yet')).toBeOnTheScreen();
});

test('a widget shows its last change, next update and counts', async () => {
  const runtime = createWidgetRuntime();
  await placeText(runtime, '{time.now:D} {batt.pct}');
  await advanceMinutes(runtime, 12);
  await renderStatus(runtime);
  expect(await screen.findByText('12 min ago')).toBeOnTheScreen();
  expect(screen.getByText('In 14 h, or when the battery changes')).toBeOnTheScreen();
  expect(screen.getByText('1 redraw · 0 requests')).toBeOnTheScreen();
});

test('granting a missing permission fills the widget and clears the problem', async () => {
  const runtime = createWidgetRuntime({ deniedPermissions: ['calendar'] });
  const hostId = await placeText(runtime, '{cal.next.title}');
  await renderStatus(runtime);
  await pressButton('Allow calendar');
  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(getShownText(runtime, hostId)).toBe('Brunch with Maya');
});

test('trying again fetches the weather after an offline spell', async () => {
  const runtime = createWidgetRuntime();
  await storeLocations(runtime.repositories, [SAVED_OSLO]);
  runtime.services.weatherProviders.metno.setFailure('unreachable');
  await placeText(runtime, '{wx.temp}');
  await renderStatus(runtime);
  expect(await screen.findByText('No connection · Oslo')).toBeOnTheScreen();
  runtime.services.weatherProviders.metno.setFailure(null);
  await pressButton('Try again');
  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
});

test('a missing key leads to the weather settings', async () => {
  const runtime = createWidgetRuntime();
  await storeLocations(runtime.repositories, [SAVED_OSLO]);
  await runtime.repositories.settings.update(settings => ({ ...settings, provider: 'owm' }));
  await placeText(runtime, '{wx.temp}');
  await renderStatus(runtime);
  await pressButton('Weather settings');
  expect(screen.getByText('WeatherSettings {}')).toBeOnTheScreen();
});

test('a missing location leads to Places', async () => {
  const runtime = createWidgetRuntime();
  await placeText(runtime, '{wx.temp}');
  await renderStatus(runtime);
  await pressButton('Add a place');
  expect(screen.getByText('Locations {}')).toBeOnTheScreen();
});

test('editing a locked widget leads to its unlock prompt', async () => {
  const runtime = createWidgetRuntime();
  await updateInstance(runtime, await placeText(runtime, '$5/$'), { locked: true });
  await renderStatus(runtime);
  await pressButton('Edit design');
  expect(screen.getByText('WidgetList {"hostId":1}')).toBeOnTheScreen();
});

test.each([
  ['a stopped service', { isServiceStopped: true }, 'Start again'],
  ['a background restriction', { isBackgroundRestricted: true }, 'Open App info'],
])('%s is fixed by its button', async (_, schedulerChanges, label) => {
  const runtime = createWidgetRuntime();
  await placeText(runtime, CLOCK);
  runtime.services.scheduler.state.update(schedulerChanges);
  await renderStatus(runtime);
  await pressButton(label);
  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
});

test('switching live updates off moves the scheduler to alarms and warns of late clocks', async () => {
  const runtime = createWidgetRuntime();
  await placeText(runtime, CLOCK);
  await renderStatus(runtime);
  await pressControl('switch', 'Live updates');
  expect(await screen.findByText('Clocks can be minutes late')).toBeOnTheScreen();
  expect(runtime.services.scheduler.state.get().plan.isServiceEnabled).toBe(false);
});

test('a report that cannot be read can be loaded again', async () => {
  const runtime = createWidgetRuntime();
  const getStatus = jest.spyOn(runtime.services.scheduler, 'getStatus').mockRejectedValue(new Error('Binder died'));
  await renderStatus(runtime);
  await screen.findByText('Couldn’t load this page');
  getStatus.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('No widgets yet')).toBeOnTheScreen();
});
