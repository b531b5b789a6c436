import { storeLocations } from '../../dev/fakes/storeWeatherState';
import { DEFAULT_ICON_SET_IDS } from '../../src/constants/defaultAssets';
import { createLayer } from '../../src/engine/template/createLayer';
import { listDetachedTemplates } from '../../src/tasks/widgets/listDetachedTemplates';
import { waitForRefresh, type TestRuntime } from '../support/createTestRuntime';
import { SAVED_MELBOURNE, SAVED_OSLO } from '../support/locations';
import {
  advanceMinutes,
  changeDevice,
  countWork,
  createWidgetRuntime,
  getShownText,
  placeText,
} from '../support/placedWidgets';
import { readFrameAlphas } from '../support/readFrameAlphas';

const CLOCK = '{time.now:HH:mm}';

function listOpaquePixels(runtime: TestRuntime, hostId: number) {
  const { width, alphas } = readFrameAlphas(runtime, hostId);
  const pixels = Array.from(alphas, (alpha, index) => ({ x: index % width, y: Math.floor(index / width), alpha }));
  return pixels.filter(pixel => pixel.alpha > 200);
}

test('a clock placed at 10:00:40 changes at 10:01:00', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T10:00:40Z' });
  const hostId = await placeText(runtime, CLOCK);
  await changeDevice(runtime, { nowUtc: '2027-01-10T10:00:59.999Z' });
  expect(getShownText(runtime, hostId)).toBe('10:00');
  await changeDevice(runtime, { nowUtc: '2027-01-10T10:01:00Z' });
  expect(getShownText(runtime, hostId)).toBe('10:01');
});

test('a clock is right as soon as the screen comes on', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T10:00:00Z' });
  const hostId = await placeText(runtime, CLOCK);
  await changeDevice(runtime, { isScreenOn: false });
  await advanceMinutes(runtime, 47);
  await changeDevice(runtime, { isScreenOn: true });
  expect(getShownText(runtime, hostId)).toBe('10:47');
});

test('a clock follows a change of time zone without being placed again', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T12:00:00Z', timeZone: 'Europe/London' });
  const hostId = await placeText(runtime, CLOCK);
  await changeDevice(runtime, { timeZone: 'Asia/Tokyo' });
  expect(getShownText(runtime, hostId)).toBe('21:00');
});

test('eight hours with the screen off cause no task, drawing or request', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-10T22:00:00Z' });
  await storeLocations(runtime.repositories, [SAVED_OSLO]);
  await placeText(runtime, `${CLOCK} {batt.pct} {wx.temp}`);
  await changeDevice(runtime, { isScreenOn: false });
  const work = countWork(runtime);
  await changeDevice(runtime, { battery: { percent: 100, isCharging: true } });
  await advanceMinutes(runtime, 8 * 60);
  expect(countWork(runtime)).toEqual(work);
});

test('a dial resized from 200 × 200 to 120 × 200 stays round and whole', async () => {
  const runtime = createWidgetRuntime();
  const layers = [createLayer('shape', 'dial', { props: { type: 'ellipse', width: 200, height: 200 } })];
  const hostId = await placeText(runtime, '', { widthDp: 200, heightDp: 200, layers });
  runtime.services.widgetHost.resizeWidget(hostId, [{ widthDp: 120, heightDp: 200 }]);
  await waitForRefresh(runtime);
  const pixels = listOpaquePixels(runtime, hostId);
  expect(Math.max(...pixels.map(({ x, y }) => Math.hypot(x + 0.5 - 60, y + 0.5 - 100)))).toBeLessThanOrEqual(60);
  expect(pixels.length / (Math.PI * 60 ** 2)).toBeCloseTo(1, 1);
});

test('after a launcher restore changes the host id, the widget asks for a template and the old one is offered', async () => {
  const runtime = createWidgetRuntime();
  runtime.services.widgetHost.state.update({ nextHostId: 12 });
  await placeText(runtime, CLOCK, { name: 'My clock' });
  runtime.services.widgetHost.restoreWidgetFromLauncher(12, 57);
  await waitForRefresh(runtime);
  expect(getShownText(runtime, 57)).toBeNull();
  expect(await listDetachedTemplates(runtime)).toMatchObject([{ name: 'My clock' }]);
});

test('TalkBack reads the visible text, and no hidden text', async () => {
  const runtime = createWidgetRuntime({ battery: { percent: 40, isCharging: false } });
  const layers = [
    createLayer('text', 'level', { props: { text: '{batt.pct}%' } }),
    createLayer('text', 'state', { order: 1, visibleExpr: '{batt.isCharging}', props: { text: 'Charging' } }),
  ];
  const hostId = await placeText(runtime, '', { layers });
  expect(runtime.services.widgetHost.getWidget(hostId).frame?.description).toBe('40%');
});

test('an all-day event keeps its date at UTC−7 and has no time of day', async () => {
  const runtime = createWidgetRuntime({
    nowUtc: '2027-09-05T19:00:00Z',
    timeZone: 'America/Los_Angeles',
    calendarEvents: [
      { title: 'Trip', startUtc: '2027-09-07T00:00:00Z', endUtc: '2027-09-08T00:00:00Z', isAllDay: true },
    ],
  });
  const hostId = await placeText(runtime, '{cal.next:D MMMM}, {until:cal.next}');
  expect(getShownText(runtime, hostId)).toBe('7 September, 2 days');
});

test('−0.3° rounds to 0°, without a sign', async () => {
  const runtime = createWidgetRuntime({ battery: { percent: 40, isCharging: false, temperatureC: -0.3 } });
  expect(getShownText(runtime, await placeText(runtime, '$round({batt.temp})$° {batt.temp:0}°'))).toBe('0° 0°');
});

test('at 21:45 in New York, Melbourne shows 11:45 on the next day', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2023-04-17T01:45:00Z', timeZone: 'America/New_York' });
  await storeLocations(runtime.repositories, [SAVED_OSLO, SAVED_MELBOURNE]);
  const hostId = await placeText(runtime, '{clock.loc2.now:HH:mm} +{clock.loc2.dayOffset}');
  expect(getShownText(runtime, hostId)).toBe('11:45 +1');
});

test.each([
  [-34, 'left'],
  [34, 'right'],
])('a first-quarter moon at latitude %i is lit on the %s', async (lat, expectedSide) => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-01-15T20:34:00Z' });
  await storeLocations(runtime.repositories, [{ ...SAVED_OSLO, lat }]);
  const props = { set: DEFAULT_ICON_SET_IDS.moon, mode: 'moon', binding: '{moon.phase}', size: 80 } as const;
  const hostId = await placeText(runtime, '', { layers: [createLayer('icon', 'moon', { props })] });
  const pixels = listOpaquePixels(runtime, hostId);
  const meanOffset = pixels.reduce((sum, { x }) => sum + x - 100, 0) / pixels.length;
  expect(Math.abs(meanOffset)).toBeGreaterThan(5);
  expect(meanOffset < 0 ? 'left' : 'right').toBe(expectedSide);
});
