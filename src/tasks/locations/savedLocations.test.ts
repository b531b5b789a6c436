import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO, readLocations, TOKYO } from '../../../test/support/locations';
import { placeText } from '../../../test/support/placedWidgets';
import { addLocation, deleteLocation, moveLocation } from './savedLocations';

let runtime: TestRuntime;
beforeEach(async () => {
  runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
  await addLocation(runtime, TOKYO);
});

test('the id of a deleted location is not reused, even after a restart', async () => {
  await deleteLocation(runtime, 'loc2');
  expect(await addLocation(restartRuntime(runtime), TOKYO)).toBe('loc3');
});

test('adding a saved location again gives its id', async () => {
  expect(await addLocation(runtime, OSLO)).toBe('loc1');
  expect(await readLocations(runtime)).toHaveLength(2);
});

test('moving changes the order and keeps the ids', async () => {
  await moveLocation(runtime, 'loc2', 0);
  expect(await readLocations(runtime)).toMatchObject([
    { id: 'loc2', name: 'Tokyo' },
    { id: 'loc1', name: 'Oslo' },
  ]);
});

test('a location that placed widgets name is not deleted', async () => {
  await placeText(runtime, '{wx.loc2.temp} {sun.loc2.rise}');
  await placeText(runtime, '{clock.loc2.now}');
  await placeText(runtime, '{clock.loc1.now}');
  expect(await deleteLocation(runtime, 'loc2')).toEqual({ status: 'inUse', widgetCount: 2 });
  expect(await readLocations(runtime)).toHaveLength(2);
});

test('the first location is in use by a widget that names none', async () => {
  await placeText(runtime, '{wx.temp}');
  expect(await deleteLocation(runtime, 'loc1')).toEqual({ status: 'inUse', widgetCount: 1 });
});

test('deleting a location deletes its weather', async () => {
  await runtime.weatherUpdater.updateWeatherCaches(['loc1', 'loc2']);
  await deleteLocation(runtime, 'loc1');
  expect(await runtime.repositories.weather.readAll()).toMatchObject([{ id: 'loc2' }]);
});
