import { clamp } from '../../../utils/clamp';
import { VARIABLES } from '../../variables/catalog';
import { formatPath, readIndices, splitLocation } from '../../variables/variablePaths';
import type { Compilation } from '../compilation';
import { ExpressionError, type SourceRange } from '../expressionError';
import { findNearestName } from '../findNearestName';
import { DEFAULT_INDEX_NAME, listDeclarations, TEMPLATE_VARIABLE_PREFIX, type Scope } from '../scope';
import { readRange } from './sourceRanges';

/** Returns the valid path that is nearest to `path`, keeping its location and indices; null if none is near. */
export function suggestPath(path: string, scope: Scope): string | null {
  const { path: key, locationReference } = splitLocation(path.toLowerCase());
  const declaredPaths = listDeclarations(scope).map(declaration => declaration.path);
  const unprefixedMatch = declaredPaths.find(declared => declared.toLowerCase() === TEMPLATE_VARIABLE_PREFIX + key);
  if (unprefixedMatch !== undefined || key.startsWith(TEMPLATE_VARIABLE_PREFIX)) {
    return unprefixedMatch ?? findNearestName(path, declaredPaths);
  }

  const typedIndices = readIndices(key);
  const catalogPaths = VARIABLES.map(definition => {
    const indices = definition.indexRanges?.map(({ min, max }, position) =>
      clamp(typedIndices[position] ?? min, min, max),
    );
    return formatPath(definition, { locationReference, indices });
  });
  return findNearestName(path, [...declaredPaths, ...catalogPaths]);
}

export function createUnknownPathError({ source, scope }: Compilation, range: SourceRange): ExpressionError {
  const path = readRange(source, range);
  if (path.toLowerCase() === DEFAULT_INDEX_NAME) {
    return new ExpressionError(`${path} only works inside a series`, range);
  }
  return new ExpressionError(`There is no value called ${path}`, range, suggestPath(path, scope));
}
