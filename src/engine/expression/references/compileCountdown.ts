import type { Snapshot } from '../../../types/snapshot';
import { addCalendarUnits, countCalendarUnits } from '../../time/calendarArithmetic';
import { measureDateTarget, parseDateTarget } from '../../time/dateTargets';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../time/timeUnits';
import { getEpochDay } from '../../time/zones';
import {
  addDependencies,
  DAY_DEPENDENCIES,
  ignoreTimeOfDay,
  MINUTE_DEPENDENCIES,
  type Compilation,
} from '../compilation';
import { toDateTimeOrNull } from '../conversions';
import { ExpressionError, type SourceRange } from '../expressionError';
import { createConstantNode, createValueNode, toValueEvaluator, type Node } from '../nodes';
import { isDigit } from '../scanning';
import { createDuration, type DateTimeValue, type DurationValue, type Value } from '../values';
import { compileFormat } from './compileFormat';
import { compilePath } from './compilePath';
import { readRange, splitAtColon, trimRange } from './sourceRanges';

/** `sign` is 1 for `until` and -1 for `since`. */
type Measure = (target: DateTimeValue, snapshot: Snapshot, sign: number) => Value;

interface ParsedTarget {
  readonly node: Node;
  /** The rest of the reference, after the colon. */
  readonly tail: SourceRange | null;
}

function countDates(target: DateTimeValue, { nowMs, timeZone }: Snapshot, sign: number): number {
  const targetDay = getEpochDay(target.epochMs, target.isDateOnly ? target.timeZone : timeZone);
  return sign * (targetDay - getEpochDay(nowMs, timeZone)) || 0;
}

/** Whole calendar days from the earlier instant, then the elapsed time. */
function measureDuration({ epochMs }: DateTimeValue, { nowMs, timeZone }: Snapshot, sign: number): DurationValue {
  const earlierMs = Math.min(nowMs, epochMs);
  const laterMs = Math.max(nowMs, epochMs);
  const dayCount = countCalendarUnits(earlierMs, laterMs, timeZone, 'day');
  const remainderMs = laterMs - addCalendarUnits(earlierMs, timeZone, dayCount, 'day');
  const resultSign = epochMs < nowMs ? -sign : sign;
  return createDuration(resultSign * dayCount, resultSign * remainderMs);
}

function measureByTarget(target: DateTimeValue, snapshot: Snapshot, sign: number): DurationValue {
  return target.isDateOnly
    ? createDuration(countDates(target, snapshot, sign), 0, true)
    : measureDuration(target, snapshot, sign);
}

const MEASURES = new Map<string, Measure>([
  ['full', measureDuration],
  ['days', countDates],
  ['hours', ({ epochMs }, { nowMs }, sign) => Math.trunc((sign * (epochMs - nowMs)) / MS_PER_HOUR)],
  ['minutes', ({ epochMs }, { nowMs }, sign) => Math.trunc((sign * (epochMs - nowMs)) / MS_PER_MINUTE)],
]);

function parseLiteralTarget({ source }: Compilation, range: SourceRange): ParsedTarget {
  const endIndex = range.startIndex + measureDateTarget(readRange(source, range));
  const { head: unreadRange, tail } = splitAtColon(source, trimRange(source, endIndex, range.endIndex));
  if (endIndex === range.startIndex || unreadRange.endIndex > unreadRange.startIndex) {
    const message = 'Write the date as 2025-12-24, 2025-12-24T18:00 or, for every year, 12-24';
    throw new ExpressionError(message, { startIndex: range.startIndex, endIndex: unreadRange.endIndex });
  }

  const node = createConstantNode(source.slice(range.startIndex, endIndex), range.startIndex, endIndex);
  const text = readRange(source, node);
  if (parseDateTarget(text) === null) {
    throw new ExpressionError(`${text} does not exist. The month comes before the day`, node);
  }
  return { node, tail };
}

function parseTarget(compilation: Compilation, keyword: string, range: SourceRange): ParsedTarget {
  const { source } = compilation;
  if (range.startIndex === range.endIndex || source[range.startIndex] === ':') {
    const keywordRange = { startIndex: source.lastIndexOf('{', range.startIndex), endIndex: compilation.index };
    throw new ExpressionError(`Add a date, like {${keyword}:2025-12-24}`, keywordRange);
  }
  if (isDigit(source.charCodeAt(range.startIndex))) {
    return parseLiteralTarget(compilation, range);
  }

  const { head, tail } = splitAtColon(source, range);
  // `{until:{var.date}}` is a natural way to write `{until:var.date}`.
  const isBraced = /^\{\s*[^{}\s][^{}]*\}$/.test(readRange(source, head));
  const pathRange = isBraced ? trimRange(source, head.startIndex + 1, head.endIndex - 1) : head;
  return { node: compilePath(compilation, pathRange), tail };
}

function isConstantDate(node: Node): boolean {
  return node.kind === 'constant' && (parseDateTarget(String(node.value))?.timeOfDayMs ?? null) === null;
}

/** Compiles `TARGET`, `TARGET:unit`, and either followed by a number format. */
export function compileCountdown(compilation: Compilation, keyword: 'until' | 'since', range: SourceRange): Node {
  const { node: targetNode, tail } = parseTarget(compilation, keyword, range);
  const suffixes = tail && splitAtColon(compilation.source, tail);
  const unitMeasure = suffixes && MEASURES.get(readRange(compilation.source, suffixes.head).toLowerCase());
  const measure = unitMeasure ?? measureByTarget;
  const formatRange = suffixes && unitMeasure ? suffixes.tail : tail;

  const isDayLevel = measure === countDates || (measure === measureByTarget && isConstantDate(targetNode));
  addDependencies(compilation, isDayLevel ? DAY_DEPENDENCIES : MINUTE_DEPENDENCIES);
  if (isDayLevel) {
    ignoreTimeOfDay(compilation, targetNode);
  }

  const evaluateTarget = toValueEvaluator(targetNode);
  const isUntil = keyword === 'until';
  const node = createValueNode(
    context => {
      const target = toDateTimeOrNull(evaluateTarget(context), context.snapshot, isUntil ? 'next' : 'latest');
      return target && measure(target, context.snapshot, isUntil ? 1 : -1);
    },
    range.startIndex,
    range.endIndex,
  );
  return formatRange === null ? node : compileFormat(compilation, node, formatRange);
}
