import type { Snapshot } from '../../../types/snapshot';
import { parseDateTarget } from '../../time/dateTargets';
import { TIME_UNITS, type TimeUnit } from '../../time/timeUnits';
import { isKnownTimeZone, listTimeZones } from '../../time/zones';
import { requireColor, requireNumber, toDateTimeOrNull, toFiniteOrNull } from '../conversions';
import { formatValue } from '../displayText';
import { ExpressionError, type SourceRange } from '../expressionError';
import { findNearestName } from '../findNearestName';
import { toValueEvaluator, type Node } from '../nodes';
import { parseNumberPattern, type NumberPattern } from '../numberFormats';
import type { EvaluationContext } from '../types';
import { isDateTime, type DateTimeValue, type Value } from '../values';

/** Compiles an argument to an evaluator of the parameter's type. A null argument makes the call's result null. */
export type ParameterType<Argument> = (node: Node) => (context: EvaluationContext) => Argument | null;

/** A constant argument is converted once, so that its error is reported at compile time. */
function defineParameterType<Argument>(
  convert: (value: Value, range: SourceRange) => Argument | null,
): ParameterType<Argument> {
  return node => {
    if (node.kind === 'constant') {
      const argument = node.value === null ? null : convert(node.value, node);
      return () => argument;
    }
    const evaluate = toValueEvaluator(node);
    return context => {
      const value = evaluate(context);
      return value === null ? null : convert(value, node);
    };
  };
}

function suggestString(value: Value, candidates: Iterable<string>): string | null {
  const nearestName = typeof value === 'string' ? findNearestName(value, candidates) : null;
  return nearestName && `"${nearestName}"`;
}

/** Accepts the singular and the plural, in any letter case. */
export function parseTimeUnit(value: Value): TimeUnit | null {
  const name = typeof value === 'string' ? value.trim().toLowerCase() : null;
  return TIME_UNITS.find(unit => name === unit || name === `${unit}s`) ?? null;
}

export const NUMBER = defineParameterType((value, range) => toFiniteOrNull(requireNumber(value, range)));

export const COLOR = defineParameterType(requireColor);

export const TIME_UNIT = defineParameterType<TimeUnit>((value, range) => {
  const unit = parseTimeUnit(value);
  if (unit === null) {
    const message = 'The unit must be "minute", "hour", "day", "week", "month" or "year"';
    throw new ExpressionError(message, range, suggestString(value, TIME_UNITS));
  }
  return unit;
});

export const TIME_ZONE = defineParameterType<string>((value, range) => {
  if (typeof value !== 'string' || !isKnownTimeZone(value.trim())) {
    const suggestion = suggestString(value, listTimeZones());
    throw new ExpressionError('This is not a time zone. One looks like "Asia/Tokyo"', range, suggestion);
  }
  return value.trim();
});

export const NUMBER_PATTERN = defineParameterType<NumberPattern>((value, range) => {
  const pattern = typeof value === 'string' ? parseNumberPattern(value) : null;
  if (pattern === null) {
    throw new ExpressionError('A number pattern looks like "0", "00" or "0.0"', range);
  }
  return pattern;
});

export const DATE_PATTERN = defineParameterType<string>((value, range) => {
  if (typeof value !== 'string') {
    throw new ExpressionError('A date pattern looks like "D MMMM"', range);
  }
  return value;
});

/** The display text of any value, including `--` for null. */
export const DISPLAY_TEXT: ParameterType<string> = node => {
  const evaluate = toValueEvaluator(node);
  return context => formatValue(evaluate(context), context.snapshot);
};

export const TEXT: ParameterType<string> = node => {
  const evaluate = toValueEvaluator(node);
  return context => {
    const value = evaluate(context);
    return value === null ? null : formatValue(value, context.snapshot);
  };
};

function createDateError(range: SourceRange): ExpressionError {
  return new ExpressionError('This must be a date, like {time.now} or "2025-12-24"', range);
}

/** Text that holds no date gives null; a number, boolean or duration is an error. */
function requireDateTime(value: Value, snapshot: Snapshot, range: SourceRange): DateTimeValue | null {
  if (value !== null && typeof value !== 'string' && !isDateTime(value)) {
    throw createDateError(range);
  }
  return toDateTimeOrNull(value, snapshot);
}

export const DATE_TIME: ParameterType<DateTimeValue> = node => {
  if (node.kind === 'constant' && !node.isVariable && parseDateTarget(String(node.value)) === null) {
    throw createDateError(node);
  }
  const evaluate = toValueEvaluator(node);
  return context => requireDateTime(evaluate(context), context.snapshot, node);
};
