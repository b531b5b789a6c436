import type { Dependencies } from '../../../types/dependencies';
import { NO_DEPENDENCIES } from '../../variables/dependencies';
import { addDependencies, type PathCompiler } from '../compilation';
import { createVariableError } from '../nodes';
import { findDeclaration, type Scope, type VariableScope } from '../scope';

function createSlotCompiler(slotIndex: number, dependencies: Dependencies, isRunningClock: boolean): PathCompiler {
  return (compilation, startIndex, endIndex) => {
    addDependencies(compilation, dependencies);
    if (isRunningClock) {
      compilation.clockReadCount += 1;
    }
    return { kind: 'slot', slotIndex, isRunningClock, startIndex, endIndex };
  };
}

function createVariableCompiler({ field, slotIndex }: VariableScope): PathCompiler {
  const { error, constantValue: value, dependencies, dateDependencies } = field;
  if (error !== null) {
    return (_compilation, startIndex, endIndex) => {
      throw createVariableError({ startIndex, endIndex });
    };
  }
  if (value !== undefined) {
    return (_compilation, startIndex, endIndex) => ({
      kind: 'constant',
      value,
      isVariable: true,
      startIndex,
      endIndex,
    });
  }
  return createSlotCompiler(slotIndex, dateDependencies ?? dependencies, dateDependencies !== null);
}

/** For a lower-case path that names a template variable or a series index; null for any other path. */
export function findDeclaredNameCompiler(scope: Scope, path: string): PathCompiler | null {
  const declaration = findDeclaration(scope, path);
  if (declaration === null) {
    return null;
  }
  return declaration.kind === 'variable'
    ? createVariableCompiler(declaration)
    : createSlotCompiler(declaration.slotIndex, NO_DEPENDENCIES, false);
}
