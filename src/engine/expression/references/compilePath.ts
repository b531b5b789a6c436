import { createMemo } from '../../../utils/createMemo';
import { getVariableDependencies } from '../../variables/catalog';
import { formatPath, isInRange, matchPath, splitLocation, type PathMatch } from '../../variables/variablePaths';
import { addDependencies, type Compilation, type PathCompiler } from '../compilation';
import { ExpressionError, type SourceRange } from '../expressionError';
import { createNumberNode, type Node, type NumberEvaluator } from '../nodes';
import type { Scope } from '../scope';
import { compileComputedPath, substituteLocationVariable } from './compileComputedPath';
import { findDeclaredNameCompiler } from './findDeclaredNameCompiler';
import { readRange } from './sourceRanges';
import { createUnknownPathError } from './suggestPath';

function createIndexError({ definition, locationReference }: PathMatch, range: SourceRange): ExpressionError {
  const ranges = definition.indexRanges ?? [];
  const firstPath = formatPath(definition, { locationReference });
  const lastPath = formatPath(definition, { locationReference, indices: ranges.map(({ max }) => max) });
  return new ExpressionError(`This value goes from ${firstPath} to ${lastPath}`, range);
}

function createCatalogCompiler(path: string): PathCompiler | null {
  const match = matchPath(splitLocation(path));
  if (match === null) {
    return null;
  }
  if (!isInRange(match)) {
    return (_compilation, startIndex, endIndex) => {
      throw createIndexError(match, { startIndex, endIndex });
    };
  }

  const { definition, locationReference } = match;
  const dependencies = getVariableDependencies(definition, locationReference);
  if (definition.type === 'number' || definition.type === 'bytes') {
    const evaluate = definition.createResolver(match, NaN) as NumberEvaluator;
    return (compilation, startIndex, endIndex) => {
      addDependencies(compilation, dependencies);
      return createNumberNode(evaluate, startIndex, endIndex);
    };
  }

  const { isRunningClock } = definition;
  const evaluate = definition.createResolver(match, null);
  return (compilation, startIndex, endIndex) => {
    addDependencies(compilation, dependencies);
    compilation.clockReadCount += isRunningClock ? 1 : 0;
    return { kind: 'value', evaluate, isRunningClock, startIndex, endIndex };
  };
}

// Fields that read the same path share one resolver and one set of dependencies.
const catalogCompilerMemo = createMemo<PathCompiler | null>(256);

/** For a path in any letter case, with no spaces or nested references; null if it is not one, or names nothing. */
export function findPathCompiler(scope: Scope, path: string): PathCompiler | null {
  const key = path.toLowerCase();
  return findDeclaredNameCompiler(scope, key) ?? catalogCompilerMemo(key, createCatalogCompiler);
}

export function compilePath(compilation: Compilation, range: SourceRange): Node {
  const path = substituteLocationVariable(compilation, readRange(compilation.source, range).toLowerCase());
  if (path.includes('{')) {
    return compileComputedPath(compilation, path, range);
  }
  const compile = findPathCompiler(compilation.scope, path);
  if (compile === null) {
    throw createUnknownPathError(compilation, range);
  }
  return compile(compilation, range.startIndex, range.endIndex);
}
