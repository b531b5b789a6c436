import type { DeviceState } from '../../dev/fakes/deviceState';
import { storeLocations } from '../../dev/fakes/storeWeatherState';
import { waitForRefresh, type TestRuntime } from '../support/createTestRuntime';
import { SAVED_MELBOURNE, SAVED_OSLO } from '../support/locations';
import { changeDevice, countWork, createWidgetRuntime, getShownText, placeText } from '../support/placedWidgets';

const START_MS = Date.parse('2027-01-10T06:00:00Z');
const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const PERIOD_COUNT = 80;
const PERIOD_LENGTH_MIN = MINUTES_PER_DAY / PERIOD_COUNT;
const OFFLINE_SPELL = { startMinute: 300, endMinute: 570 };
const CHARGING_START_MINUTE = 900;
// The screen is off in this minute.
const ZONE_CHANGE_MINUTE = 700;

/** The expected texts come from `Intl` and arithmetic, not from the engine. */
function formatTime({ nowUtc, timeZone }: DeviceState, options: Intl.DateTimeFormatOptions) {
  return new Date(nowUtc).toLocaleString('en-GB', { timeZone, ...options });
}

const HOUR_AND_MINUTE = { hour: '2-digit', minute: '2-digit' } as const;
const getStepCount = (minute: number) => Math.floor(minute / 50) * 300;

const WIDGETS: [source: string, getExpectedText: (device: DeviceState, minute: number, humidity: number) => string][] =
  [
    ['{time.now:HH:mm}', device => formatTime(device, HOUR_AND_MINUTE)],
    ['{clock.loc2.now:HH:mm}', device => formatTime(device, { ...HOUR_AND_MINUTE, timeZone: SAVED_MELBOURNE.tz })],
    ['{time.now:D MMMM}', device => formatTime(device, { day: 'numeric', month: 'long' })],
    ['{clock.loc2.now:dddd}', device => formatTime(device, { weekday: 'long', timeZone: SAVED_MELBOURNE.tz })],
    ['{until:2027-01-20}', device => `${20 - Number(formatTime(device, { day: 'numeric' }))} days`],
    ['{batt.pct}%', device => `${device.battery!.percent}%`],
    [
      '${batt.isCharging} ? "Charging" : "On battery"$',
      device => (device.battery!.isCharging ? 'Charging' : 'On battery'),
    ],
    ['{auto.steps} steps', (_, minute) => `${getStepCount(minute)} steps`],
    ['{wx.loc1.humidity}%', (_, __, humidity) => `${humidity}%`],
    ['Good day', () => 'Good day'],
  ];

function getDeviceChanges(minute: number): Partial<DeviceState> {
  const periodIndex = Math.floor(minute / PERIOD_LENGTH_MIN);
  const isCharging = minute >= CHARGING_START_MINUTE;
  const percent = isCharging ? Math.min(100, 25 + minute - CHARGING_START_MINUTE) : 100 - Math.floor(minute / 12);
  const isOffline = minute >= OFFLINE_SPELL.startMinute && minute < OFFLINE_SPELL.endMinute;
  return {
    nowUtc: new Date(START_MS + minute * MINUTE_MS).toISOString(),
    isScreenOn: minute % PERIOD_LENGTH_MIN <= periodIndex % 7,
    timeZone: minute < ZONE_CHANGE_MINUTE ? 'Europe/London' : 'Asia/Tokyo',
    battery: { percent, isCharging },
    network: {
      type: isOffline ? 'Offline' : 'Wi-Fi',
      ssid: null,
      operator: null,
      mobileSignalLevel: null,
      wifiSignalLevel: null,
    },
  };
}

function spyOnWork(runtime: TestRuntime) {
  const spies = [
    jest.spyOn(runtime.renderer, 'loadScene'),
    jest.spyOn(runtime.renderer, 'encodeFrameImage'),
    jest.spyOn(runtime.services.fileStore, 'readText'),
    jest.spyOn(runtime.services.fileStore, 'writeText'),
  ];
  return () =>
    [...Object.values(countWork(runtime)), ...spies.map(spy => spy.mock.calls.length)].reduce(
      (sum, count) => sum + count,
    );
}

async function simulateDay() {
  const runtime = createWidgetRuntime(getDeviceChanges(0));
  const { automation, weatherProviders } = runtime.services;
  await storeLocations(runtime.repositories, [SAVED_OSLO, SAVED_MELBOURNE]);
  await automation.setEnabled(true);
  automation.sendVariable('steps', '0');
  const hostIds: number[] = [];
  for (const [source] of WIDGETS) hostIds.push(await placeText(runtime, source));

  const getWorkCount = spyOnWork(runtime);
  const records = [];
  for (let minute = 0; minute < MINUTES_PER_DAY; minute++) {
    const workCountBefore = getWorkCount();
    await changeDevice(runtime, getDeviceChanges(minute));
    if (getStepCount(minute) !== getStepCount(minute - 1)) automation.sendVariable('steps', `${getStepCount(minute)}`);
    await waitForRefresh(runtime);

    const device = runtime.device.get();
    const { current, fetchedAt } = (await runtime.repositories.weather.read(SAVED_OSLO.id))!.cache!;
    const weatherWidget = runtime.widgetRefresher.getWidgets().find(widget => widget.weatherLocationIds.length > 0)!;
    records.push({
      minute,
      isScreenOn: device.isScreenOn,
      workCount: getWorkCount() - workCountBefore,
      texts: hostIds.map(hostId => getShownText(runtime, hostId)),
      expectedTexts: device.isScreenOn ? WIDGETS.map(([, getText]) => getText(device, minute, current.humidity)) : [],
      weatherAgeMin: (Date.parse(device.nowUtc) - Date.parse(fetchedAt)) / MINUTE_MS,
      weatherOpacity: weatherWidget.publishedFrame!.variants[0].scene.commands.at(-1)!.opacity,
      retainedBytes: runtime.renderer.getRetainedBytes(),
    });
  }
  const screenOnRecords = records.filter(record => record.isScreenOn);
  return { records, screenOnRecords, requestCount: weatherProviders.metno.requests.length };
}

let day: Awaited<ReturnType<typeof simulateDay>>;

beforeAll(async () => {
  day = await simulateDay();
});

test('the screen comes on 80 times', () => {
  expect(day.records.filter((record, index) => record.isScreenOn && !day.records[index - 1]?.isScreenOn)).toHaveLength(
    PERIOD_COUNT,
  );
});

test('all ten widgets show the right text in every minute with the screen on', () => {
  for (const { minute, texts, expectedTexts } of day.screenOnRecords) {
    expect({ minute, texts }).toEqual({ minute, texts: expectedTexts });
  }
});

test('nothing is started, read, drawn, written or requested with the screen off', () => {
  expect(day.records.filter(record => !record.isScreenOn && record.workCount > 0)).toEqual([]);
});

test('the weather is under 30 minutes old whenever it is seen, except around the offline spell', () => {
  const lastStaleMinute = OFFLINE_SPELL.endMinute + 30;
  const staleRecords = day.screenOnRecords.filter(record => record.weatherAgeMin >= 30);
  expect(staleRecords.filter(({ minute }) => minute < OFFLINE_SPELL.startMinute || minute > lastStaleMinute)).toEqual(
    [],
  );
});

test('the weather is dimmed exactly while it is over 3 hours old', () => {
  const dimmedRecords = day.screenOnRecords.filter(record => record.weatherOpacity === 0.5);
  expect(dimmedRecords).not.toHaveLength(0);
  expect(dimmedRecords).toEqual(day.screenOnRecords.filter(record => record.weatherAgeMin > 180));
});

test('the day averages at most one request in 30 minutes', () => {
  expect(day.requestCount).toBeLessThanOrEqual(48);
});

test('the memory that the renderer retains does not grow', () => {
  expect(Math.max(...day.records.map(record => record.retainedBytes))).toBe(day.records[0].retainedBytes);
});
