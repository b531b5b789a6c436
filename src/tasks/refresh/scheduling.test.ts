import { restartRuntime, waitForRefresh } from '../../../test/support/createTestRuntime';
import {
  advanceMinutes,
  changeDevice,
  countWork,
  createTextWidgetTemplate,
  createWidgetRuntime,
  getShownText,
  placeText,
} from '../../../test/support/placedWidgets';
import { placeTemplate } from '../../../test/support/placeTemplate';
import type { RefreshRequest } from '../../types/refresh';
import { PUBLISH_TIMEOUT_MS } from './publishWidget';

const CLOCK = '{time.now:HH:mm}';
const DUE_REQUEST: RefreshRequest = { reasons: ['due'], forcedHostIds: [], isNetworkAllowed: true };

afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  test('a static widget never starts a task', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, 'Hello');
    const work = countWork(runtime);
    await advanceMinutes(runtime, 1440);
    await changeDevice(runtime, {
      timeZone: 'Asia/Tokyo',
      isDarkMode: false,
      battery: { percent: 1, isCharging: true },
    });
    expect(countWork(runtime)).toEqual(work);
  });

  test('a date starts one task a day', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{time.now:D MMMM}');
    const { taskCount } = countWork(runtime);
    await advanceMinutes(runtime, 2 * 1440);
    expect(countWork(runtime).taskCount - taskCount).toBe(2);
    expect(getShownText(runtime, hostId)).toBe('12 January');
  });

  test('an interval source is read again after minIntervalMin', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{net.operator}');
    await changeDevice(runtime, { network: { ...runtime.device.get().network!, operator: 'Telia' } });
    await advanceMinutes(runtime, 29);
    expect(getShownText(runtime, hostId)).toBe('EE');
    await advanceMinutes(runtime, 1);
    expect(getShownText(runtime, hostId)).toBe('Telia');
  });

  test('a source that failed is read again after minIntervalMin', async () => {
    const runtime = createWidgetRuntime();
    runtime.services.deviceData.setFailure('battery', 'reject');
    const hostId = await placeText(runtime, '{batt.pct}');
    runtime.services.deviceData.setFailure('battery', null);
    await advanceMinutes(runtime, 30);
    expect(getShownText(runtime, hostId)).toBe('72');
  });

  test('the refresh action discards cached readings', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{net.operator}');
    await changeDevice(runtime, { network: { ...runtime.device.get().network!, operator: 'Telia' } });
    await runtime.widgetRefresher.refreshWidgets({ ...DUE_REQUEST, reasons: ['user'] });
    expect(getShownText(runtime, hostId)).toBe('Telia');
  });

  test('a change of dark mode is shown at once', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{sys.isDarkMode}');
    await changeDevice(runtime, { isDarkMode: false });
    expect(getShownText(runtime, hostId)).toBe('false');
  });

  test('a clock follows a time that is set back', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, CLOCK);
    await changeDevice(runtime, { nowUtc: '2027-01-10T07:00:00Z' });
    await advanceMinutes(runtime, 1);
    expect(getShownText(runtime, hostId)).toBe('07:01');
  });

  test('opening the app applies an unchanged plan again, to restart a terminated service', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const applyPlan = jest.spyOn(runtime.services.scheduler, 'applyPlan');
    await runtime.widgetRefresher.refreshAfterChange();
    expect(applyPlan).toHaveBeenCalledTimes(1);
  });

  test('the plan has no trigger after the last widget is removed', async () => {
    const runtime = createWidgetRuntime();
    runtime.services.widgetHost.removeWidget(await placeText(runtime, CLOCK));
    await waitForRefresh(runtime);
    expect((await runtime.services.scheduler.getStatus()).mode).toBe('idle');
  });
});

describe('cost', () => {
  test('a tick evaluates only the widgets with minute updates', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK, { name: 'Clock' });
    await placeText(runtime, '{batt.pct} {time.now:D}');
    const loadScene = jest.spyOn(runtime.renderer, 'loadScene');
    const batteryReadCount = runtime.services.deviceData.getReadCount('battery');
    await advanceMinutes(runtime, 1);
    expect(loadScene.mock.calls.map(([template]) => template.name)).toEqual(['Clock']);
    expect(runtime.services.deviceData.getReadCount('battery')).toBe(batteryReadCount);
  });

  test('a tick uses no file, does not list the widgets and keeps the plan', async () => {
    const runtime = createWidgetRuntime();
    const { fileStore, widgetHost, scheduler } = runtime.services;
    await placeText(runtime, CLOCK);
    const spies = [
      jest.spyOn(fileStore, 'readText'),
      jest.spyOn(fileStore, 'writeText'),
      jest.spyOn(widgetHost, 'listWidgets'),
      jest.spyOn(scheduler, 'applyPlan'),
    ];
    await advanceMinutes(runtime, 5);
    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test('a new process reads no unplaced template', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK, { id: 'placed' });
    await runtime.repositories.templates.write(createTextWidgetTemplate('', { id: 'unplaced' }));
    const readText = jest.spyOn(runtime.services.fileStore, 'readText');
    await advanceMinutes(restartRuntime(runtime), 1);
    expect(readText.mock.calls.flat().filter(path => path.startsWith('templates/'))).toEqual(['templates/placed.json']);
  });

  test('requests that arrive together are merged into one refresh', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const loadScene = jest.spyOn(runtime.renderer, 'loadScene');
    await Promise.all(Array.from({ length: 20 }, runtime.widgetRefresher.refreshAfterChange));
    expect(loadScene).toHaveBeenCalledTimes(1);
  });
});

describe('screen off', () => {
  async function saveWithScreenOff() {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, 'Old', { id: 'card' });
    await changeDevice(runtime, { isScreenOn: false });
    const work = countWork(runtime);
    await runtime.repositories.templates.write(createTextWidgetTemplate('New', { id: 'card' }));
    await runtime.widgetRefresher.refreshAfterChange();
    return { runtime, hostId, work };
  }

  test('a request reads and publishes nothing', async () => {
    const { runtime, work } = await saveWithScreenOff();
    expect(countWork(runtime)).toEqual(work);
  });

  test('a request takes effect at screen-on', async () => {
    const { runtime, hostId } = await saveWithScreenOff();
    await changeDevice(runtime, { isScreenOn: true });
    expect(getShownText(runtime, hostId)).toBe('New');
  });

  test('a request takes effect at screen-on although the process has ended', async () => {
    const { runtime, hostId } = await saveWithScreenOff();
    await changeDevice(restartRuntime(runtime), { isScreenOn: true });
    expect(getShownText(runtime, hostId)).toBe('New');
  });

  test('an automation value is stored, and shown at screen-on', async () => {
    const runtime = createWidgetRuntime();
    await runtime.services.automation.setEnabled(true);
    const hostId = await placeText(runtime, '{auto.steps}');
    await changeDevice(runtime, { isScreenOn: false });
    runtime.services.automation.sendVariable('steps', '8200');
    await waitForRefresh(runtime);
    expect(getShownText(runtime, hostId)).toBe('--');
    await changeDevice(runtime, { isScreenOn: true });
    expect(getShownText(runtime, hostId)).toBe('8200');
  });
});

describe('failures', () => {
  test('a widget that fails does not stop the next one', async () => {
    const runtime = createWidgetRuntime();
    const hostIds = [await placeText(runtime, CLOCK), await placeText(runtime, CLOCK)];
    jest.spyOn(runtime.renderer, 'loadScene').mockRejectedValueOnce(new Error('Out of memory'));
    await advanceMinutes(runtime, 1);
    expect(hostIds.map(hostId => getShownText(runtime, hostId))).toEqual(['09:41', '09:42']);
  });

  test('a widget whose publication never settles does not stop the next one', async () => {
    const runtime = createWidgetRuntime();
    const hostIds = [await placeText(runtime, CLOCK), await placeText(runtime, CLOCK)];
    jest.useFakeTimers();
    jest.spyOn(runtime.services.widgetHost, 'publishFrame').mockReturnValueOnce(new Promise(() => {}));
    await Promise.all([advanceMinutes(runtime, 1), jest.advanceTimersByTimeAsync(PUBLISH_TIMEOUT_MS)]);
    expect(hostIds.map(hostId => getShownText(runtime, hostId))).toEqual(['09:41', '09:42']);
  });

  test('a static widget that failed is retried a minute later', async () => {
    const runtime = createWidgetRuntime();
    const publishFrame = jest
      .spyOn(runtime.services.widgetHost, 'publishFrame')
      .mockRejectedValue(new Error('Host died'));
    const hostId = await placeText(runtime, 'Hello');
    publishFrame.mockRestore();
    await advanceMinutes(runtime, 1);
    expect(getShownText(runtime, hostId)).toBe('Hello');
  });

  test('a refresh that fails as a whole resolves, and is retried a minute later', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, '{batt.pct}');
    runtime.services.deviceData.setFailure('environment', 'reject');
    await changeDevice(runtime, { battery: { percent: 40, isCharging: false } });
    runtime.services.deviceData.setFailure('environment', null);
    await advanceMinutes(runtime, 1);
    expect(getShownText(runtime, hostId)).toBe('40');
    expect(runtime.services.scheduler.state.get().plan.nextChangeAtMs).toBeNull();
  });

  test.each(['isScreenOn', 'applyPlan'] as const)('the task resolves when scheduler.%s rejects', async method => {
    const runtime = createWidgetRuntime();
    jest.spyOn(runtime.services.scheduler, method).mockRejectedValue(new Error('Binder died'));
    await expect(runtime.widgetRefresher.refreshWidgets(DUE_REQUEST)).resolves.toBeUndefined();
  });

  test('clocks keep running while the disk is full', async () => {
    const runtime = createWidgetRuntime();
    const hostId = await placeText(runtime, CLOCK);
    runtime.services.fileStore.state.update({ isDiskFull: true });
    runtime.services.widgetHost.resizeWidget(hostId, [{ widthDp: 120, heightDp: 60 }]);
    await advanceMinutes(runtime, 20);
    expect(getShownText(runtime, hostId)).toBe('10:01');
  });

  test('a template saved while its frame is being published is shown afterwards', async () => {
    const runtime = createWidgetRuntime();
    const { widgetHost } = runtime.services;
    const hostId = await placeTemplate(runtime, createTextWidgetTemplate(CLOCK, { id: 'clock' }));
    const { publishFrame } = widgetHost;
    jest.spyOn(widgetHost, 'publishFrame').mockImplementationOnce(async (...parameters) => {
      await runtime.repositories.templates.write(createTextWidgetTemplate(`Saved ${CLOCK}`, { id: 'clock' }));
      runtime.widgetRefresher.refreshAfterChange();
      return publishFrame(...parameters);
    });
    await advanceMinutes(runtime, 1);
    expect(getShownText(runtime, hostId)).toBe('Saved 09:42');
  });
});
