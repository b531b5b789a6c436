import { DeviceEventEmitter, NativeModules } from 'react-native';
import { getTrafficPeriodRanges } from '../../engine/variables/trafficPeriods';
import { createDeviceDataSource } from './createDeviceDataSource';
import NativeDeviceData from './specs/NativeDeviceData';

jest.mock('react-native-device-info', () => jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('./specs/NativeDeviceAccess', () => ({ chooseGoogleAccount: async () => 'sam@example.com' }));
jest.mock('./specs/NativeDeviceData', () => ({
  getBuildConfiguration: () => ({ weatherContact: 'a@example.com', adUnitId: 'ad', appVersion: '1.2', hasCallLogAccess: false }),
  readBatteryDetails: async () => ({ temperatureC: 31.2, voltageV: 4.02, timeToFullMs: 1000, timeToEmptyMs: 9000 }),
  readSystemTimes: async () => ({ bootTimeMs: 5, nextAlarmMs: null }),
  readNetworkDetails: async () => ({ ssid: 'Home', wifiSignalLevel: 4, mobileSignalLevel: 2 }),
  readTraffic: async (startMs: number, endMs: number) => ({ mobile: null, wifi: { received: startMs, sent: endMs } }),
  readCalendar: jest.fn(),
  readUnreadMessageCount: jest.fn(),
  setChangeEventsEnabled: jest.fn(),
  onChange: jest.fn(() => ({ remove: jest.fn() })),
}));

const deviceInfo = jest.requireMock('react-native-device-info');
const nativeData = jest.mocked(NativeDeviceData);
// The real netinfo library runs on this native module, so that its reachability check is under test.
const readNativeNetInfo = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState: readNativeNetInfo,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const WIFI_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };

const deviceData = createDeviceDataSource();

test('the flavour follows the call log build flag', () => {
  expect(deviceData.getBuildConfiguration()).toEqual({ weatherContact: 'a@example.com', adUnitId: 'ad', appVersion: '1.2', flavor: 'play' });
});

test('loads neither library until a source needs it', () => {
  jest.isolateModules(() => {
    const loadLibrary = jest.fn();
    jest.doMock('@react-native-community/netinfo', loadLibrary);
    jest.doMock('react-native-device-info', loadLibrary);
    jest.requireActual('./createDeviceDataSource').createDeviceDataSource();
    jest.dontMock('@react-native-community/netinfo');
    jest.doMock('react-native-device-info', () => deviceInfo);
    expect(loadLibrary).not.toHaveBeenCalled();
  });
});

describe('battery', () => {
  test('rounds the single-precision level to a percentage', async () => {
    deviceInfo.getPowerState.mockResolvedValue({ batteryLevel: Math.fround(0.57), batteryState: 'unplugged' });
    expect(await deviceData.readBattery()).toMatchObject({ percent: 57, temperatureC: 31.2, voltageV: 4.02 });
  });

  test.each([
    ['unplugged', false, 9000],
    ['charging', true, 1000],
    ['full', true, 1000],
  ])('state %s gives isCharging %s and remainingMs %i', async (batteryState, isCharging, remainingMs) => {
    deviceInfo.getPowerState.mockResolvedValue({ batteryLevel: 0.5, batteryState });
    expect(await deviceData.readBattery()).toMatchObject({ isCharging, remainingMs });
  });

  test('is null if the level is unknown', async () => {
    deviceInfo.getPowerState.mockResolvedValue({ batteryLevel: -1 });
    expect(await deviceData.readBattery()).toBeNull();
  });
});

test('an unreadable storage size is null', async () => {
  deviceInfo.getFreeDiskStorage.mockResolvedValue(-1);
  deviceInfo.getTotalDiskCapacity.mockResolvedValue(128);
  expect(await deviceData.readSystem()).toMatchObject({ bootTimeMs: 5, storageFreeBytes: null, storageTotalBytes: 128 });
});

describe('network', () => {
  test.each([
    ['Wi-Fi', WIFI_STATE],
    ['5G', { ...WIFI_STATE, type: 'cellular', details: { cellularGeneration: '5g' } }],
    ['Mobile', { ...WIFI_STATE, type: 'cellular' }],
    ['Ethernet', { ...WIFI_STATE, type: 'ethernet' }],
    ['Offline', { type: 'none', isConnected: false, isInternetReachable: false, details: {} }],
  ])('reports the type %s', async (type, state) => {
    readNativeNetInfo.mockResolvedValue(state);
    expect(await deviceData.readNetwork()).toMatchObject({ type, isOnline: type !== 'Offline' });
  });

  test('Wi-Fi behind a captive portal is not online', async () => {
    readNativeNetInfo.mockResolvedValue({ ...WIFI_STATE, isInternetReachable: false });
    expect(await deviceData.readNetwork()).toMatchObject({ type: 'Wi-Fi', isOnline: false, ssid: 'Home' });
  });

  test('sends no reachability request, even if Android gives no verdict', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'));
    readNativeNetInfo.mockResolvedValue({ ...WIFI_STATE, isInternetReachable: undefined });
    await deviceData.readNetwork();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('waits for the first state after a cold start', async () => {
    readNativeNetInfo.mockResolvedValue({ type: 'unknown', isConnected: false, isInternetReachable: false });
    setTimeout(() => {
      readNativeNetInfo.mockResolvedValue(WIFI_STATE);
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', WIFI_STATE);
    });
    expect(await deviceData.readNetwork()).toMatchObject({ type: 'Wi-Fi' });
  });

  test('the operator is null without a SIM', async () => {
    readNativeNetInfo.mockResolvedValue(WIFI_STATE);
    deviceInfo.getCarrier.mockResolvedValue('');
    expect(await deviceData.readNetwork()).toMatchObject({ operator: null });
  });
});

test('traffic is read for the range of each period', async () => {
  const ranges = getTrafficPeriodRanges(Date.parse('2027-01-10T09:41:00Z'), 'UTC', 'en-GB', 1);
  const traffic = await deviceData.readTraffic(ranges);
  expect(traffic?.yesterday?.wifi).toEqual({ received: ranges.yesterday.startMs, sent: ranges.yesterday.endMs });
});

test('the calendar is queried from the start to the end of the range', async () => {
  await deviceData.readCalendar({ startMs: 1, endMs: 2 });
  expect(nativeData.readCalendar).toHaveBeenCalledWith(1, 2);
});

test.each([
  [0, { unreadCount: 0 }],
  [null, null],
])('a native message count of %s gives %j', async (count, expected) => {
  nativeData.readUnreadMessageCount.mockResolvedValue(count);
  expect(await deviceData.readMessages()).toEqual(expected);
});

test('change events stay enabled until the last listener unsubscribes', () => {
  const unsubscribeFirst = deviceData.subscribe(jest.fn());
  const unsubscribeSecond = deviceData.subscribe(jest.fn());
  unsubscribeFirst();
  expect(nativeData.setChangeEventsEnabled).toHaveBeenLastCalledWith(true);
  unsubscribeSecond();
  expect(nativeData.setChangeEventsEnabled).toHaveBeenLastCalledWith(false);
});
