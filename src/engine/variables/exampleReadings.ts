import type { Location } from '../../types/location';
import type { CalendarEvent, Readings, Snapshot, TrafficTotals } from '../../types/snapshot';
import type { DailyForecast, WeatherCache } from '../../types/weather';
import { toIsoDate } from '../time/calendarDates';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/timeUnits';
import { getEpochDay, toEpochMs } from '../time/zones';

const BYTES_PER_MB = 1_000_000;
const BYTES_PER_GB = 1000 * BYTES_PER_MB;

export const EXAMPLE_CITIES: readonly Omit<Location, 'id' | 'isCurrent'>[] = [
  { name: 'Lisbon', lat: 38.7223, lon: -9.1393, tz: 'Europe/Lisbon' },
  { name: 'New York', lat: 40.7128, lon: -74.006, tz: 'America/New_York' },
  { name: 'Tokyo', lat: 35.6762, lon: 139.6503, tz: 'Asia/Tokyo' },
  { name: 'Sydney', lat: -33.8688, lon: 151.2093, tz: 'Australia/Sydney' },
];

/** Added to the example temperatures, so that several locations do not all show the same. */
const TEMPERATURE_OFFSETS_C = [0, -11, -6, 7];

const EXAMPLE_FORECASTS: readonly Omit<DailyForecast, 'date'>[] = [
  { minC: 11, maxC: 20, code: 802, precipPct: 10 },
  { minC: 11, maxC: 19, code: 800, precipPct: 0 },
  { minC: 12, maxC: 17, code: 500, precipPct: 70 },
  { minC: 10, maxC: 16, code: 804, precipPct: 30 },
  { minC: 9, maxC: 18, code: 802, precipPct: 10 },
  { minC: 12, maxC: 21, code: 800, precipPct: 0 },
];

export function createExampleWeather(location: Location, locationIndex: number, nowMs: number): WeatherCache {
  const today = getEpochDay(nowMs, location.tz);
  const offsetC = TEMPERATURE_OFFSETS_C[locationIndex % TEMPERATURE_OFFSETS_C.length] ?? 0;
  const [fetchDateForecast, ...daily] = EXAMPLE_FORECASTS.map((forecast, dayIndex) => ({
    ...forecast,
    date: toIsoDate(today + dayIndex),
    minC: forecast.minC + offsetC,
    maxC: forecast.maxC + offsetC,
  }));
  return {
    locationId: location.id,
    provider: 'metno',
    fetchedAt: new Date(nowMs).toISOString(),
    current: { tempC: 18 + offsetC, code: 802, humidity: 62, windKph: 14 },
    fetchDateForecast,
    daily,
  };
}

function createTrafficTotals(mobileMb: number, wifiMb: number): TrafficTotals {
  return {
    mobile: { received: mobileMb * 0.9 * BYTES_PER_MB, sent: mobileMb * 0.1 * BYTES_PER_MB },
    wifi: { received: wifiMb * 0.9 * BYTES_PER_MB, sent: wifiMb * 0.1 * BYTES_PER_MB },
  };
}

/** Returns the next instant at which the device's clock shows `hour`, which may have a fraction. */
function findNextHourMs({ nowMs, timeZone }: Snapshot, hour: number): number {
  const wallMs = getEpochDay(nowMs, timeZone) * MS_PER_DAY + hour * MS_PER_HOUR;
  const todayMs = toEpochMs(wallMs, timeZone);
  return todayMs > nowMs ? todayMs : toEpochMs(wallMs + MS_PER_DAY, timeZone);
}

function createEvent(title: string, startMs: number, location: string, color: string): CalendarEvent {
  return { title, startMs, endMs: startMs + MS_PER_HOUR, isAllDay: false, location, color };
}

/** The palette has a fixed fallback, automation names cannot be guessed, and weather is filled per location. */
export function createExampleReadings(snapshot: Snapshot): Omit<Readings, 'palette' | 'automation' | 'weather'> {
  return {
    battery: { percent: 72, isCharging: false, temperatureC: 31.2, voltageV: 4.02, remainingMs: 545 * MS_PER_MINUTE },
    system: {
      bootTimeMs: snapshot.nowMs - 76 * MS_PER_HOUR,
      nextAlarmMs: findNextHourMs(snapshot, 6.75),
      storageFreeBytes: 46 * BYTES_PER_GB,
      storageTotalBytes: 128 * BYTES_PER_GB,
      model: 'My phone',
    },
    network: {
      type: 'Wi-Fi',
      isOnline: true,
      ssid: 'Home',
      operator: 'Mobile',
      mobileSignalLevel: 3,
      wifiSignalLevel: 4,
    },
    traffic: {
      today: createTrafficTotals(120, 640),
      yesterday: createTrafficTotals(310, 1500),
      week: createTrafficTotals(1400, 7200),
      month: createTrafficTotals(4200, 21_000),
      lastMonth: createTrafficTotals(8900, 48_000),
      billingCycle: createTrafficTotals(4200, 21_000),
    },
    calendar: [
      createEvent('Design review', findNextHourMs(snapshot, 10.5), 'Room 4', '#FF4C9AFF'),
      createEvent('Lunch with Ana', findNextHourMs(snapshot, 13), 'Corner Café', '#FF2ED373'),
      createEvent('Climbing', findNextHourMs(snapshot, 18.5), 'The Wall', '#FFFFB02E'),
    ],
    calls: { missedCount: 1, lastCaller: 'Ana' },
    messages: { unreadCount: 2 },
    mail: { account1: { label1: 5, label2: 2 } },
  };
}
