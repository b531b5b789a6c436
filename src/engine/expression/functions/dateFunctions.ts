import {
  addCalendarUnits,
  addToEpochDay,
  CLOCK_UNIT_MS,
  countCalendarUnits,
  getClockPeriodStartMs,
  getPeriodStartDay,
  isClockUnit,
} from '../../time/calendarArithmetic';
import type { TimeUnit } from '../../time/timeUnits';
import { getWeekRule } from '../../time/weekRule';
import { findTimeZone, getDayStartMs, getEpochDay } from '../../time/zones';
import { createDate, createDateTime, type DateTimeValue, type Value } from '../values';
import { defineFunction, type TypedFunction } from './functionDeclaration';
import { DATE_TIME, NUMBER, parseTimeUnit, TEXT, TIME_UNIT, TIME_ZONE } from './parameters';

const MIN_EPOCH_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_EPOCH_MS = Date.parse('9999-12-31T23:59:59Z');

function isCalendarUnitName(value: Value): boolean {
  const unit = parseTimeUnit(value);
  return unit !== null && !isClockUnit(unit);
}

function shiftDateTime(date: DateTimeValue, count: number, unit: TimeUnit): DateTimeValue {
  const { epochMs, timeZone } = date;
  if (isClockUnit(unit)) {
    return createDateTime(epochMs + Math.round(count * CLOCK_UNIT_MS[unit]), timeZone);
  }
  return date.isDateOnly
    ? createDate(addToEpochDay(getEpochDay(epochMs, timeZone), Math.trunc(count), unit), timeZone)
    : createDateTime(addCalendarUnits(epochMs, timeZone, Math.trunc(count), unit), timeZone);
}

/** Returns null outside the years 1 to 9999. */
function addTime(date: DateTimeValue, count: number, unit: TimeUnit): DateTimeValue | null {
  const result = shiftDateTime(date, count, unit);
  return result.epochMs >= MIN_EPOCH_MS && result.epochMs <= MAX_EPOCH_MS ? result : null;
}

function getPeriodStart(date: DateTimeValue, unit: TimeUnit, locale: string): DateTimeValue {
  const { epochMs, timeZone } = date;
  const startMs = isClockUnit(unit)
    ? getClockPeriodStartMs(epochMs, timeZone, unit)
    : getDayStartMs(getPeriodStartDay(getEpochDay(epochMs, timeZone), unit, getWeekRule(locale)), timeZone);
  return createDateTime(startMs, timeZone, date.isDateOnly);
}

function getTimeDifference(from: DateTimeValue, to: DateTimeValue, unit: TimeUnit): number {
  if (unit === 'day') {
    return getEpochDay(to.epochMs, to.timeZone) - getEpochDay(from.epochMs, from.timeZone);
  }
  if (from.epochMs > to.epochMs) {
    return 0 - getTimeDifference(to, from, unit);
  }
  return isClockUnit(unit)
    ? Math.floor((to.epochMs - from.epochMs) / CLOCK_UNIT_MS[unit])
    : countCalendarUnits(from.epochMs, to.epochMs, from.timeZone, unit);
}

export const DATE_FUNCTIONS: readonly TypedFunction[] = [
  defineFunction<[DateTimeValue, number, TimeUnit]>({
    name: 'addTime',
    group: 'Date',
    parameterNames: ['date', 'count', 'unit'],
    description: 'A later or earlier date',
    example: 'addTime({time.now}, 2, "hours")',
    parameterTypes: [DATE_TIME, NUMBER, TIME_UNIT],
    compute: ([date, count, unit]) => addTime(date, count, unit),
    getTimeOfDayUse: unit => (isCalendarUnitName(unit) ? 'passedOn' : 'read'),
  }),
  defineFunction<[DateTimeValue, TimeUnit]>({
    name: 'getPeriodStart',
    group: 'Date',
    parameterNames: ['date', 'unit'],
    description: 'Start of the hour, week or month',
    example: 'getPeriodStart({time.now}, "hour")',
    parameterTypes: [DATE_TIME, TIME_UNIT],
    compute: ([date, unit], { locale }) => getPeriodStart(date, unit, locale),
    getTimeOfDayUse: unit => (isCalendarUnitName(unit) ? 'ignored' : 'read'),
  }),
  defineFunction<[DateTimeValue, DateTimeValue, TimeUnit]>({
    name: 'getTimeDifference',
    group: 'Date',
    parameterNames: ['from', 'to', 'unit'],
    description: 'Time between two dates',
    example: 'getTimeDifference({time.now}, "12-25", "days")',
    parameterTypes: [DATE_TIME, DATE_TIME, TIME_UNIT],
    compute: ([from, to, unit]) => getTimeDifference(from, to, unit),
    getTimeOfDayUse: unit => (parseTimeUnit(unit) === 'day' ? 'ignored' : 'read'),
  }),
  defineFunction<[DateTimeValue, string]>({
    name: 'convertTimeZone',
    group: 'Date',
    parameterNames: ['date', 'timeZone'],
    description: 'The same moment in another zone',
    example: 'convertTimeZone({time.now}, "Asia/Tokyo")',
    parameterTypes: [DATE_TIME, TIME_ZONE],
    compute: ([date, timeZone]) => createDateTime(date.epochMs, timeZone),
  }),
  defineFunction<[string]>({
    name: 'findTimeZone',
    group: 'Date',
    parameterNames: ['city'],
    description: 'The time zone named after a city',
    example: 'findTimeZone("New York")',
    parameterTypes: [TEXT],
    compute: ([city]) => findTimeZone(city),
  }),
];
