import { DAYS_PER_WEEK, MS_PER_DAY } from './timeUnits';

export interface CalendarDate {
  readonly year: number;
  /** 1 to 12. */
  readonly month: number;
  readonly day: number;
}

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** `month` and `day` may be out of range, and carry over into the neighbouring years and months. */
export function toEpochDay(year: number, month: number, day: number): number {
  // `Date.UTC` would read the years 0 to 99 as 1900 to 1999.
  return new Date(0).setUTCFullYear(year, month - 1, day) / MS_PER_DAY;
}

export function toCalendarDate(epochDay: number): CalendarDate {
  const date = new Date(epochDay * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Returns `YYYY-MM-DD`. */
export function toIsoDate(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getDaysInMonth(year: number, month: number): number {
  return toEpochDay(year, month + 1, 1) - toEpochDay(year, month, 1);
}

/** Like `toEpochDay`, but a `day` past the end of the month gives the month's last day. */
export function toClampedEpochDay(year: number, month: number, day: number): number {
  return Math.min(toEpochDay(year, month, day), toEpochDay(year, month + 1, 0));
}

export function getDayOfYear(epochDay: number): number {
  return epochDay - toEpochDay(toCalendarDate(epochDay).year, 1, 0);
}

/** Returns the days since the latest `firstDay` (0 is Sunday), from 0 to 6. */
export function getWeekdayIndex(epochDay: number, firstDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY - firstDay) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
