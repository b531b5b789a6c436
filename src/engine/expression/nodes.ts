import { isTruthy, requireNumber } from './conversions';
import { ExpressionError, type SourceRange } from './expressionError';
import type { EvaluationContext, Evaluator, FieldResult } from './types';
import type { Value } from './values';

/**
 * Inside arithmetic, any non-finite number stands for null. `+`, `-` and `*` then propagate null with no check;
 * every other consumer checks its operands. The most frequent ones test `value * 0 === 0`, which holds only for a
 * finite value, because `isFinite` is a call on Hermes.
 */
export type NumberEvaluator = (context: EvaluationContext) => number;

export type ConditionEvaluator = (context: EvaluationContext) => boolean | null;

interface NodeBase extends SourceRange {
  /**
   * True for the current time, possibly shifted by whole days: its calendar date changes only at midnight, so a
   * consumer that reads only the date needs no minute trigger. See `Compilation.clockReadCount`.
   */
  readonly isRunningClock?: boolean;
}

interface ConstantNode extends NodeBase {
  readonly kind: 'constant';
  readonly value: Value;
  /** True for the value of a template variable, as opposed to a literal. */
  readonly isVariable?: boolean;
}

interface SlotNode extends NodeBase {
  readonly kind: 'slot';
  readonly slotIndex: number;
}

interface NumberNode extends NodeBase {
  readonly kind: 'number';
  readonly evaluate: NumberEvaluator;
}

interface BooleanNode extends NodeBase {
  readonly kind: 'boolean';
  readonly evaluate: ConditionEvaluator;
}

interface ValueNode extends NodeBase {
  readonly kind: 'value';
  readonly evaluate: Evaluator;
}

/** A compiled subexpression. Its kind lets the parent skip conversions; nodes are dropped after compilation. */
export type Node = ConstantNode | SlotNode | NumberNode | BooleanNode | ValueNode;

const { isFinite } = Number;

export function createConstantNode(value: Value, startIndex: number, endIndex: number): Node {
  return { kind: 'constant', value, startIndex, endIndex };
}

export function createNumberNode(evaluate: NumberEvaluator, startIndex: number, endIndex: number): Node {
  return { kind: 'number', evaluate, startIndex, endIndex };
}

export function createBooleanNode(evaluate: ConditionEvaluator, startIndex: number, endIndex: number): Node {
  return { kind: 'boolean', evaluate, startIndex, endIndex };
}

export function createValueNode(evaluate: Evaluator, startIndex: number, endIndex: number): Node {
  return { kind: 'value', evaluate, startIndex, endIndex };
}

export function createVariableError(range: SourceRange): ExpressionError {
  return new ExpressionError('This variable has an error in its own formula', range);
}

export function requireSlotValue(result: FieldResult | undefined, range: SourceRange): Value {
  if (result instanceof ExpressionError) {
    throw createVariableError(range);
  }
  return result ?? null;
}

export function toValueEvaluator(node: Node): Evaluator {
  switch (node.kind) {
    case 'constant': {
      const { value } = node;
      return () => value;
    }
    case 'slot': {
      const { slotIndex } = node;
      return context => {
        const result = context.slots[slotIndex];
        return typeof result === 'number' ? result : requireSlotValue(result, node);
      };
    }
    case 'number': {
      const { evaluate } = node;
      return context => {
        const value = evaluate(context);
        return isFinite(value) ? value : null;
      };
    }
    default:
      return node.evaluate;
  }
}

export function toNumberEvaluator(node: Node): NumberEvaluator {
  switch (node.kind) {
    case 'number':
      return node.evaluate;
    case 'constant': {
      const value = requireNumber(node.value, node);
      return () => value;
    }
    case 'slot': {
      const { slotIndex } = node;
      return context => {
        const result = context.slots[slotIndex];
        return typeof result === 'number' ? result : requireNumber(requireSlotValue(result, node), node);
      };
    }
    default: {
      const { evaluate } = node;
      return context => {
        const value = evaluate(context);
        return typeof value === 'number' ? value : requireNumber(value, node);
      };
    }
  }
}

export function toConditionEvaluator(node: Node): ConditionEvaluator {
  if (node.kind === 'boolean') {
    return node.evaluate;
  }
  const evaluate = toValueEvaluator(node);
  return context => isTruthy(evaluate(context));
}

export function isNumberConstant(node: Node): node is ConstantNode & { readonly value: number } {
  return node.kind === 'constant' && typeof node.value === 'number';
}
