import { addDependencies, type Compilation } from '../compilation';
import type { SourceRange } from '../expressionError';
import { createVariableError, type Node } from '../nodes';
import { findDeclaration, type VariableScope } from '../scope';

function compileVariable(compilation: Compilation, { field, slotIndex }: VariableScope, range: SourceRange): Node {
  const { startIndex, endIndex } = range;
  if (field.error !== null) {
    throw createVariableError(range);
  }
  if (field.constantValue !== undefined) {
    return { kind: 'constant', value: field.constantValue, isVariable: true, startIndex, endIndex };
  }

  const isRunningClock = field.dateDependencies !== null;
  addDependencies(compilation, field.dateDependencies ?? field.dependencies);
  compilation.clockReadCount += isRunningClock ? 1 : 0;
  return { kind: 'slot', slotIndex, isRunningClock, startIndex, endIndex };
}

/** Compiles a lower-case path that names a template variable or a series index; null for any other path. */
export function compileDeclaredName(compilation: Compilation, path: string, range: SourceRange): Node | null {
  const declaration = findDeclaration(compilation.scope, path);
  if (declaration === null) {
    return null;
  }
  return declaration.kind === 'variable'
    ? compileVariable(compilation, declaration, range)
    : { kind: 'slot', slotIndex: declaration.slotIndex, startIndex: range.startIndex, endIndex: range.endIndex };
}
