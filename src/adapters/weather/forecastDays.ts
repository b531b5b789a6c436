import { toIsoDate } from '../../engine/time/calendarDates';
import { MS_PER_DAY, MS_PER_HOUR } from '../../engine/time/timeUnits';
import { getEpochDay, toWallMs } from '../../engine/time/zones';
import type { ForecastRequest } from '../../services/WeatherProvider';
import type { CurrentWeather, DailyForecast, WeatherCache, WeatherProviderId } from '../../types/weather';

const MAX_DAILY_COUNT = 5;
const NOON_MS = 12 * MS_PER_HOUR;
const KPH_PER_METRE_PER_SECOND = 3.6;

/** A range that a forecast step gives for the hours that follow it. */
export interface ForecastPeriod {
  readonly durationMs: number;
  readonly minC?: number;
  readonly maxC?: number;
  readonly precipPct?: number;
}

export interface ForecastStep {
  readonly timeMs: number;
  readonly tempC: number;
  readonly code: number | null;
  readonly precipPct?: number;
  readonly period?: ForecastPeriod;
}

export function convertToKph(metresPerSecond: number): number {
  return Math.round(metresPerSecond * KPH_PER_METRE_PER_SECOND * 100) / 100;
}

export function formatLocalDate(epochMs: number, timeZone: string): string {
  return toIsoDate(getEpochDay(epochMs, timeZone));
}

function getMsFromNoon(epochMs: number, timeZone: string): number {
  return (toWallMs(epochMs, timeZone) % MS_PER_DAY) - NOON_MS;
}

function findMaximum(values: readonly (number | null | undefined)[]): number | null {
  const presentValues = values.flatMap(value => value ?? []);
  return presentValues.length === 0 ? null : Math.max(...presentValues);
}

function summarizeDay(date: string, steps: readonly ForecastStep[], timeZone: string): DailyForecast {
  // A period that crosses midnight includes hours of the next day, so it is left out.
  const periods = steps.flatMap(({ timeMs, period }) =>
    period && getEpochDay(timeMs + period.durationMs - 1, timeZone) === getEpochDay(timeMs, timeZone) ? period : [],
  );
  const temperatures = steps.map(step => step.tempC);
  const getNoonDistanceMs = (step: ForecastStep): number => Math.abs(getMsFromNoon(step.timeMs, timeZone));
  const [noonStep] = steps
    .filter(step => step.code !== null)
    .sort((left, right) => getNoonDistanceMs(left) - getNoonDistanceMs(right) || left.timeMs - right.timeMs);
  return {
    date,
    minC: Math.min(...temperatures, ...periods.flatMap(period => period.minC ?? [])),
    maxC: Math.max(...temperatures, ...periods.flatMap(period => period.maxC ?? [])),
    code: noonStep?.code ?? null,
    precipPct: findMaximum([...steps, ...periods].map(entry => entry.precipPct)),
  };
}

export function listCachedDays(cache: WeatherCache | null): DailyForecast[] {
  return cache === null ? [] : [cache.fetchDateForecast ?? [], cache.daily].flat();
}

/** A series starts at the present hour, so the hours of today that have passed come from the cached entry. */
function mergeWithCachedDay(day: DailyForecast, cachedDay: DailyForecast, isAfterNoon: boolean): DailyForecast {
  return {
    date: day.date,
    minC: Math.min(day.minC, cachedDay.minC),
    maxC: Math.max(day.maxC, cachedDay.maxC),
    code: isAfterNoon ? (cachedDay.code ?? day.code) : day.code,
    precipPct: findMaximum([day.precipPct, cachedDay.precipPct]),
  };
}

/** Groups a time series into days bounded by midnight in the location's zone. */
export function aggregateSteps(
  steps: readonly ForecastStep[],
  { location, nowMs, previousCache }: ForecastRequest,
): DailyForecast[] {
  const stepsByDate = new Map<string, ForecastStep[]>();
  for (const step of steps) {
    const date = formatLocalDate(step.timeMs, location.tz);
    stepsByDate.set(date, [...(stepsByDate.get(date) ?? []), step]);
  }

  const today = formatLocalDate(nowMs, location.tz);
  const cachedToday = listCachedDays(previousCache).find(day => day.date === today);
  const isAfterNoon = getMsFromNoon(nowMs, location.tz) > 0;
  return [...stepsByDate].map(([date, daySteps]) => {
    const day = summarizeDay(date, daySteps, location.tz);
    return cachedToday?.date === date ? mergeWithCachedDay(day, cachedToday, isAfterNoon) : day;
  });
}

/** Selects `days` by date. If the response starts with tomorrow, today's entry is kept from the previous cache. */
export function createWeatherCache(
  provider: WeatherProviderId,
  { tempC, code, humidity, windKph }: CurrentWeather,
  days: readonly DailyForecast[],
  { location, nowMs, previousCache }: ForecastRequest,
): WeatherCache {
  const today = formatLocalDate(nowMs, location.tz);
  return {
    locationId: location.id,
    provider,
    fetchedAt: new Date(nowMs).toISOString(),
    current: { tempC, code, humidity: Math.round(humidity), windKph },
    fetchDateForecast: [...days, ...listCachedDays(previousCache)].find(day => day.date === today) ?? null,
    daily: days.filter(day => day.date > today).slice(0, MAX_DAILY_COUNT),
  };
}
