import { EMPTY_READINGS } from '../../constants/emptyReadings';
import type { WidgetSize } from '../../types/geometry';
import type { BatteryReading, Snapshot } from '../../types/snapshot';
import type { DailyForecast, WeatherCache } from '../../types/weather';
import { toIsoDate } from '../time/calendarDates';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/timeUnits';
import { getEpochDay } from '../time/zones';
import { WEATHER_STALE_AGE_MS } from '../variables/weatherAge';

/** Overrides of the device's values. Plain JSON; an omitted property keeps the live value. */
export interface PreviewState {
  readonly nowMs?: number;
  readonly batteryPercent?: number;
  readonly isCharging?: boolean;
  /** An OpenWeatherMap condition id, for the current weather and every forecast day. */
  readonly weatherCode?: number;
  /** The current temperature. The forecast's highs and lows move by the same amount. */
  readonly temperatureC?: number;
  readonly isDarkMode?: boolean;
  /** No connection, and a forecast old enough to be dimmed. */
  readonly isOffline?: boolean;
  /** Every reading but the palette is null, and no location is saved. */
  readonly hasNoData?: boolean;
  readonly is24Hour?: boolean;
  /** BCP 47 tag. */
  readonly locale?: string;
  /** Not part of a snapshot: the caller passes it to the renderer. */
  readonly size?: WidgetSize;
}

const OFFLINE_WEATHER_AGE_MS = WEATHER_STALE_AGE_MS + MS_PER_HOUR;

function overrideBattery(battery: BatteryReading | null, state: PreviewState): BatteryReading | null {
  return (
    battery && {
      ...battery,
      percent: state.batteryPercent ?? battery.percent,
      isCharging: state.isCharging ?? battery.isCharging,
    }
  );
}

/** Moves the forecast along with the time, so that it does not expire when another date is previewed. */
function overrideWeather(cache: WeatherCache, snapshot: Snapshot, state: PreviewState): WeatherCache {
  const nowMs = state.nowMs ?? snapshot.nowMs;
  const timeZone = snapshot.locations.find(location => location.id === cache.locationId)?.tz ?? snapshot.timeZone;
  const dayOffset = getEpochDay(nowMs, timeZone) - getEpochDay(snapshot.nowMs, timeZone);
  const ageMs = state.isOffline ? OFFLINE_WEATHER_AGE_MS : snapshot.nowMs - Date.parse(cache.fetchedAt);
  const tempC = state.temperatureC ?? cache.current.tempC;
  const offsetC = tempC - cache.current.tempC;

  const overrideForecast = (forecast: DailyForecast): DailyForecast => ({
    ...forecast,
    date: toIsoDate(Date.parse(forecast.date) / MS_PER_DAY + dayOffset),
    minC: forecast.minC + offsetC,
    maxC: forecast.maxC + offsetC,
    code: state.weatherCode ?? forecast.code,
  });
  return {
    ...cache,
    fetchedAt: new Date(nowMs - ageMs).toISOString(),
    current: { ...cache.current, tempC, code: state.weatherCode ?? cache.current.code },
    fetchDateForecast: cache.fetchDateForecast && overrideForecast(cache.fetchDateForecast),
    daily: cache.daily.map(overrideForecast),
  };
}

/** Overrides only the readings that `snapshot` has, so apply example data first. */
export function applyPreviewState(snapshot: Snapshot, state: PreviewState): Snapshot {
  const { system, network, weather } = snapshot;
  const environment = {
    nowMs: state.nowMs ?? snapshot.nowMs,
    isDarkMode: state.isDarkMode ?? snapshot.isDarkMode,
    is24Hour: state.is24Hour ?? snapshot.is24Hour,
    locale: state.locale ?? snapshot.locale,
  };
  if (state.hasNoData) {
    return { ...snapshot, ...environment, ...EMPTY_READINGS, palette: snapshot.palette, locations: [] };
  }

  const offsetMs = environment.nowMs - snapshot.nowMs;
  return {
    ...snapshot,
    ...environment,
    battery: overrideBattery(snapshot.battery, state),
    // The uptime stays the same, and so cannot become negative.
    system: system && { ...system, bootTimeMs: system.bootTimeMs + offsetMs },
    network:
      network && state.isOffline
        ? { ...network, type: 'Offline', isOnline: false, ssid: null, mobileSignalLevel: 0, wifiSignalLevel: null }
        : network,
    weather: weather && weather.map(cache => overrideWeather(cache, snapshot, state)),
  };
}
