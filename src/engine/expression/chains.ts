import { createValueNode, toConditionEvaluator, toValueEvaluator, type Node } from './nodes';
import type { BinaryOperator } from './operators';
import type { Value } from './values';

/**
 * A flat chain can have thousands of links, so it is evaluated in a loop, which keeps the call stack shallow. Up to
 * this many links become nested closures instead, which are faster.
 */
export const MAX_NESTED_LINK_COUNT = 4;

export interface ChainLink {
  readonly operator: BinaryOperator;
  readonly operand: Node;
}

export interface ConditionalBranch {
  readonly condition: Node;
  readonly result: Node;
}

/** Compiles `first op operand op operand ...`, from left to right. */
export function compileOperatorChain(first: Node, links: readonly ChainLink[], endIndex: number): Node {
  let accumulator: Value = null;
  const accumulatorNode = createValueNode(() => accumulator, first.startIndex, first.endIndex);
  const steps = [first, ...links.map(link => link.operator.compile(accumulatorNode, link.operand))].map(
    toValueEvaluator,
  );
  return createValueNode(
    context => {
      for (const evaluateStep of steps) {
        accumulator = evaluateStep(context);
      }
      return accumulator;
    },
    first.startIndex,
    endIndex,
  );
}

function nestBranch(otherwise: Node, { condition, result }: ConditionalBranch): Node {
  const isMet = toConditionEvaluator(condition);
  const evaluateResult = toValueEvaluator(result);
  const evaluateOtherwise = toValueEvaluator(otherwise);
  return createValueNode(
    context => (isMet(context) ? evaluateResult(context) : evaluateOtherwise(context)),
    condition.startIndex,
    otherwise.endIndex,
  );
}

/** Compiles `condition ? result : condition ? result : ... otherwise`. */
export function compileConditional(branches: readonly ConditionalBranch[], otherwise: Node, startIndex: number): Node {
  if (branches.length <= MAX_NESTED_LINK_COUNT) {
    return branches.reduceRight(nestBranch, otherwise);
  }

  const compiledBranches = branches.map(({ condition, result }) => ({
    isMet: toConditionEvaluator(condition),
    evaluate: toValueEvaluator(result),
  }));
  const evaluateOtherwise = toValueEvaluator(otherwise);
  return createValueNode(
    context => {
      for (const branch of compiledBranches) {
        if (branch.isMet(context)) {
          return branch.evaluate(context);
        }
      }
      return evaluateOtherwise(context);
    },
    startIndex,
    otherwise.endIndex,
  );
}
