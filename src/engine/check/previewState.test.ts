import { createSnapshot, NOW_MS } from '../../../test/support/templates';
import { MS_PER_DAY } from '../time/timeUnits';
import { createDependencies } from '../variables/dependencies';
import { applyExampleData } from '../variables/exampleData';
import { isWeatherStale } from '../variables/weatherAge';
import { applyPreviewState } from './previewState';

const { snapshot } = applyExampleData(
  createSnapshot(),
  createDependencies({
    sources: ['battery', 'system', 'network', 'weather'],
    locationReferences: [''],
    weatherLocationReferences: [''],
  }),
);

test('an empty state changes nothing', () => {
  expect(applyPreviewState(snapshot, {})).toEqual(snapshot);
});

test('false and 0 override the live values', () => {
  expect(applyPreviewState(snapshot, { batteryPercent: 0, is24Hour: false })).toMatchObject({
    battery: { percent: 0 },
    is24Hour: false,
  });
});

test('the forecast moves with the date', () => {
  expect(applyPreviewState(snapshot, { nowMs: NOW_MS + 30 * MS_PER_DAY }).weather).toMatchObject([
    { fetchedAt: '2027-02-09T09:41:00.000Z', fetchDateForecast: { date: '2027-02-09' } },
  ]);
});

test('highs and lows move with the temperature', () => {
  expect(applyPreviewState(snapshot, { temperatureC: -2 }).weather).toMatchObject([
    { current: { tempC: -2 }, fetchDateForecast: { minC: -9, maxC: 0 } },
  ]);
});

test('an earlier date is still after the boot time', () => {
  const { system, nowMs } = applyPreviewState(snapshot, { nowMs: NOW_MS - 30 * MS_PER_DAY });
  expect(system?.bootTimeMs).toBeLessThan(nowMs);
});

test('offline disconnects the network', () => {
  expect(applyPreviewState(snapshot, { isOffline: true }).network).toMatchObject({ isOnline: false, ssid: null });
});

test('offline makes the forecast stale', () => {
  expect(isWeatherStale(applyPreviewState(snapshot, { isOffline: true }), [''])).toBe(true);
});

test('no data removes the readings and locations', () => {
  expect(applyPreviewState(snapshot, { hasNoData: true })).toEqual(createSnapshot());
});
