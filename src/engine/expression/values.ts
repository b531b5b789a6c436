import { MS_PER_DAY } from '../time/timeUnits';
import { getDayStartMs } from '../time/zones';

export interface DateTimeValue {
  readonly kind: 'dateTime';
  readonly epochMs: number;
  /** IANA time zone in which the value is displayed. */
  readonly timeZone: string;
  /** True for a calendar date without a time of day, such as the start of an all-day event. */
  readonly isDateOnly: boolean;
}

/** Whole calendar days plus elapsed time, so that a day with a clock change still counts as one day. */
export interface DurationValue {
  readonly kind: 'duration';
  readonly dayCount: number;
  /** The elapsed time after the whole days, with the same sign. */
  readonly remainderMs: number;
  /** True for a difference of calendar dates, which displays as days even when it is zero. */
  readonly isDateOnly: boolean;
}

/** Null is a value that is unavailable. A number is always finite. */
export type Value = number | string | boolean | DateTimeValue | DurationValue | null;

export function createDateTime(epochMs: number, timeZone: string, isDateOnly = false): DateTimeValue {
  return { kind: 'dateTime', epochMs, timeZone, isDateOnly };
}

export function createDate(epochDay: number, timeZone: string): DateTimeValue {
  return createDateTime(getDayStartMs(epochDay, timeZone), timeZone, true);
}

export function createDuration(dayCount: number, remainderMs: number, isDateOnly = false): DurationValue {
  return { kind: 'duration', dayCount, remainderMs, isDateOnly };
}

export function createElapsedDuration(elapsedMs: number): DurationValue {
  return createDuration(Math.trunc(elapsedMs / MS_PER_DAY), elapsedMs % MS_PER_DAY);
}

/** Returns the length with each calendar day counted as 24 hours. */
export function getDurationMs(duration: DurationValue): number {
  return duration.dayCount * MS_PER_DAY + duration.remainderMs;
}

export function isDateTime(value: Value): value is DateTimeValue {
  return typeof value === 'object' && value?.kind === 'dateTime';
}

export function isDuration(value: Value): value is DurationValue {
  return typeof value === 'object' && value?.kind === 'duration';
}
