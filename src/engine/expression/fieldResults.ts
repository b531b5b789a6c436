import type { Snapshot } from '../../types/snapshot';
import { parseColor } from './colors';
import { isTruthy, toFiniteOrNull, toNumberOrNaN } from './conversions';
import { formatValue } from './displayText';
import { ExpressionError } from './expressionError';
import type { FieldResult } from './types';

export const ERROR_TEXT = 'ERR';

/** Returns the text that a text layer shows: `--` for null and `ERR` for an error. */
export function convertToDisplayText(result: FieldResult, snapshot: Snapshot): string {
  return result instanceof ExpressionError ? ERROR_TEXT : formatValue(result, snapshot);
}

/** Converts the result of a `number` field, in which a date-time is already an error. Null means no number. */
export function convertToNumber(result: FieldResult): number | null | ExpressionError {
  return typeof result === 'number' || result instanceof ExpressionError
    ? result
    : toFiniteOrNull(toNumberOrNaN(result));
}

/** Converts the result of a `color` field to `#AARRGGBB` in upper case. Null means no colour. */
export function convertToColor(result: FieldResult): string | null | ExpressionError {
  if (result instanceof ExpressionError) {
    return result;
  }
  return typeof result === 'string' ? parseColor(result) : null;
}

/** Null, false, 0, empty text and the texts `false` and `0` are false. */
export function convertToCondition(result: FieldResult): boolean | ExpressionError {
  return result instanceof ExpressionError ? result : isTruthy(result);
}
