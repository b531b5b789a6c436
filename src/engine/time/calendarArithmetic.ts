import { toCalendarDate, toClampedEpochDay, toEpochDay } from './calendarDates';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type TimeUnit } from './timeUnits';
import { getWeekStartDay, type WeekRule } from './weekRule';
import { getEpochDay, toEpochMs, toWallMs } from './zones';

export type ClockUnit = 'minute' | 'hour';
export type CalendarUnit = Exclude<TimeUnit, ClockUnit>;

export const CLOCK_UNIT_MS: Readonly<Record<ClockUnit, number>> = { minute: MS_PER_MINUTE, hour: MS_PER_HOUR };

/** An upper bound on each unit's length in days. */
const MAX_UNIT_DAYS: Readonly<Record<CalendarUnit, number>> = { day: 1, week: DAYS_PER_WEEK, month: 31, year: 366 };

export function isClockUnit(unit: TimeUnit): unit is ClockUnit {
  return unit === 'minute' || unit === 'hour';
}

/** Clamps to the end of the month. `count` is an integer. */
export function addToEpochDay(epochDay: number, count: number, unit: CalendarUnit): number {
  if (unit === 'day' || unit === 'week') {
    return epochDay + count * MAX_UNIT_DAYS[unit];
  }
  const { year, month, day } = toCalendarDate(epochDay);
  return toClampedEpochDay(year, month + (unit === 'year' ? count * MONTHS_PER_YEAR : count), day);
}

/** Keeps the time of day in `timeZone`. `count` is an integer. */
export function addCalendarUnits(epochMs: number, timeZone: string, count: number, unit: CalendarUnit): number {
  // The second occurrence of a repeated time would otherwise become the first.
  if (count === 0) {
    return epochMs;
  }
  const wallMs = toWallMs(epochMs, timeZone);
  const epochDay = Math.floor(wallMs / MS_PER_DAY);
  return toEpochMs(wallMs + (addToEpochDay(epochDay, count, unit) - epochDay) * MS_PER_DAY, timeZone);
}

/** Returns how many whole units can be added to `earlierMs` without passing `laterMs`. */
export function countCalendarUnits(earlierMs: number, laterMs: number, timeZone: string, unit: CalendarUnit): number {
  const dayCount = getEpochDay(laterMs, timeZone) - getEpochDay(earlierMs, timeZone);
  let count = Math.max(0, Math.floor(dayCount / MAX_UNIT_DAYS[unit]) - 1);
  while (addCalendarUnits(earlierMs, timeZone, count + 1, unit) <= laterMs) {
    count += 1;
  }
  return count;
}

export function getPeriodStartDay(epochDay: number, unit: CalendarUnit, weekRule: WeekRule): number {
  switch (unit) {
    case 'day':
      return epochDay;
    case 'week':
      return getWeekStartDay(epochDay, weekRule);
    case 'month':
      return epochDay - toCalendarDate(epochDay).day + 1;
    case 'year':
      return toEpochDay(toCalendarDate(epochDay).year, 1, 1);
  }
}

export function getClockPeriodStartMs(epochMs: number, timeZone: string, unit: ClockUnit): number {
  const wallMs = toWallMs(epochMs, timeZone);
  const unitMs = CLOCK_UNIT_MS[unit];
  return epochMs - (wallMs - Math.floor(wallMs / unitMs) * unitMs);
}
