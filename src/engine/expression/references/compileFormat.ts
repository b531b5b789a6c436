import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../time/timeUnits';
import type { Compilation } from '../compilation';
import { ExpressionError, type SourceRange } from '../expressionError';
import { findNearestName } from '../findNearestName';
import { compileCall } from '../functions/compileCall';
import { FORMAT_DATE, FORMAT_NUMBER, FORMAT_WORDS } from '../functions/formatFunctions';
import { createConstantNode, createValueNode, toValueEvaluator, type Node } from '../nodes';
import { parseNumberPattern } from '../numberFormats';
import { getDurationMs, isDateTime, isDuration } from '../values';
import { readRange } from './sourceRanges';

/** The suffixes that give a duration's truncated total. */
const TOTAL_UNIT_MS = new Map([
  ['days', MS_PER_DAY],
  ['hours', MS_PER_HOUR],
  ['minutes', MS_PER_MINUTE],
]);

const WORDS_FORMAT = 'words';

function compileTotal(node: Node, unitMs: number, formatRange: SourceRange): Node {
  const evaluate = toValueEvaluator(node);
  return createValueNode(
    context => {
      const value = evaluate(context);
      if (value !== null && !isDuration(value)) {
        throw new ExpressionError('This works only on a length of time, like {sys.uptime:hours}', formatRange);
      }
      return value && Math.trunc(getDurationMs(value) / unitMs);
    },
    node.startIndex,
    formatRange.endIndex,
  );
}

/** On a value that cannot be a date, a date pattern is most likely a mistyped format, so the error marks the format. */
function requireDateOperand(node: Node, format: string, formatRange: SourceRange): Node {
  const evaluate = toValueEvaluator(node);
  return {
    ...createValueNode(
      context => {
        const value = evaluate(context);
        if (value !== null && typeof value !== 'string' && !isDateTime(value)) {
          const message = `${format} does not suit this value. Try 0, 0.0 or ${WORDS_FORMAT}`;
          const formats = isDuration(value) ? [WORDS_FORMAT, ...TOTAL_UNIT_MS.keys()] : [WORDS_FORMAT];
          throw new ExpressionError(message, formatRange, findNearestName(format, formats));
        }
        return value;
      },
      node.startIndex,
      node.endIndex,
    ),
    isRunningClock: node.isRunningClock,
  };
}

/** Compiles the part of a reference after the colon. Each format but the totals is short for a function call. */
export function compileFormat(compilation: Compilation, node: Node, formatRange: SourceRange): Node {
  const format = readRange(compilation.source, formatRange);
  const range = { startIndex: node.startIndex, endIndex: formatRange.endIndex };
  if (format === '') {
    throw new ExpressionError('Add a format after the colon, like 0.0 or HH:mm', range);
  }
  if (format.includes('{')) {
    throw new ExpressionError('A format cannot contain another value. Use formatDate or formatNumber', formatRange);
  }

  const unitMs = TOTAL_UNIT_MS.get(format.toLowerCase());
  if (unitMs !== undefined) {
    return compileTotal(node, unitMs, formatRange);
  }
  if (format.toLowerCase() === WORDS_FORMAT) {
    return compileCall(compilation, FORMAT_WORDS, [node], range);
  }
  const patternNode = createConstantNode(format, formatRange.startIndex, formatRange.endIndex);
  return parseNumberPattern(format) === null
    ? compileCall(compilation, FORMAT_DATE, [requireDateOperand(node, format, formatRange), patternNode], range)
    : compileCall(compilation, FORMAT_NUMBER, [node, patternNode], range);
}
