import type { DeviceState } from '../../../dev/fakes/deviceState';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { createDependencies } from '../../engine/variables/dependencies';
import type { DataSource } from '../../types/snapshot';
import { SOURCE_TIMEOUT_MS } from './createSnapshotReader';

function setUpReader(deviceChanges: Partial<DeviceState> = {}) {
  const runtime = createTestRuntime(deviceChanges);
  const readSources = (...sources: DataSource[]) =>
    runtime.snapshotReader.readSnapshot(createDependencies({ sources }));
  const advanceMinutes = (count: number) => runtime.services.clock.advanceTime(count * MS_PER_MINUTE);
  return { ...runtime, deviceData: runtime.services.deviceData, readSources, advanceMinutes };
}

afterEach(() => jest.useRealTimers());

describe('sources', () => {
  test('reads only the environment and the sources in use', async () => {
    const { readSources, deviceData } = setUpReader();
    const snapshot = await readSources('battery');
    expect(snapshot).toMatchObject({ battery: { percent: 72 }, calendar: null, timeZone: 'Europe/London' });
    expect(deviceData.getReadCount()).toBe(2);
  });

  test('a failing source is null and leaves the others intact', async () => {
    const { readSources, deviceData } = setUpReader();
    deviceData.setFailure('calendar', 'reject');
    expect(await readSources('calendar', 'battery')).toMatchObject({ calendar: null, battery: { percent: 72 } });
  });

  test('hanging sources time out together and leave the others intact', async () => {
    jest.useFakeTimers();
    const { readSources, deviceData } = setUpReader();
    deviceData.setFailure('calendar', 'hang');
    deviceData.setFailure('traffic', 'hang');
    const read = readSources('calendar', 'traffic', 'battery');
    await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);
    expect(await read).toMatchObject({ calendar: null, traffic: null, battery: { percent: 72 } });
  });

  test('a failed source is retried by the next snapshot', async () => {
    const { readSources, deviceData } = setUpReader();
    deviceData.setFailure('calendar', 'reject');
    await readSources('calendar');
    deviceData.setFailure('calendar', null);
    expect((await readSources('calendar')).calendar).toHaveLength(5);
  });

  test('an event source is read for each snapshot', async () => {
    const { readSources, device } = setUpReader();
    await readSources('messages');
    device.update({ messages: { unreadCount: 9 } });
    expect((await readSources('messages')).messages).toEqual({ unreadCount: 9 });
  });

  test('traffic ranges use the billing day in the settings', async () => {
    const { readSources, deviceData, repositories } = setUpReader();
    const readTraffic = jest.spyOn(deviceData, 'readTraffic');
    await repositories.settings.update(settings => ({ ...settings, billingDay: 15 }));
    await readSources('traffic');
    expect(readTraffic.mock.calls[0]?.[0].billingCycle.startMs).toBe(Date.parse('2026-12-15T00:00:00Z'));
  });

  test('automation variables are keyed in lower case', async () => {
    const { readSources, services } = setUpReader();
    await services.automation.setEnabled(true);
    services.automation.sendVariable('StepCount', '4200');
    expect((await readSources('automation')).automation?.get('stepcount')).toBe('4200');
  });

  test('automation variables are null while automation is off', async () => {
    const { readSources, services } = setUpReader();
    await services.automation.setEnabled(true);
    services.automation.sendVariable('StepCount', '4200');
    await services.automation.setEnabled(false);
    expect((await readSources('automation')).automation).toBeNull();
  });
});

describe('permissions', () => {
  test('a denied source is not read', async () => {
    const { readSources, deviceData } = setUpReader({ deniedPermissions: ['calendar'] });
    await readSources('calendar');
    expect(deviceData.getReadCount('calendar')).toBe(0);
  });

  test('a revoked permission discards the cached value at once', async () => {
    const { readSources, device } = setUpReader();
    await readSources('traffic');
    device.update({ deniedPermissions: ['usageAccess'] });
    expect((await readSources('traffic')).traffic).toBeNull();
  });

  test('revoking the Wi-Fi name keeps the other network values', async () => {
    const { readSources, device } = setUpReader();
    await readSources('network');
    device.update({ deniedPermissions: ['wifiName'] });
    expect((await readSources('network')).network).toMatchObject({ ssid: null, type: 'Wi-Fi' });
  });
});

describe('cache', () => {
  test.each([
    [29, 1],
    [30, 2],
    [-1, 2],
  ])('after %i minutes of a 30-minute interval, the read count is %i', async (minuteCount, readCount) => {
    const { readSources, deviceData, advanceMinutes } = setUpReader();
    await readSources('calendar');
    advanceMinutes(minuteCount);
    await readSources('calendar');
    expect(deviceData.getReadCount('calendar')).toBe(readCount);
  });

  test('expires at local midnight', async () => {
    const { readSources, snapshotReader } = setUpReader({ nowUtc: '2027-01-10T14:50:00Z', timeZone: 'Asia/Tokyo' });
    await readSources('traffic');
    expect(snapshotReader.getSourceStatus('traffic')?.expiresAtMs).toBe(Date.parse('2027-01-10T15:00:00Z'));
  });

  test('expires when the next alarm rings', async () => {
    const { readSources, snapshotReader } = setUpReader({ nowUtc: '2027-01-11T06:40:00Z' });
    await readSources('system');
    expect(snapshotReader.getSourceStatus('system')?.expiresAtMs).toBe(Date.parse('2027-01-11T06:45:00Z'));
  });

  test('is discarded by a zone change', async () => {
    const { readSources, deviceData, device } = setUpReader();
    await readSources('traffic');
    device.update({ timeZone: 'Asia/Tokyo' });
    await readSources('traffic');
    expect(deviceData.getReadCount('traffic')).toBe(2);
  });

  test('invalidate discards only the named sources', async () => {
    const { readSources, deviceData, snapshotReader } = setUpReader();
    await readSources('calendar', 'network');
    snapshotReader.invalidate(['calendar']);
    await readSources('calendar', 'network');
    expect([deviceData.getReadCount('calendar'), deviceData.getReadCount('network')]).toEqual([2, 1]);
  });

  test('does not keep a value whose read was in progress during invalidate', async () => {
    const { readSources, deviceData, snapshotReader } = setUpReader();
    jest.spyOn(deviceData, 'readCalendar').mockImplementationOnce(async () => {
      snapshotReader.invalidate();
      return [];
    });
    await readSources('calendar');
    expect((await readSources('calendar')).calendar).toHaveLength(5);
  });
});

describe('status', () => {
  test('names the denied permission', async () => {
    const { readSources, snapshotReader } = setUpReader({ deniedPermissions: ['calendar'] });
    await readSources('calendar');
    expect(snapshotReader.getSourceStatus('calendar')?.problem).toEqual({
      type: 'permissionDenied',
      permission: 'calendar',
    });
  });

  test('holds the message of a failure', async () => {
    const { readSources, deviceData, snapshotReader } = setUpReader();
    deviceData.setFailure('network', 'reject');
    await readSources('network');
    expect(snapshotReader.getSourceStatus('network')?.problem).toEqual({
      type: 'failed',
      message: 'Simulated failure of source "network"',
    });
  });

  test('keeps the time of the read that filled the cache', async () => {
    const { readSources, snapshotReader, advanceMinutes } = setUpReader();
    const { nowMs } = await readSources('calendar');
    advanceMinutes(10);
    await readSources('calendar');
    expect(snapshotReader.getSourceStatus('calendar')?.readAtMs).toBe(nowMs);
  });
});

describe('battery remaining time', () => {
  const DETAIL_DEPENDENCIES = createDependencies({ sources: ['battery'], triggers: ['batteryDetail'] });

  test('is estimated across a process restart if Android gives none', async () => {
    const runtime = setUpReader({ battery: { percent: 66, isCharging: false } });
    await runtime.snapshotReader.readSnapshot(DETAIL_DEPENDENCIES);
    runtime.advanceMinutes(60);
    runtime.device.update({ battery: { percent: 60, isCharging: false } });
    const { battery } = await restartRuntime(runtime).snapshotReader.readSnapshot(DETAIL_DEPENDENCIES);
    expect(battery?.remainingMs).toBe(10 * MS_PER_HOUR);
  });

  test('is Android’s prediction if there is one', async () => {
    const { snapshotReader } = setUpReader({ battery: { percent: 66, isCharging: false, remainingMs: 1234 } });
    expect((await snapshotReader.readSnapshot(DETAIL_DEPENDENCIES)).battery?.remainingMs).toBe(1234);
  });

  test('stores no sample for a template that shows only the level', async () => {
    const { readSources, repositories } = setUpReader({ battery: { percent: 66, isCharging: false } });
    await readSources('battery');
    expect(await repositories.batterySamples.read()).toEqual([]);
  });
});
