import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { OSLO, readLocations } from '../../../test/support/locations';
import { placeText } from '../../../test/support/placedWidgets';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { requestCurrentLocation } from './currentLocation';
import { refreshCurrentLocationIfStale } from './refreshCurrentLocationIfStale';
import { addLocation, deleteLocation } from './savedLocations';

const LONDON = { lat: 51.5072, lon: -0.1276 };
const LEEDS = { lat: 53.8, lon: -1.55 };

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime({ currentPosition: LONDON, timeZone: 'Europe/London' });
});

describe('requestCurrentLocation', () => {
  test('stores the position to two decimals, with the nearest city and the device zone', async () => {
    await requestCurrentLocation(runtime);
    expect(await readLocations(runtime)).toEqual([
      { id: 'loc1', name: 'London', lat: 51.51, lon: -0.13, tz: 'Europe/London', isCurrent: true },
    ]);
  });

  test('prompts only while the permission is missing', async () => {
    runtime.device.update({ deniedPermissions: ['location'] });
    await requestCurrentLocation(runtime);
    await requestCurrentLocation(runtime);
    expect(runtime.services.permissions.promptedPermissions).toEqual(['location']);
  });

  test('reads no position after a refusal', async () => {
    runtime.device.update({ deniedPermissions: ['location'], permissionAnswer: 'deny' });
    expect(await requestCurrentLocation(runtime)).toEqual({ status: 'off' });
    expect(runtime.services.geolocation.getReadCount()).toBe(0);
  });

  test('moves the existing entry and keeps its id', async () => {
    await requestCurrentLocation(runtime);
    runtime.device.update({ currentPosition: LEEDS });
    await requestCurrentLocation(runtime);
    expect(await readLocations(runtime)).toMatchObject([{ id: 'loc1', name: 'Leeds' }]);
  });

  test('keeps the last position when no fix arrives', async () => {
    await requestCurrentLocation(runtime);
    runtime.device.update({ currentPosition: undefined });
    expect(await requestCurrentLocation(runtime)).toEqual({ status: 'timeout' });
    expect(await readLocations(runtime)).toMatchObject([{ name: 'London' }]);
  });

  test.each([
    ['discards', 'another city', LEEDS, 0],
    ['keeps', 'the same city', { lat: 51.53, lon: -0.1 }, 1],
  ])('%s the cached weather after a move to %s', async (_, __, currentPosition, expectedRecordCount) => {
    await requestCurrentLocation(runtime);
    await runtime.weatherUpdater.updateWeatherCaches(['loc1']);
    runtime.device.update({ currentPosition });
    await requestCurrentLocation(runtime);
    expect(await runtime.repositories.weather.readAll()).toHaveLength(expectedRecordCount);
  });
});

describe('refreshCurrentLocationIfStale', () => {
  async function countReadsAfterMinutes(minuteCount: number) {
    const { clock, geolocation } = runtime.services;
    const previousReadCount = geolocation.getReadCount();
    clock.advanceTime(minuteCount * MS_PER_MINUTE);
    await refreshCurrentLocationIfStale(runtime);
    return geolocation.getReadCount() - previousReadCount;
  }

  test.each(['{wx.current.temp}', '{sun.loc1.rise}', '{wx.temp}'])('reads after 30 minutes for %s', async text => {
    await requestCurrentLocation(runtime);
    await placeText(runtime, text);
    expect([await countReadsAfterMinutes(30), await countReadsAfterMinutes(1)]).toEqual([0, 1]);
  });

  test('concurrent calls read once', async () => {
    await requestCurrentLocation(runtime);
    await placeText(runtime, '{wx.current.temp}');
    runtime.services.clock.advanceTime(60 * MS_PER_MINUTE);
    await Promise.all([refreshCurrentLocationIfStale(runtime), refreshCurrentLocationIfStale(runtime)]);
    expect(runtime.services.geolocation.getReadCount()).toBe(2);
  });

  test('does not read if no widget uses the current location', async () => {
    await requestCurrentLocation(runtime);
    await addLocation(runtime, OSLO);
    await placeText(runtime, '{wx.loc2.temp}');
    expect(await countReadsAfterMinutes(60)).toBe(0);
  });

  test('does not read unless the user has added the current location', async () => {
    await placeText(runtime, '{wx.current.temp}');
    expect(await countReadsAfterMinutes(60)).toBe(0);
  });

  test('does not read after the user has deleted the current location', async () => {
    await requestCurrentLocation(runtime);
    await deleteLocation(runtime, 'loc1');
    await placeText(runtime, '{wx.current.temp}');
    expect(await countReadsAfterMinutes(60)).toBe(0);
  });

  test('does not prompt for a revoked permission', async () => {
    await requestCurrentLocation(runtime);
    await placeText(runtime, '{wx.current.temp}');
    runtime.device.update({ deniedPermissions: ['location'] });
    await countReadsAfterMinutes(60);
    expect(runtime.services.permissions.promptedPermissions).toEqual([]);
  });
});
