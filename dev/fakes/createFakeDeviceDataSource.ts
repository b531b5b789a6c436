import { GMAIL_PACKAGE_NAME } from '../../src/constants/gmail';
import { MS_PER_MINUTE } from '../../src/engine/time/timeUnits';
import type { DeviceDataSource } from '../../src/services/DeviceDataSource';
import type { CalendarEvent, DataSource } from '../../src/types/snapshot';
import type { DeviceState } from './deviceState';
import type { ObservableState } from './observableState';

export type DeviceSource = Exclude<DataSource, 'automation' | 'weather'> | 'environment';
export type ReadFailure = 'reject' | 'hang';

export interface FakeDeviceDataSource extends DeviceDataSource {
  /** The number of reads of `source`, or of all sources together. */
  getReadCount(source?: DeviceSource): number;
  /** Null makes the source work again. */
  setFailure(source: DeviceSource, failure: ReadFailure | null): void;
}

function getBootTimeMs({ nowUtc, system }: DeviceState): number {
  return Date.parse(nowUtc) - (system?.uptimeMs ?? 0);
}

function toCalendarEvent(event: NonNullable<DeviceState['calendarEvents']>[number]): CalendarEvent {
  const { title, isAllDay, location = '', color = null } = event;
  return { title, isAllDay, location, color, startMs: Date.parse(event.startUtc), endMs: Date.parse(event.endUtc) };
}

function getNotifiedValues({ nowUtc, battery, timeZone, locale, is24Hour, isDarkMode }: DeviceState): string {
  return JSON.stringify([
    Math.floor(Date.parse(nowUtc) / MS_PER_MINUTE),
    battery,
    timeZone,
    locale,
    is24Hour,
    isDarkMode,
  ]);
}

export function createFakeDeviceDataSource(device: ObservableState<DeviceState>): FakeDeviceDataSource {
  const readCounts = new Map<DeviceSource, number>();
  const failures = new Map<DeviceSource, ReadFailure | null>();
  let accountChoiceCount = 0;

  // `uptimeMs` applies at the time when it is set; from then on the uptime grows with the clock.
  let bootTimeMs = getBootTimeMs(device.get());
  device.subscribe((state, previousState) => {
    if (state.system?.uptimeMs !== previousState.system?.uptimeMs) {
      bootTimeMs = getBootTimeMs(state);
    }
  });

  async function readSource<Value>(source: DeviceSource, getValue: (state: DeviceState) => Value): Promise<Value> {
    readCounts.set(source, (readCounts.get(source) ?? 0) + 1);
    switch (failures.get(source)) {
      case 'reject':
        throw new Error(`Simulated failure of source "${source}"`);
      case 'hang':
        return new Promise(() => {});
      default:
        return getValue(device.get());
    }
  }

  return {
    getReadCount: source =>
      source ? (readCounts.get(source) ?? 0) : [...readCounts.values()].reduce((sum, count) => sum + count, 0),
    setFailure: (source, failure) => void failures.set(source, failure),

    getBuildConfiguration: () => ({
      weatherContact: 'inlay@example.com',
      adUnitId: 'example-ad-unit',
      appVersion: '1.0.0',
      flavor: device.get().flavor,
    }),
    readEnvironment: () =>
      readSource('environment', ({ timeZone, locale, is24Hour, isDarkMode }) => ({
        timeZone,
        locale,
        is24Hour,
        isDarkMode,
      })),
    readBattery: () =>
      readSource('battery', ({ battery }) => {
        if (!battery) return null;
        const { percent, isCharging, temperatureC = null, voltageV = null, remainingMs = null } = battery;
        return { percent, isCharging, temperatureC, voltageV, remainingMs };
      }),
    readSystem: () =>
      readSource('system', ({ system }) => {
        if (!system) return null;
        const { nextAlarmUtc, storageFreeBytes, storageTotalBytes, model } = system;
        const nextAlarmMs = nextAlarmUtc === null ? null : Date.parse(nextAlarmUtc);
        return { bootTimeMs, nextAlarmMs, storageFreeBytes, storageTotalBytes, model };
      }),
    readNetwork: () =>
      readSource('network', ({ network, deniedPermissions }) => {
        if (!network) return null;
        const ssid = deniedPermissions.includes('wifiName') ? null : network.ssid;
        return { ...network, ssid, isOnline: network.type !== 'Offline' };
      }),
    readTraffic: () => readSource('traffic', ({ traffic }) => traffic ?? null),
    readCalendar: range =>
      readSource('calendar', ({ calendarEvents }) => {
        const events = calendarEvents?.map(toCalendarEvent);
        return events?.filter(event => event.endMs >= range.startMs && event.startMs < range.endMs) ?? null;
      }),
    readCalls: () =>
      readSource('calls', ({ calls, deniedPermissions, flavor }) => {
        if (!calls) return null;
        const hasCallerName = flavor === 'direct' && !deniedPermissions.includes('callerName');
        return { ...calls, lastCaller: hasCallerName ? calls.lastCaller : null };
      }),
    readMessages: () => readSource('messages', ({ messages }) => messages ?? null),
    readPalette: () => readSource('palette', ({ palette }) => palette ?? null),
    // The simulated user chooses each account in turn, and cancels if there is none.
    async chooseGmailAccount() {
      const accounts = device.get().gmailAccounts ?? [];
      return accounts[accountChoiceCount++ % accounts.length]?.address ?? null;
    },
    listGmailLabels: address =>
      readSource('mail', state => state.gmailAccounts?.find(account => account.address === address)?.labels ?? null),
    async listMailApps() {
      const { gmailAccounts, mailApps = [] } = device.get();
      const apps = mailApps.map(({ packageName, label }) => ({ packageName, label }));
      return gmailAccounts ? [{ packageName: GMAIL_PACKAGE_NAME, label: 'Gmail' }, ...apps] : apps;
    },
    readNotificationCount: packageName =>
      readSource('mail', state => state.mailApps?.find(app => app.packageName === packageName)?.notificationCount ?? 0),
    subscribe: listener =>
      device.subscribe((state, previousState) => {
        if (getNotifiedValues(state) !== getNotifiedValues(previousState)) listener();
      }),
  };
}
