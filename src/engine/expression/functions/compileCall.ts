import { addDependencies, DAY_DEPENDENCIES, ignoreTimeOfDay, type Compilation } from '../compilation';
import { checkResultLength } from '../displayText';
import { ExpressionError, type SourceRange } from '../expressionError';
import { findNearestName } from '../findNearestName';
import { createNumberNode, toNumberEvaluator, type Node, type NumberEvaluator } from '../nodes';
import type { Evaluator } from '../types';
import { findFunction, FUNCTIONS } from './functionCatalog';
import {
  formatSignature,
  type FunctionDeclaration,
  type MathFunction,
  type TypedFunction,
} from './functionDeclaration';
import { DATE_TIME } from './parameters';

const { isFinite } = Number;

export function requireFunction(name: string, startIndex: number): FunctionDeclaration {
  const declaration = findFunction(name);
  if (declaration === undefined) {
    const names = FUNCTIONS.map(candidate => candidate.name);
    const range = { startIndex, endIndex: startIndex + name.length };
    throw new ExpressionError(`There is no function called ${name}`, range, findNearestName(name, names));
  }
  return declaration;
}

function checkArgumentCount(declaration: FunctionDeclaration, argumentCount: number, range: SourceRange): void {
  const parameterCount = declaration.parameterNames.length;
  if (argumentCount === parameterCount) {
    return;
  }
  const lastName = declaration.parameterNames[parameterCount - 1] ?? '';
  const hasTooMany = argumentCount > parameterCount;
  const isAllowed = hasTooMany
    ? lastName.endsWith('...')
    : lastName.endsWith('?') && argumentCount === parameterCount - 1;
  if (!isAllowed) {
    const message = `Too ${hasTooMany ? 'many' : 'few'} values. Write it as ${formatSignature(declaration)}`;
    throw new ExpressionError(message, range);
  }
}

/** Calls with one or two arguments, which are nearly all, allocate no array. */
function compileMathCall({ compute }: MathFunction, argumentNodes: readonly Node[]): NumberEvaluator {
  const firstNode = argumentNodes[0];
  const secondNode = argumentNodes[1];
  if (firstNode === undefined || argumentNodes.length > 2) {
    const evaluators = argumentNodes.map(toNumberEvaluator);
    return context => {
      const numbers = evaluators.map(evaluate => evaluate(context));
      return numbers.every(isFinite) ? compute(...numbers) : NaN;
    };
  }
  const evaluateFirst = toNumberEvaluator(firstNode);
  if (secondNode === undefined) {
    return context => {
      const first = evaluateFirst(context);
      return first * 0 === 0 ? compute(first) : NaN;
    };
  }
  const evaluateSecond = toNumberEvaluator(secondNode);
  return context => {
    const first = evaluateFirst(context);
    const second = evaluateSecond(context);
    return first * 0 === 0 && second * 0 === 0 ? compute(first, second) : NaN;
  };
}

function compileTypedCall(declaration: TypedFunction, argumentNodes: readonly Node[], range: SourceRange): Evaluator {
  const { parameterTypes, compute } = declaration;
  const evaluators = argumentNodes.map((node, index) => (parameterTypes[index] ?? parameterTypes[0])(node));
  return context => {
    const args = [];
    for (const evaluate of evaluators) {
      args.push(evaluate(context));
    }
    return args.includes(null) ? null : checkResultLength(compute(args, context.snapshot), range);
  };
}

export function compileCall(
  compilation: Compilation,
  declaration: FunctionDeclaration,
  argumentNodes: readonly Node[],
  range: SourceRange,
): Node {
  checkArgumentCount(declaration, argumentNodes.length, range);
  if (declaration.kind === 'math') {
    return createNumberNode(compileMathCall(declaration, argumentNodes), range.startIndex, range.endIndex);
  }

  const lastNode = argumentNodes[argumentNodes.length - 1];
  const timeOfDayUse = lastNode?.kind === 'constant' ? declaration.getTimeOfDayUse?.(lastNode.value) : 'read';
  const dateNodes = argumentNodes.filter((_, index) => declaration.parameterTypes[index] === DATE_TIME);
  for (const dateNode of dateNodes) {
    // Any text may be a yearly date, whose year depends on today.
    addDependencies(compilation, DAY_DEPENDENCIES);
    if (timeOfDayUse === 'ignored') {
      ignoreTimeOfDay(compilation, dateNode);
    }
  }
  return {
    kind: 'value',
    evaluate: compileTypedCall(declaration, argumentNodes, range),
    isRunningClock: timeOfDayUse === 'passedOn' && dateNodes.some(dateNode => dateNode.isRunningClock),
    startIndex: range.startIndex,
    endIndex: range.endIndex,
  };
}
