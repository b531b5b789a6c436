import {
  createExpressionSnapshot,
  createLocation,
  displaySource,
  evaluateSource,
} from '../../../test/support/expressions';
import type { CalendarEvent } from '../../types/snapshot';
import type { WeatherCache } from '../../types/weather';
import { isDateTime, isDuration, type Value } from '../expression/values';
import { ALL_SOURCE_DEPENDENCIES, VARIABLES } from './catalog';
import { applyExampleData } from './exampleData';
import { formatPath } from './variablePaths';
import { isWeatherStale } from './weatherAge';

const TYPE_CHECKS: Record<string, (value: Value) => boolean> = {
  number: Number.isFinite,
  bytes: Number.isFinite,
  text: value => typeof value === 'string',
  color: value => /^#[0-9A-F]{8}$/.test(String(value)),
  boolean: value => typeof value === 'boolean',
  dateTime: isDateTime,
  date: value => isDateTime(value) && value.isDateOnly,
  duration: isDuration,
};

test('every variable resolves to its declared type when its source is available', () => {
  const { snapshot } = applyExampleData(createExpressionSnapshot(), ALL_SOURCE_DEPENDENCIES);
  const environment = { ...snapshot, automation: new Map([['name', 'value']]) };
  const mismatches = VARIABLES.filter(
    definition =>
      !TYPE_CHECKS[definition.type](evaluateSource(`{${formatPath(definition, {})}}`, environment) as Value),
  );
  expect(mismatches.map(definition => definition.path)).toEqual([]);
});

test('every variable of an unavailable source is null, except the palette', () => {
  const definitions = VARIABLES.filter(({ source }) => source !== undefined && source !== 'palette');
  const results = definitions.map(definition => evaluateSource(`{${formatPath(definition, {})}}`, { battery: null }));
  expect(new Set(results)).toEqual(new Set([null]));
});

test("time variables are in the device's zone", () => {
  const source =
    '{time.year}-{time.month}-{time.day} {time.hour}:{time.minute} {time.weekday} {time.dayOfYear} {time.week} {time.daysInMonth} {time.daysInYear} {time.today:D HH}';
  expect(displaySource(source, { now: '2028-01-31T20:30:00Z', timeZone: 'Asia/Tokyo' })).toBe(
    '2028-2-1 5:30 2 32 5 29 366 1 00',
  );
});

test("a world clock's day offset compares calendar dates", () => {
  const locations = [createLocation('loc1', 21.3, -157.9, 'Pacific/Honolulu')];
  expect(displaySource('{clock.now} {clock.dayOffset}', { now: '2027-03-17T02:00:00Z', locations })).toBe('16:00 -1');
});

test("the battery temperature is in the user's units", () => {
  const battery = { percent: 1, isCharging: true, temperatureC: 31.26, voltageV: 4.1, remainingMs: null };
  expect(displaySource('{batt.temp} {batt.remainingTime}', { battery, units: 'imperial' })).toBe('88.3 --');
});

test('used storage is a percentage of the total', () => {
  const system = { bootTimeMs: 0, nextAlarmMs: null, storageFreeBytes: 25, storageTotalBytes: 200, model: null };
  expect(displaySource('{sys.storageUsedPct}', { system })).toBe('87.5');
});

test('traffic adds up directions and networks', () => {
  const traffic = { week: { mobile: { received: 1, sent: 20 }, wifi: { received: 300, sent: 4000 } } };
  const source = '{traffic.mobile.week} {traffic.total.week.sent} {traffic.total.week} {traffic.wifi.today}';
  expect(displaySource(source, { traffic })).toBe('21 4020 4321 --');
});

test('unread mail adds up the labels that can be read', () => {
  const mail = { account1: { label1: 2, label3: 5 }, account2: { label1: null }, account4: { label1: 10 } };
  const source = '{notif.unreadMail} {notif.mail.account1} {notif.mail.account1.label3} {notif.mail.account2}';
  expect(displaySource(source, { mail })).toBe('17 7 5 --');
});

test('unread mail is null if no label can be read', () => {
  expect(displaySource('{notif.unreadMail}', { mail: { account1: { label1: null } } })).toBe('--');
});

test('the fixed palette follows dark mode', () => {
  const surfaces = [true, false].map(isDarkMode => displaySource('{palette.surface}', { isDarkMode, palette: null }));
  expect(surfaces).toEqual(['#FF101511', '#FFF0F5ED']);
});

describe('weather', () => {
  const locations = [createLocation('loc1', 35.7, 139.7, 'Asia/Tokyo')];
  const cache: WeatherCache = {
    locationId: 'loc1',
    provider: 'metno',
    fetchedAt: '2027-03-17T12:00:00Z',
    current: { tempC: 10.04, code: 502, humidity: 81, windKph: 16.1 },
    fetchDateForecast: { date: '2027-03-17', minC: 3, maxC: 12, code: 800, precipPct: null },
    daily: [{ date: '2027-03-18', minC: 4, maxC: 15, code: null, precipPct: 40 }],
  };
  const environment = { locations, weather: [cache] };

  test.each([
    ['metric', '10°C 16.1 km/h Heavy rain'],
    ['imperial', '50.1°F 10 mph Heavy rain'],
  ] as const)('current values in %s units are %s', (units, expected) => {
    const source = '{wx.temp}{wx.tempUnit} {wx.windSpeed} {wx.windUnit} {wx.condition}';
    expect(displaySource(source, { ...environment, units })).toBe(expected);
  });

  test.each([
    ['2027-03-17T14:59:00Z', '12 15'],
    ['2027-03-17T15:00:00Z', '15 --'],
  ])("at %s, forecast days count from the location's date", (now, expected) => {
    expect(displaySource('{wx.max.d0} {wx.max.d1}', { ...environment, now })).toBe(expected);
  });

  test.each([
    ['2027-03-18T11:59:00Z', '10 Tokyo 19'],
    ['2027-03-18T12:00:00Z', '-- -- --'],
  ])('at %s a cache from the previous noon gives %s', (now, expected) => {
    expect(displaySource('{wx.temp} {wx.name} {wx.date.d1:D}', { ...environment, now })).toBe(expected);
  });

  test.each([
    ['2027-03-17T15:00:00Z', false],
    ['2027-03-17T15:01:00Z', true],
  ])('at %s a cache from noon is stale: %s', (now, expected) => {
    expect(isWeatherStale(createExpressionSnapshot({ ...environment, now }), [''])).toBe(expected);
  });
});

describe('calendar', () => {
  function createEvent(title: string, start: string, end: string, isAllDay = false): CalendarEvent {
    return { title, startMs: Date.parse(start), endMs: Date.parse(end), isAllDay, location: '', color: null };
  }

  const environment = {
    now: '2027-03-18T02:00:00Z',
    timeZone: 'America/Los_Angeles',
    calendar: [
      createEvent('Tomorrow', '2027-03-18T00:00Z', '2027-03-19T00:00Z', true),
      createEvent('Ended', '2027-03-18T01:00Z', '2027-03-18T02:00Z'),
      createEvent('Running', '2027-03-18T01:30Z', '2027-03-18T03:00Z'),
      createEvent('Today', '2027-03-17T00:00Z', '2027-03-18T00:00Z', true),
      createEvent('Too late', '2027-04-20T10:00Z', '2027-04-20T11:00Z'),
    ],
  };

  test('events that have not ended are listed by their local start', () => {
    const source = '{cal.eventCount}: {cal.event1.title}, {cal.event2.title}, {cal.event3.title}, {cal.event4.title}';
    expect(displaySource(source, environment)).toBe('3: Today, Running, Tomorrow, --');
  });

  test('an all-day event runs between local midnights', () => {
    expect(displaySource('{cal.next:D HH:mm} {cal.next.end:D HH:mm}', environment)).toBe('18 00:00 19 00:00');
  });

  test('a countdown to an all-day event is in days', () => {
    expect(displaySource('{until:cal.next}', environment)).toBe('1 day');
  });

  test('an empty field is null', () => {
    expect(evaluateSource('{cal.next.location}', environment)).toBeNull();
  });
});
