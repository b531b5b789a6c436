import type { Dependencies } from '../../../types/dependencies';
import { createMemo } from '../../../utils/createMemo';
import { getVariableDependencies } from '../../variables/catalog';
import { formatPath, isInRange, matchPath, splitLocation, type PathMatch } from '../../variables/variablePaths';
import { addDependencies, type Compilation } from '../compilation';
import { ExpressionError, type SourceRange } from '../expressionError';
import { createNumberNode, type Node, type NumberEvaluator } from '../nodes';
import type { Evaluator } from '../types';
import { compileComputedPath, substituteLocationVariable } from './compileComputedPath';
import { compileDeclaredName } from './compileDeclaredName';
import { readRange } from './sourceRanges';
import { createUnknownPathError } from './suggestPath';

interface CatalogVariable {
  readonly match: PathMatch;
  readonly isInRange: boolean;
  /** If true, `evaluate` is a `NumberEvaluator`, which arithmetic calls with no conversion. */
  readonly isNumeric: boolean;
  readonly dependencies: Dependencies;
  readonly evaluate: Evaluator;
}

// Fields that read the same path share one resolver and one set of dependencies.
const catalogVariableMemo = createMemo<CatalogVariable | null>(256);

function findCatalogVariable(path: string): CatalogVariable | null {
  const match = matchPath(splitLocation(path));
  if (match === null) {
    return null;
  }

  const { definition, locationReference } = match;
  const isNumeric = definition.type === 'number' || definition.type === 'bytes';
  return {
    match,
    isInRange: isInRange(match),
    isNumeric,
    dependencies: getVariableDependencies(definition, locationReference),
    evaluate: definition.createResolver(match, isNumeric ? NaN : null),
  };
}

function createIndexError({ definition, locationReference }: PathMatch, range: SourceRange): ExpressionError {
  const ranges = definition.indexRanges ?? [];
  const firstPath = formatPath(definition, { locationReference });
  const lastPath = formatPath(definition, { locationReference, indices: ranges.map(({ max }) => max) });
  return new ExpressionError(`This value goes from ${firstPath} to ${lastPath}`, range);
}

function compileCatalogPath(compilation: Compilation, path: string, range: SourceRange): Node | null {
  const variable = catalogVariableMemo(path, findCatalogVariable);
  if (variable === null) {
    return null;
  }
  if (!variable.isInRange) {
    throw createIndexError(variable.match, range);
  }

  const { startIndex, endIndex } = range;
  addDependencies(compilation, variable.dependencies);
  if (variable.isNumeric) {
    return createNumberNode(variable.evaluate as NumberEvaluator, startIndex, endIndex);
  }

  const { isRunningClock } = variable.match.definition;
  compilation.clockReadCount += isRunningClock ? 1 : 0;
  return { kind: 'value', evaluate: variable.evaluate, isRunningClock, startIndex, endIndex };
}

/** Compiles a lower-case path with no spaces or nested references; null if it is not one, or names nothing. */
export function compilePlainPath(compilation: Compilation, path: string, range: SourceRange): Node | null {
  return compileDeclaredName(compilation, path, range) ?? compileCatalogPath(compilation, path, range);
}

export function compilePath(compilation: Compilation, range: SourceRange): Node {
  const path = substituteLocationVariable(compilation, readRange(compilation.source, range).toLowerCase());
  const node = path.includes('{')
    ? compileComputedPath(compilation, path, range)
    : compilePlainPath(compilation, path, range);
  if (node === null) {
    throw createUnknownPathError(compilation, range);
  }
  return node;
}
