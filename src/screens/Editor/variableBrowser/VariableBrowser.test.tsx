import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { DeviceState } from '../../../../dev/fakes/deviceState';
import { storeLocations } from '../../../../dev/fakes/storeWeatherState';
import { createTestRuntime, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createScope } from '../../../../test/support/expressions';
import { SAVED_OSLO } from '../../../../test/support/locations';
import { changeDevice } from '../../../../test/support/placedWidgets';
import { renderComponent } from '../../../../test/support/renderComponent';
import { pressButton, pressControl } from '../../../../test/support/userActions';
import type { FieldType } from '../../../engine/expression/types';
import { VariableBrowser } from './VariableBrowser';

async function openBrowser(group: string, runtime: TestRuntime = createTestRuntime(), fieldType: FieldType = 'text') {
  const callbacks = { onInsert: jest.fn(), onClose: jest.fn() };
  const scope = createScope({ greeting: ['text', 'Hello'] });
  await renderComponent(
    runtime,
    <VariableBrowser scope={scope} fieldType={fieldType} widgetSize={{ widthDp: 360, heightDp: 180 }} {...callbacks} />,
  );
  await pressControl('radio', group);
  await act(async () => {});
  return callbacks;
}

test('a tap on a value inserts its reference', async () => {
  const { onInsert } = await openBrowser('Battery');
  await pressButton('Level: 72');
  expect(onInsert).toHaveBeenCalledWith('{batt.pct}', 'reference');
});

test('a tap on a function inserts its example call', async () => {
  const { onInsert } = await openBrowser('Functions');
  await pressButton('Square root: 4');
  expect(onInsert).toHaveBeenCalledWith('sqrt(16)', 'function');
});

test.each([
  ['text', ['formatBytes({traffic.mobile.today})', 'function']],
  ['number', ['{traffic.mobile.today}', 'reference']],
] as const)('a byte count goes into a %s field as %j', async (fieldType, expected) => {
  const { onInsert } = await openBrowser('Traffic', createTestRuntime(), fieldType);
  await pressButton('Mobile data today: 84 MB');
  expect(onInsert).toHaveBeenCalledWith(...expected);
});

test('values follow the device', async () => {
  const runtime = createTestRuntime();
  await openBrowser('Battery', runtime);
  const changes: Partial<DeviceState> = { battery: { percent: 15, isCharging: false } };
  await act(() => changeDevice(runtime, changes));
  expect(await screen.findByRole('button', { name: 'Level: 15' })).toBeTruthy();
});

test("the design's variables are listed with their values", async () => {
  await openBrowser('This design');
  expect(screen.getByRole('button', { name: 'greeting: Hello' })).toBeTruthy();
});

test('allowing a denied permission replaces -- with the value', async () => {
  await openBrowser('Calendar', createTestRuntime({ deniedPermissions: ['calendar'] }));
  expect(screen.getByRole('button', { name: 'Next event title: --' })).toBeTruthy();
  await pressButton('Allow calendar');
  expect(
    await screen.findByRole('button', { name: 'Next event title: Brunch with Maya' }, { timeout: 10_000 }),
  ).toBeTruthy();
});

test('a location with no forecast shows marked examples and sends no request', async () => {
  const runtime = createTestRuntime();
  await storeLocations(runtime.repositories, [SAVED_OSLO]);
  await openBrowser('Weather', runtime);
  expect(screen.getByText('Example values')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Temperature: 18' })).toBeTruthy();
  expect(runtime.services.weatherProviders.metno.requests).toEqual([]);
});

test('a search with no result in one group offers all groups', async () => {
  await openBrowser('Battery');
  await fireEventAsync.changeText(screen.getByPlaceholderText('Search values'), 'sunrise');
  await pressButton('Search all groups');
  expect(screen.getByText('{sun.rise}')).toBeTruthy();
});

test('the Back key closes the browser', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await openBrowser('All');
  addListener.mock.calls.forEach(([, handleBack]) => handleBack());
  expect(onClose).toHaveBeenCalledTimes(1);
});
