import { storeLocations } from '../../../dev/fakes/storeWeatherState';
import { restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { SAVED_OSLO } from '../../../test/support/locations';
import { advanceMinutes, changeDevice, createWidgetRuntime, placeText } from '../../../test/support/placedWidgets';
import { readStatusReport } from './readStatusReport';

const CLOCK = '{time.now:HH:mm}';

const readFirstWidget = async (runtime: TestRuntime) => (await readStatusReport(runtime)).widgets[0];
const readActivity = async (runtime: TestRuntime) => (await readFirstWidget(runtime)).details!.activity;

describe('activity', () => {
  test('redraws and the last update follow the published frames', async () => {
    const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T09:58:00Z' });
    await placeText(runtime, '{time.now:HH}');
    await advanceMinutes(runtime, 5);
    expect(await readActivity(runtime)).toMatchObject({
      redrawCount: 2,
      lastUpdateAtMs: Date.parse('2027-01-10T10:00:00Z'),
    });
  });

  test('counts restart at local midnight', async () => {
    const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T14:57:00Z', timeZone: 'Asia/Tokyo' });
    await placeText(runtime, CLOCK);
    await advanceMinutes(runtime, 4);
    expect((await readActivity(runtime)).redrawCount).toBe(2);
  });

  test('a request is counted only for the widgets that show its forecast', async () => {
    const runtime = createWidgetRuntime();
    await storeLocations(runtime.repositories, [SAVED_OSLO]);
    await placeText(runtime, '{wx.temp}');
    await placeText(runtime, 'Hello');
    await advanceMinutes(runtime, 30);
    const { widgets } = await readStatusReport(runtime);
    expect(widgets.map(widget => widget.details?.activity.requestCount)).toEqual([2, 0]);
  });

  test('a clock stores its counts four times an hour', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    const writeText = jest.spyOn(runtime.services.fileStore, 'writeText');
    await advanceMinutes(runtime, 60);
    expect(writeText).toHaveBeenCalledTimes(4);
  });

  test('counts continue in a new process', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, '{batt.pct}');
    const restartedRuntime = restartRuntime(runtime);
    await changeDevice(restartedRuntime, { battery: { percent: 71, isCharging: false } });
    expect((await readActivity(restartedRuntime)).redrawCount).toBe(2);
  });

  test('the last error is kept until a refresh succeeds', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, CLOCK);
    jest.spyOn(runtime.renderer, 'loadScene').mockRejectedValueOnce(new Error('Out of memory'));
    await advanceMinutes(runtime, 1);
    expect(await readFirstWidget(runtime)).toMatchObject({
      details: { activity: { lastError: 'Out of memory' } },
      problems: [{ type: 'refreshFailed' }],
    });
    await advanceMinutes(runtime, 1);
    expect(await readFirstWidget(runtime)).toMatchObject({ details: { activity: { lastError: null } }, problems: [] });
  });
});

describe('problems', () => {
  test.each([
    ['{cal.next.title}', { type: 'permission', permission: 'calendar' }],
    ['{wx.temp}', { type: 'noLocation' }],
    ['{notif.unreadMail}', { type: 'noMailAccount' }],
    ['{auto.steps}', { type: 'automationOff' }],
    ['$5/$', { type: 'expressionError' }],
    ['{net.type}', { type: 'sourceFailed', source: 'network' }],
  ])('%s reports %j', async (text, expectedProblem) => {
    const runtime = createWidgetRuntime({ deniedPermissions: ['calendar'] });
    runtime.services.deviceData.setFailure('network', 'reject');
    await placeText(runtime, text);
    expect((await readFirstWidget(runtime)).problems).toEqual([expectedProblem]);
  });

  test('a failed weather request reports its cause and location', async () => {
    const runtime = createWidgetRuntime();
    await storeLocations(runtime.repositories, [SAVED_OSLO]);
    runtime.services.weatherProviders.metno.setFailure('unreachable');
    await placeText(runtime, '{wx.temp}');
    expect((await readFirstWidget(runtime)).problems).toEqual([
      { type: 'weather', cause: 'unreachable', locationName: 'Oslo' },
    ]);
  });

  test('widgets with problems are listed first', async () => {
    const runtime = createWidgetRuntime();
    await placeText(runtime, 'Hello');
    const hostId = await placeText(runtime, '$5/$');
    expect((await readFirstWidget(runtime)).hostId).toBe(hostId);
  });

  test('a background restriction is no problem for a static widget', async () => {
    const runtime = createWidgetRuntime();
    runtime.services.scheduler.state.update({ isBackgroundRestricted: true });
    await placeText(runtime, 'Hello');
    expect((await readStatusReport(runtime)).schedulerProblems).toEqual([]);
  });
});
