import { MAX_FIELD_LENGTH } from '../../constants/limits';
import { NO_DEPENDENCIES } from '../variables/dependencies';
import { collectDependencies, createCompilation, ignoreTimeOfDay, type Compilation } from './compilation';
import { parseDecimal, requireColor, requireNumber, toFiniteOrNull } from './conversions';
import { ExpressionError, requireExpressionError, type SourceRange } from './expressionError';
import {
  createConstantNode,
  createNumberNode,
  createValueNode,
  toNumberEvaluator,
  toValueEvaluator,
  type Node,
} from './nodes';
import { parseBareFormula } from './parseFormula';
import { parseText } from './parseText';
import { isFormulaField } from './scanning';
import type { Scope } from './scope';
import type { CompiledField, FieldResult, FieldType } from './types';
import type { Value } from './values';

const { isFinite } = Number;

const BLANK_VALUES: Readonly<Record<Exclude<FieldType, 'text'>, Value>> = {
  number: null,
  color: null,
  condition: true,
};

export function createConstantField(result: FieldResult): CompiledField {
  return {
    error: result instanceof ExpressionError ? result : null,
    dependencies: NO_DEPENDENCIES,
    dateDependencies: null,
    isConstant: true,
    constantValue: result instanceof ExpressionError ? undefined : result,
    evaluate: () => result,
  };
}

function parseSource(compilation: Compilation, fieldType: FieldType): Node {
  const { source } = compilation;
  if (source.length > MAX_FIELD_LENGTH) {
    const range = { startIndex: MAX_FIELD_LENGTH, endIndex: source.length };
    throw new ExpressionError(`This is longer than the limit of ${MAX_FIELD_LENGTH} characters`, range);
  }
  if (fieldType !== 'text' && source.trim() === '') {
    return createConstantNode(BLANK_VALUES[fieldType], 0, source.length);
  }
  if (!isFormulaField(fieldType)) {
    return parseText(compilation);
  }
  const plainNumber = parseDecimal(source);
  return isFinite(plainNumber) ? createConstantNode(plainNumber, 0, source.length) : parseBareFormula(compilation);
}

function toOptionalColor(value: Value, range: SourceRange): string | null {
  return value === null || value === '' ? null : requireColor(value, range);
}

/** A result that does not suit a number or colour field is an error of that field. */
function convertToFieldType(node: Node, fieldType: FieldType): Node {
  const { startIndex, endIndex } = node;
  if (fieldType === 'number') {
    return node.kind === 'constant'
      ? createConstantNode(toFiniteOrNull(requireNumber(node.value, node)), startIndex, endIndex)
      : createNumberNode(toNumberEvaluator(node), startIndex, endIndex);
  }
  if (fieldType !== 'color') {
    return node;
  }
  if (node.kind === 'constant') {
    return createConstantNode(toOptionalColor(node.value, node), startIndex, endIndex);
  }
  const evaluate = toValueEvaluator(node);
  return createValueNode(context => toOptionalColor(evaluate(context), node), startIndex, endIndex);
}

/** The evaluator returns a thrown `ExpressionError` as its result. */
function toFieldEvaluator(node: Node): CompiledField['evaluate'] {
  if (node.kind === 'number') {
    const { evaluate } = node;
    // Mapping a non-finite number to null here saves the call that `toValueEvaluator` would add.
    return context => {
      try {
        const value = evaluate(context);
        return value * 0 === 0 ? value : null;
      } catch (thrown) {
        return requireExpressionError(thrown);
      }
    };
  }
  const evaluate = toValueEvaluator(node);
  return context => {
    try {
      return evaluate(context);
    } catch (thrown) {
      return requireExpressionError(thrown);
    }
  };
}

function createField(compilation: Compilation, node: Node): CompiledField {
  const dependencies = collectDependencies(compilation);
  ignoreTimeOfDay(compilation, node);
  const dateDependencies = node.isRunningClock ? collectDependencies(compilation) : null;
  return { dependencies, dateDependencies, evaluate: toFieldEvaluator(node), error: null, isConstant: false };
}

/** Compiles a field. Never throws: bad input gives a field with `error`. A number or boolean source is a constant. */
export function compileField(source: string | number | boolean, fieldType: FieldType, scope: Scope): CompiledField {
  if (typeof source !== 'string') {
    return createConstantField(typeof source === 'number' ? toFiniteOrNull(source) : source);
  }

  try {
    const compilation = createCompilation(source, scope);
    const node = convertToFieldType(parseSource(compilation, fieldType), fieldType);
    return node.kind === 'constant' ? createConstantField(node.value) : createField(compilation, node);
  } catch (thrown) {
    return createConstantField(requireExpressionError(thrown));
  }
}
