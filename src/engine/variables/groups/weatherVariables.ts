import type { Location } from '../../../types/location';
import type { Snapshot } from '../../../types/snapshot';
import type { DailyForecast, WeatherCache } from '../../../types/weather';
import { createDate, createDateTime } from '../../expression/values';
import { toIsoDate } from '../../time/calendarDates';
import { getEpochDay } from '../../time/zones';
import { convertSpeed, convertTemperature, SPEED_UNITS, TEMPERATURE_UNITS } from '../units';
import {
  createVariableFactory,
  selectLocation,
  selectSnapshot,
  type PathArguments,
  type VariableDefinition,
} from '../variableDefinition';
import { findWeatherCache, isWeatherExpired } from '../weatherAge';
import { getWeatherConditionName } from '../weatherConditions';

const FORECAST_DAY_RANGE = { min: 0, max: 5 };

interface ForecastDay {
  readonly epochDay: number;
  readonly timeZone: string;
}

function selectCache(snapshot: Snapshot, pathArguments: PathArguments): WeatherCache | null {
  const location = selectLocation(snapshot, pathArguments);
  const cache = location && findWeatherCache(snapshot, location.id);
  return cache === null || isWeatherExpired(cache, snapshot.nowMs) ? null : cache;
}

/** A location's name and dates are known before its first forecast, and expire with each forecast. */
function selectUnexpiredLocation(snapshot: Snapshot, pathArguments: PathArguments): Location | null {
  const location = selectLocation(snapshot, pathArguments);
  const cache = location && findWeatherCache(snapshot, location.id);
  return cache !== null && isWeatherExpired(cache, snapshot.nowMs) ? null : location;
}

function selectForecastDay(snapshot: Snapshot, pathArguments: PathArguments): ForecastDay | null {
  const location = selectUnexpiredLocation(snapshot, pathArguments);
  const [dayIndex = 0] = pathArguments.indices;
  return location && { epochDay: getEpochDay(snapshot.nowMs, location.tz) + dayIndex, timeZone: location.tz };
}

/** Looks the day up by date, so that a cache from before midnight still gives the right day. */
function selectForecast(snapshot: Snapshot, pathArguments: PathArguments): DailyForecast | null {
  const cache = selectCache(snapshot, pathArguments);
  const day = selectForecastDay(snapshot, pathArguments);
  if (cache === null || day === null) {
    return null;
  }
  const date = toIsoDate(day.epochDay);
  return [cache.fetchDateForecast, ...cache.daily].find(forecast => forecast?.date === date) ?? null;
}

const FETCHED = { group: 'Weather', hasLocation: true, source: 'weather', triggers: ['interval', 'day'] } as const;

const defineCurrentVariable = createVariableFactory(FETCHED, selectCache);
const defineForecastVariable = createVariableFactory({ ...FETCHED, indexRanges: [FORECAST_DAY_RANGE] }, selectForecast);
const defineDayVariable = createVariableFactory({ ...FETCHED, indexRanges: [FORECAST_DAY_RANGE] }, selectForecastDay);
const defineLocationVariable = createVariableFactory(FETCHED, selectUnexpiredLocation);
const defineUnitVariable = createVariableFactory({ group: 'Weather', triggers: [] }, selectSnapshot);

export const WEATHER_VARIABLES: readonly VariableDefinition[] = [
  defineCurrentVariable('wx.temp', 'number', 'Temperature', ({ current }, { units }) =>
    convertTemperature(current.tempC, units),
  ),
  defineCurrentVariable('wx.condition', 'text', 'Conditions', ({ current }) => getWeatherConditionName(current.code)),
  defineCurrentVariable('wx.code', 'number', 'Weather code', ({ current }) => current.code),
  defineCurrentVariable('wx.humidity', 'number', 'Humidity', ({ current }) => current.humidity),
  defineCurrentVariable('wx.windSpeed', 'number', 'Wind', ({ current }, { units }) =>
    convertSpeed(current.windKph, units),
  ),
  defineCurrentVariable('wx.updatedAt', 'dateTime', 'Last update', ({ fetchedAt }, { timeZone }) =>
    createDateTime(Date.parse(fetchedAt), timeZone),
  ),
  defineLocationVariable('wx.name', 'text', 'Place name', location => location.name),
  defineForecastVariable('wx.max.d#', 'number', 'High', ({ maxC }, { units }) => convertTemperature(maxC, units)),
  defineForecastVariable('wx.min.d#', 'number', 'Low', ({ minC }, { units }) => convertTemperature(minC, units)),
  defineForecastVariable('wx.condition.d#', 'text', 'Conditions', ({ code }) =>
    code === null ? null : getWeatherConditionName(code),
  ),
  defineForecastVariable('wx.code.d#', 'number', 'Weather code', forecast => forecast.code),
  defineForecastVariable('wx.precipPct.d#', 'number', 'Chance of rain', forecast => forecast.precipPct),
  defineDayVariable('wx.date.d#', 'date', 'Date', ({ epochDay, timeZone }) => createDate(epochDay, timeZone)),
  defineUnitVariable('wx.tempUnit', 'text', 'Temperature unit', ({ units }) => TEMPERATURE_UNITS[units]),
  defineUnitVariable('wx.windUnit', 'text', 'Wind unit', ({ units }) => SPEED_UNITS[units]),
];
