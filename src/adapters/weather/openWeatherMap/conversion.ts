import { toIsoDate } from '../../../engine/time/calendarDates';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../engine/time/timeUnits';
import type { CurrentWeather, DailyForecast } from '../../../types/weather';
import { convertToKph, formatLocalDate, type ForecastStep } from '../forecastDays';
import type { FreeCurrent, FreeStep, OneCallCurrent, OneCallDay } from './responseSchemas';

function convertToPercent(probability: number | null | undefined): number | null {
  return typeof probability === 'number' ? Math.round(probability * 100) : null;
}

export function convertOneCallCurrent({ temp, weather, humidity, wind_speed }: OneCallCurrent): CurrentWeather {
  return { tempC: temp, code: weather[0].id, humidity, windKph: convertToKph(wind_speed) };
}

/** One Call 4.0 labels a day with 00:00 UTC of its date, and 3.0 with a time near local noon. */
export function convertOneCallDay({ dt, temp, weather, pop }: OneCallDay, timeZone: string): DailyForecast {
  const timeMs = dt * MS_PER_SECOND;
  return {
    date: timeMs % MS_PER_DAY === 0 ? toIsoDate(timeMs / MS_PER_DAY) : formatLocalDate(timeMs, timeZone),
    minC: temp.min,
    maxC: temp.max,
    code: weather?.[0]?.id ?? null,
    precipPct: convertToPercent(pop),
  };
}

export function convertFreeCurrent({ main, weather, wind }: FreeCurrent): CurrentWeather {
  return { tempC: main.temp, code: weather[0].id, humidity: main.humidity, windKph: convertToKph(wind.speed) };
}

export function convertFreeStep({ dt, main, weather, pop }: FreeStep): ForecastStep {
  return {
    timeMs: dt * MS_PER_SECOND,
    tempC: main.temp,
    code: weather?.[0]?.id ?? null,
    precipPct: convertToPercent(pop) ?? undefined,
  };
}
