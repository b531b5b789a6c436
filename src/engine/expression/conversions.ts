import type { Snapshot } from '../../types/snapshot';
import { getTargetEpochMs, parseDateTarget, type TargetDirection } from '../time/dateTargets';
import { MS_PER_DAY } from '../time/timeUnits';
import { parseColor } from './colors';
import { ExpressionError, type SourceRange } from './expressionError';
import { createDateTime, getDurationMs, isDateTime, type DateTimeValue, type Value } from './values';

const DECIMAL_PATTERN = /^[+−-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/** Accepts surrounding spaces and a decimal comma. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.').replace('−', '-')) : NaN;
}

/** Maps NaN and the infinities to null. */
export function toFiniteOrNull(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

/** Returns NaN for a value that is not a number: null, other text, or a date-time. */
export function toNumberOrNaN(value: Value): number {
  if (typeof value === 'string') {
    return parseDecimal(value);
  }
  if (typeof value !== 'object') {
    return Number(value);
  }
  return value?.kind === 'duration' ? getDurationMs(value) / MS_PER_DAY : NaN;
}

/** Like `toNumberOrNaN`, but throws for a date-time. */
export function requireNumber(value: Value, range: SourceRange): number {
  if (isDateTime(value)) {
    throw new ExpressionError('A date is not a number. Use addTime or getTimeDifference to calculate with it', range);
  }
  return toNumberOrNaN(value);
}

export function isTruthy(value: Value): boolean {
  if (typeof value === 'boolean') {
    return value;
  }
  if (typeof value === 'string') {
    return value !== '' && value !== 'false' && value !== '0';
  }
  return isDateTime(value) || Boolean(toNumberOrNaN(value));
}

/** Converts text in the form of a date target. Returns null for any other value that is not a date-time. */
export function toDateTimeOrNull(
  value: Value,
  snapshot: Snapshot,
  direction: TargetDirection = 'next',
): DateTimeValue | null {
  if (typeof value !== 'string') {
    return isDateTime(value) ? value : null;
  }
  const target = parseDateTarget(value);
  const { nowMs, timeZone } = snapshot;
  return (
    target &&
    createDateTime(getTargetEpochMs(target, direction, nowMs, timeZone), timeZone, target.timeOfDayMs === null)
  );
}

/** Returns `#AARRGGBB`, or throws if `value` is not a colour. */
export function requireColor(value: Value, range: SourceRange): string {
  const color = typeof value === 'string' ? parseColor(value) : null;
  if (color === null) {
    throw new ExpressionError('A colour looks like #2ED373, or #802ED373 with transparency', range);
  }
  return color;
}
