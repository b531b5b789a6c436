import { MS_PER_DAY } from '../../engine/time/timeUnits';
import { getTrafficPeriodRanges } from '../../engine/variables/trafficPeriods';
import type { Dependencies } from '../../types/dependencies';
import type { PermissionId } from '../../types/permission';
import type { Settings } from '../../types/settings';
import type { DataSource, DeviceEnvironment, Readings } from '../../types/snapshot';
import { readUnreadCounts } from '../mail/readUnreadCounts';
import type { StorageRuntime } from '../runtime';
import { readWeatherCaches } from '../weather/readWeatherCaches';
import { addBatterySample, estimateRemainingMs } from './batteryEstimate';

export interface ReadContext extends StorageRuntime {
  readonly nowMs: number;
  readonly environment: DeviceEnvironment;
  readonly settings: Settings;
  readonly dependencies: Dependencies;
}

export interface SourceDefinition<Value> {
  /** Without it the source is not read. */
  readonly permission?: PermissionId;
  /** Without it a part of the value is null. */
  readonly optionalPermission?: PermissionId;
  /** Whether the value is kept for `minIntervalMin`. Other sources follow events, and are read for each snapshot. */
  readonly isCached: boolean;
  read(context: ReadContext): Promise<Value>;
  /** An instant at which a cached value is known to be wrong. */
  getChangeTimeMs?(value: Value): number | null;
}

// Variables cover 31 days. A day on each side covers all-day events, which are stored in UTC, and one more the cache.
const CALENDAR_PAST_MS = MS_PER_DAY;
const CALENDAR_FUTURE_MS = 33 * MS_PER_DAY;

async function readBattery({ services, repositories, nowMs, dependencies }: ReadContext): Promise<Readings['battery']> {
  const battery = await services.deviceData.readBattery();
  if (!battery || battery.remainingMs !== null || !dependencies.triggers.has('batteryDetail')) return battery;

  const sample = { timeMs: nowMs, percent: battery.percent, isCharging: battery.isCharging };
  // The level stays valid if the samples cannot be stored.
  const samples = await repositories.batterySamples.update(stored => addBatterySample(stored, sample)).catch(() => []);
  return { ...battery, remainingMs: estimateRemainingMs(samples) };
}

async function readAutomation({ services: { automation } }: ReadContext): Promise<Readings['automation']> {
  const { isEnabled } = await automation.getConfiguration();
  if (!isEnabled) return null;
  const variables = await automation.listVariables();
  return new Map(variables.map(({ name, value }) => [name.toLowerCase(), value]));
}

export const SOURCE_DEFINITIONS: { readonly [Source in DataSource]: SourceDefinition<Readings[Source]> } = {
  battery: { isCached: false, read: readBattery },
  system: {
    isCached: true,
    read: ({ services }) => services.deviceData.readSystem(),
    getChangeTimeMs: system => system?.nextAlarmMs ?? null,
  },
  network: {
    optionalPermission: 'wifiName',
    isCached: true,
    read: ({ services }) => services.deviceData.readNetwork(),
  },
  traffic: {
    permission: 'usageAccess',
    isCached: true,
    read: ({ services, nowMs, environment: { timeZone, locale }, settings }) =>
      services.deviceData.readTraffic(getTrafficPeriodRanges(nowMs, timeZone, locale, settings.billingDay)),
  },
  calendar: {
    permission: 'calendar',
    isCached: true,
    read: ({ services, nowMs }) =>
      services.deviceData.readCalendar({ startMs: nowMs - CALENDAR_PAST_MS, endMs: nowMs + CALENDAR_FUTURE_MS }),
  },
  calls: { permission: 'missedCalls', isCached: false, read: ({ services }) => services.deviceData.readCalls() },
  messages: { permission: 'messages', isCached: false, read: ({ services }) => services.deviceData.readMessages() },
  // Each mail account has its own permission.
  mail: {
    isCached: false,
    read: async ({ services, repositories }) =>
      readUnreadCounts(services, (await repositories.mailAccounts.read()).accounts),
  },
  automation: { isCached: false, read: readAutomation },
  palette: { isCached: false, read: ({ services }) => services.deviceData.readPalette() },
  weather: {
    isCached: false,
    read: ({ repositories, dependencies }) => readWeatherCaches(repositories, dependencies.weatherLocationReferences),
  },
};
