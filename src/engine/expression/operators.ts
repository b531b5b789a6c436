import type { Snapshot } from '../../types/snapshot';
import { requireNumber, toDateTimeOrNull, toNumberOrNaN } from './conversions';
import { formatValue } from './displayText';
import {
  createBooleanNode,
  createNumberNode,
  createValueNode,
  isNumberConstant,
  toConditionEvaluator,
  toNumberEvaluator,
  toValueEvaluator,
  type ConditionEvaluator,
  type Node,
  type NumberEvaluator,
} from './nodes';
import { isDateTime, type Value } from './values';

export interface BinaryOperator {
  /** Higher binds tighter. */
  readonly precedence: number;
  readonly compile: (left: Node, right: Node) => Node;
}

const { isFinite } = Number;

/** `combineConstant` serves the common case of a literal on the right, and saves a call in each evaluation. */
function defineArithmetic(
  precedence: number,
  combine: (left: NumberEvaluator, right: NumberEvaluator) => NumberEvaluator,
  combineConstant?: (left: NumberEvaluator, right: number) => NumberEvaluator,
): BinaryOperator {
  return {
    precedence,
    compile: (leftNode, rightNode) => {
      const left = toNumberEvaluator(leftNode);
      const evaluate =
        combineConstant !== undefined && isNumberConstant(rightNode)
          ? combineConstant(left, rightNode.value)
          : combine(left, toNumberEvaluator(rightNode));
      return createNumberNode(evaluate, leftNode.startIndex, rightNode.endIndex);
    },
  };
}

/** Returns the difference of two instants; NaN if either value is not a date-time or a date target. */
function subtractDateTimes(left: Value, right: Value, snapshot: Snapshot): number {
  return (toDateTimeOrNull(left, snapshot)?.epochMs ?? NaN) - (toDateTimeOrNull(right, snapshot)?.epochMs ?? NaN);
}

function isDateOperand(value: Value): boolean {
  return value === null || typeof value === 'string' || isDateTime(value);
}

/** Compiles `left - right` for operands that may also be two date-times. */
function compileDifference(leftNode: Node, rightNode: Node): NumberEvaluator {
  const evaluateLeft = toValueEvaluator(leftNode);
  const evaluateRight = toValueEvaluator(rightNode);
  return context => {
    const left = evaluateLeft(context);
    const right = evaluateRight(context);
    if (typeof left === 'number' && typeof right === 'number') {
      return left - right;
    }
    return (isDateTime(left) && isDateOperand(right)) || (isDateTime(right) && isDateOperand(left))
      ? subtractDateTimes(left, right, context.snapshot)
      : requireNumber(left, leftNode) - requireNumber(right, rightNode);
  };
}

function defineComparison(resultIfLess: boolean, resultIfEqual: boolean, resultIfGreater: boolean): BinaryOperator {
  return {
    precedence: 5,
    compile: (leftNode, rightNode) => {
      const isThresholdConstant = isNumberConstant(rightNode);
      const threshold = isThresholdConstant ? rightNode.value : 0;
      const evaluateOperand = isThresholdConstant
        ? toNumberEvaluator(leftNode)
        : compileDifference(leftNode, rightNode);
      const evaluate: ConditionEvaluator = context => {
        const operand = evaluateOperand(context);
        if (operand * 0 !== 0) {
          return null;
        }
        return operand < threshold ? resultIfLess : operand > threshold ? resultIfGreater : resultIfEqual;
      };
      return createBooleanNode(evaluate, leftNode.startIndex, rightNode.endIndex);
    },
  };
}

function areValuesEqual(left: Value, right: Value, snapshot: Snapshot): boolean {
  const difference =
    isDateTime(left) || isDateTime(right)
      ? subtractDateTimes(left, right, snapshot)
      : toNumberOrNaN(left) - toNumberOrNaN(right);
  return isFinite(difference) ? difference === 0 : formatValue(left, snapshot) === formatValue(right, snapshot);
}

function defineEquality(resultIfEqual: boolean): BinaryOperator {
  return {
    precedence: 4,
    compile: (leftNode, rightNode) => {
      const evaluateLeft = toValueEvaluator(leftNode);
      const evaluateRight = toValueEvaluator(rightNode);
      const evaluate: ConditionEvaluator = context => {
        const left = evaluateLeft(context);
        const right = evaluateRight(context);
        if (typeof left === 'number' && typeof right === 'number') {
          return (left === right) === resultIfEqual;
        }
        return left === null || right === null ? null : areValuesEqual(left, right, context.snapshot) === resultIfEqual;
      };
      return createBooleanNode(evaluate, leftNode.startIndex, rightNode.endIndex);
    },
  };
}

function defineLogical(
  precedence: number,
  combine: (left: ConditionEvaluator, right: ConditionEvaluator) => ConditionEvaluator,
): BinaryOperator {
  return {
    precedence,
    compile: (left, right) =>
      createBooleanNode(
        combine(toConditionEvaluator(left), toConditionEvaluator(right)),
        left.startIndex,
        right.endIndex,
      ),
  };
}

const COALESCE: BinaryOperator = {
  precedence: 1,
  compile: (leftNode, rightNode) => {
    const left = toValueEvaluator(leftNode);
    const right = toValueEvaluator(rightNode);
    return createValueNode(context => left(context) ?? right(context), leftNode.startIndex, rightNode.endIndex);
  },
};
const OR = defineLogical(2, (left, right) => context => left(context) === true || right(context) === true);
const AND = defineLogical(3, (left, right) => context => left(context) === true && right(context) === true);
const EQUAL = defineEquality(true);
const NOT_EQUAL = defineEquality(false);

const LESS = defineComparison(true, false, false);
const LESS_OR_EQUAL = defineComparison(true, true, false);
const GREATER = defineComparison(false, false, true);
const GREATER_OR_EQUAL = defineComparison(false, true, true);

const ADD = defineArithmetic(
  6,
  (left, right) => context => left(context) + right(context),
  (left, right) => context => left(context) + right,
);
const SUBTRACT = defineArithmetic(
  6,
  (left, right) => context => left(context) - right(context),
  (left, right) => context => left(context) - right,
);
const MULTIPLY = defineArithmetic(
  7,
  (left, right) => context => left(context) * right(context),
  (left, right) => context => left(context) * right,
);
const DIVIDE = defineArithmetic(
  7,
  (left, right) => context => {
    const dividend = left(context);
    const divisor = right(context);
    return divisor * 0 === 0 ? dividend / divisor : NaN;
  },
  (left, right) => context => left(context) / right,
);

/** The result takes the divisor's sign. */
function computeModulo(dividend: number, divisor: number): number {
  const remainder = isFinite(divisor) ? dividend % divisor : NaN;
  return remainder * divisor < 0 ? remainder + divisor : remainder;
}

const MODULO = defineArithmetic(
  7,
  (left, right) => context => computeModulo(left(context), right(context)),
  (left, right) => context => computeModulo(left(context), right),
);

/** Right-associative and tighter than the unary operators, so the parser applies it apart from the others. */
export const POWER = defineArithmetic(8, (left, right) => context => {
  const base = left(context);
  const exponent = right(context);
  return isFinite(base) && isFinite(exponent) ? base ** exponent : NaN;
});

/** The left-associative operators by symbol. */
export const BINARY_OPERATORS: Readonly<Record<string, BinaryOperator>> = {
  '??': COALESCE,
  '||': OR,
  '&&': AND,
  '==': EQUAL,
  '=': EQUAL,
  '!=': NOT_EQUAL,
  '≠': NOT_EQUAL,
  '<': LESS,
  '<=': LESS_OR_EQUAL,
  '≤': LESS_OR_EQUAL,
  '>': GREATER,
  '>=': GREATER_OR_EQUAL,
  '≥': GREATER_OR_EQUAL,
  '+': ADD,
  '-': SUBTRACT,
  '−': SUBTRACT,
  '*': MULTIPLY,
  '×': MULTIPLY,
  '/': DIVIDE,
  '÷': DIVIDE,
  '%': MODULO,
};

export function compileNegation(operand: Node, startIndex: number): Node {
  const evaluate = toNumberEvaluator(operand);
  return createNumberNode(context => 0 - evaluate(context), startIndex, operand.endIndex);
}

export function compileNot(operand: Node, startIndex: number): Node {
  const evaluate = toConditionEvaluator(operand);
  return createBooleanNode(context => !evaluate(context), startIndex, operand.endIndex);
}
