import { getDaysInMonth, toCalendarDate, toEpochDay } from './calendarDates';
import { MS_PER_DAY, MS_PER_SECOND } from './timeUnits';
import { getEpochDay, toEpochMs } from './zones';

/** `2025-12-24`, `2025-12-24T18:00` or the yearly `12-24`. */
export interface DateTarget {
  /** Null for a yearly target. */
  readonly year: number | null;
  readonly month: number;
  readonly day: number;
  /** Null if the target has no time of day. */
  readonly timeOfDayMs: number | null;
}

/** Selects the occurrence of a yearly target. Today counts in both directions. */
export type TargetDirection = 'next' | 'latest';

const TARGET_PREFIX_PATTERN = /^(?:(\d{4})-)?(\d\d?)-(\d\d?)(?:[Tt ](\d\d?):(\d\d)(?::(\d\d))?)?/;
/** Stands in for the year of a yearly target, so that 29 February exists. */
export const LEAP_YEAR = 2000;

function isExistingDate(year: number, month: number, day: number): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

/** Returns the length of the prefix of `text` that has the form of a target, whether or not that date exists. */
export function measureDateTarget(text: string): number {
  return TARGET_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
}

/** Returns null if `text` is not a target, or names a date or time that does not exist. */
export function parseDateTarget(text: string): DateTarget | null {
  const trimmedText = text.trim();
  const match = TARGET_PREFIX_PATTERN.exec(trimmedText);
  if (match === null || match[0].length !== trimmedText.length) {
    return null;
  }

  const [, yearText, monthText, dayText, hourText, minuteText = '0', secondText = '0'] = match;
  const year = yearText === undefined ? null : Number(yearText);
  const month = Number(monthText);
  const day = Number(dayText);
  const hour = Number(hourText ?? 0);
  const minute = Number(minuteText);
  const second = Number(secondText);
  if (!isExistingDate(year ?? LEAP_YEAR, month, day) || hour > 23 || minute > 59 || second > 59) {
    return null;
  }
  return {
    year,
    month,
    day,
    timeOfDayMs: hourText === undefined ? null : ((hour * 60 + minute) * 60 + second) * MS_PER_SECOND,
  };
}

function findYearlyOccurrence({ month, day }: DateTarget, today: number, direction: TargetDirection): number {
  const step = direction === 'next' ? 1 : -1;
  let { year } = toCalendarDate(today);
  while (!isExistingDate(year, month, day) || (toEpochDay(year, month, day) - today) * step < 0) {
    year += step;
  }
  return toEpochDay(year, month, day);
}

export function getTargetEpochMs(
  target: DateTarget,
  direction: TargetDirection,
  nowMs: number,
  timeZone: string,
): number {
  const epochDay =
    target.year === null
      ? findYearlyOccurrence(target, getEpochDay(nowMs, timeZone), direction)
      : toEpochDay(target.year, target.month, target.day);
  return toEpochMs(epochDay * MS_PER_DAY + (target.timeOfDayMs ?? 0), timeZone);
}
