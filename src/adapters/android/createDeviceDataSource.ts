import type { DeviceDataSource } from '../../services/DeviceDataSource';
import type { BatteryReading, SystemReading } from '../../types/snapshot';
import { getBuildConfiguration } from './getBuildConfiguration';
import { loadNetInfo, readConnection } from './readConnection';
import NativeDeviceAccess from './specs/NativeDeviceAccess';
import NativeDeviceData from './specs/NativeDeviceData';

/** Importing the library registers battery and headphone receivers, so it is loaded on first use. */
function loadDeviceInfo(): typeof import('react-native-device-info') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-device-info');
}

async function readBattery(): Promise<BatteryReading | null> {
  const [{ batteryLevel, batteryState }, { temperatureC, voltageV, timeToFullMs, timeToEmptyMs }] = await Promise.all([
    loadDeviceInfo().getPowerState(),
    NativeDeviceData.readBatteryDetails(),
  ]);
  if (batteryLevel === undefined || batteryLevel < 0) return null;

  const isCharging = batteryState === 'charging' || batteryState === 'full';
  const remainingMs = isCharging ? timeToFullMs : timeToEmptyMs;
  return { percent: Math.round(batteryLevel * 100), isCharging, temperatureC, voltageV, remainingMs };
}

async function readSystem(): Promise<SystemReading> {
  const deviceInfo = loadDeviceInfo();
  const [times, freeBytes, totalBytes] = await Promise.all([
    NativeDeviceData.readSystemTimes(),
    deviceInfo.getFreeDiskStorage(),
    deviceInfo.getTotalDiskCapacity(),
  ]);
  // The library returns -1 if it cannot read a size.
  return {
    ...times,
    storageFreeBytes: freeBytes < 0 ? null : freeBytes,
    storageTotalBytes: totalBytes < 0 ? null : totalBytes,
    model: deviceInfo.getModel(),
  };
}

async function readOperator(): Promise<string | null> {
  const carrier = await loadDeviceInfo().getCarrier();
  return carrier === '' || carrier === 'unknown' ? null : carrier;
}

export function createDeviceDataSource(): DeviceDataSource {
  let netInfo: ReturnType<typeof loadNetInfo> | undefined;
  const changeSubscriptions = new Set<object>();

  return {
    getBuildConfiguration,
    readEnvironment: () => NativeDeviceData.readEnvironment(),
    readBattery,
    readSystem,
    async readNetwork() {
      netInfo ??= loadNetInfo();
      const [connection, details, operator] = await Promise.all([
        readConnection(netInfo),
        NativeDeviceData.readNetworkDetails(),
        readOperator(),
      ]);
      return { ...connection, ...details, operator };
    },
    async readTraffic(ranges) {
      const entries = Object.entries(ranges).map(async ([period, { startMs, endMs }]) => [
        period,
        await NativeDeviceData.readTraffic(startMs, endMs),
      ]);
      return Object.fromEntries(await Promise.all(entries));
    },
    readCalendar: ({ startMs, endMs }) => NativeDeviceData.readCalendar(startMs, endMs),
    readCalls: () => NativeDeviceData.readMissedCalls(),
    async readMessages() {
      const unreadCount = await NativeDeviceData.readUnreadMessageCount();
      return unreadCount === null ? null : { unreadCount };
    },
    readPalette: () => NativeDeviceData.readPalette(),
    chooseGmailAccount: () => NativeDeviceAccess.chooseGoogleAccount(),
    listGmailLabels: address => NativeDeviceData.listGmailLabels(address),
    listMailApps: () => NativeDeviceData.listMailApps(),
    readNotificationCount: packageName => NativeDeviceData.readNotificationCount(packageName),
    subscribe(listener) {
      const subscription = NativeDeviceData.onChange(listener);
      changeSubscriptions.add(subscription);
      NativeDeviceData.setChangeEventsEnabled(true);
      return () => {
        subscription.remove();
        changeSubscriptions.delete(subscription);
        NativeDeviceData.setChangeEventsEnabled(changeSubscriptions.size > 0);
      };
    },
  };
}
