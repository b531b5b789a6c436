import type { Compilation } from '../compilation';
import type { SourceRange } from '../expressionError';
import { createVariableError, type Node } from '../nodes';
import { findIndex, findVariable, type VariableScope } from '../scope';

export const TEMPLATE_VARIABLE_PREFIX = 'var.';

function compileVariable(compilation: Compilation, { field, slotIndex }: VariableScope, range: SourceRange): Node {
  const { startIndex, endIndex } = range;
  if (field.error !== null) {
    throw createVariableError(range);
  }
  if (field.constantValue !== undefined) {
    return { kind: 'constant', value: field.constantValue, isLiteral: false, startIndex, endIndex };
  }

  const isRunningClock = field.dateDependencies !== null;
  compilation.dependenciesList.push(field.dateDependencies ?? field.dependencies);
  compilation.clockReadCount += isRunningClock ? 1 : 0;
  return { kind: 'slot', slotIndex, isRunningClock, startIndex, endIndex };
}

/** Returns the declaration that a lower-case `var.NAME` path names. */
export function findVariableByPath({ scope }: Compilation, path: string): VariableScope | null {
  return path.startsWith(TEMPLATE_VARIABLE_PREFIX)
    ? findVariable(scope, path.slice(TEMPLATE_VARIABLE_PREFIX.length))
    : null;
}

/** Compiles a lower-case path that names a template variable or a series index; null for any other path. */
export function compileDeclaredName(compilation: Compilation, path: string, range: SourceRange): Node | null {
  const variable = findVariableByPath(compilation, path);
  if (variable !== null) {
    return compileVariable(compilation, variable, range);
  }
  const index = findIndex(compilation.scope, path);
  return index && { kind: 'slot', slotIndex: index.slotIndex, startIndex: range.startIndex, endIndex: range.endIndex };
}
