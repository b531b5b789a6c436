import { EMPTY_READINGS } from '../../src/constants/emptyReadings';
import { templateSchema } from '../../src/engine/template/templateSchema';
import type { Snapshot } from '../../src/types/snapshot';

export const NOW_MS = Date.parse('2027-01-10T09:41:00Z');

/** Parses a 200 × 100 template from sparse layer JSON, as a file would hold it. */
export function createTemplate(layers: readonly object[], overrides: object = {}) {
  return templateSchema.parse({ id: 'test', name: 'Test', widthDp: 200, heightDp: 100, layers, ...overrides });
}

export function createBattery(percent: number): Snapshot['battery'] {
  return { percent, isCharging: false, temperatureC: 31.2, voltageV: 4, remainingMs: 545 * 60_000 };
}

/** A snapshot in which every data source is unavailable, unless `overrides` provides it. */
export function createSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    nowMs: NOW_MS,
    timeZone: 'UTC',
    locale: 'en-GB',
    is24Hour: true,
    isDarkMode: false,
    units: 'metric',
    billingDay: 1,
    locations: [],
    ...EMPTY_READINGS,
    ...overrides,
  };
}

/** One location whose forecast, 18.4 °C and partly cloudy, was fetched at `NOW_MS`. */
export const LISBON_WEATHER: Pick<Snapshot, 'locations' | 'weather'> = {
  locations: [{ id: 'loc1', name: 'Lisbon', lat: 38.72, lon: -9.14, tz: 'Europe/Lisbon', isCurrent: false }],
  weather: [
    {
      locationId: 'loc1',
      provider: 'metno',
      fetchedAt: new Date(NOW_MS).toISOString(),
      current: { tempC: 18.4, code: 802, humidity: 60, windKph: 14 },
      daily: [],
    },
  ],
};
