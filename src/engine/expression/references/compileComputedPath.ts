import { getVariableDependencies, VARIABLES } from '../../variables/catalog';
import { FIRST_LOCATION_REFERENCE } from '../../variables/locationReferences';
import {
  getPathPrefix,
  isInRange,
  isLocationPrefix,
  maskIndices,
  matchPath,
  splitLocation,
  type LocatedPath,
} from '../../variables/variablePaths';
import { addDependencies, type Compilation } from '../compilation';
import { ExpressionError, type SourceRange } from '../expressionError';
import { createValueNode, requireSlotValue, toValueEvaluator, type Node } from '../nodes';
import { findDeclaration, listDeclarations, TEMPLATE_VARIABLE_PREFIX } from '../scope';
import type { EvaluationContext } from '../types';
import type { Value } from '../values';
import { findDeclaredNameCompiler } from './findDeclaredNameCompiler';
import { createUnknownPathError } from './suggestPath';

/** Resolves a path whose nested references have been replaced by their values. */
type PathLookup = (path: string, context: EvaluationContext) => Value;

const MAX_NESTED_REFERENCE_COUNT = 3;
const NESTED_REFERENCE_PATTERN = /\{([^{}]*)\}/;
const LOCATION_VARIABLE_PATTERN = /^([a-z]+)\.\{([^{}]*)\}(?=\.)/;
const COMPUTED_LOCATION_PATTERN = /^([a-z]+)\.(?:loc)?\{[^{}]*\}\./;
const FIXED_PART_PATTERN = /^[\w.]*$/;
const FIXED_PREFIX_PATTERN = /^[a-z]+\./;

/** An id that no location has, for a `location` variable whose value is not an id. */
const UNKNOWN_LOCATION_ID = 'loc0';

/** Replaces a `location` variable in the location segment of a lower-case path with the location that it holds. */
export function substituteLocationVariable(compilation: Compilation, path: string): string {
  const [segments = '', prefix = '', nestedPath = ''] = LOCATION_VARIABLE_PATTERN.exec(path) ?? [];
  const declaration = isLocationPrefix(prefix) ? findDeclaration(compilation.scope, nestedPath.trim()) : null;
  if (declaration?.kind !== 'variable' || declaration.variable.type !== 'location') {
    return path;
  }

  const reference = String(declaration.variable.value).toLowerCase();
  const rest = path.slice(segments.length);
  if (reference === FIRST_LOCATION_REFERENCE) {
    return prefix + rest;
  }
  const isReference = splitLocation(`${prefix}.${reference}`).locationReference === reference;
  return `${prefix}.${isReference ? reference : UNKNOWN_LOCATION_ID}${rest}`;
}

/** Returns a pattern for the paths that can result when any text is put between `fixedParts`. */
function createPathPattern(fixedParts: readonly string[]): RegExp {
  return new RegExp(`^${fixedParts.map(part => part.replace(/\./g, '\\.')).join('[^.]*')}$`);
}

function compileTemplateLookup(
  compilation: Compilation,
  fixedParts: readonly string[],
  range: SourceRange,
): PathLookup | null {
  const pattern = createPathPattern(fixedParts);
  const slotIndices = new Map<string, number>();
  for (const declaration of listDeclarations(compilation.scope)) {
    if (declaration.kind === 'variable' && pattern.test(declaration.key)) {
      slotIndices.set(declaration.key, declaration.slotIndex);
      addDependencies(compilation, declaration.field.dependencies);
    }
  }
  if (slotIndices.size === 0) {
    return null;
  }
  return (path, context) => {
    const slotIndex = slotIndices.get(path);
    return slotIndex === undefined ? null : requireSlotValue(context.slots[slotIndex], range);
  };
}

function compileCatalogLookup(
  compilation: Compilation,
  fixedParts: readonly string[],
  { path: computedPath, locationReference }: LocatedPath,
): PathLookup | null {
  const pattern = createPathPattern(fixedParts.map(maskIndices));
  const namedPath = fixedParts.join('').split('.').length === 2 ? `${getPathPrefix(computedPath)}.*` : null;
  const candidates = VARIABLES.filter(({ path }) => path === namedPath || pattern.test(path.toLowerCase()));
  if (candidates.length === 0) {
    return null;
  }

  for (const definition of candidates) {
    addDependencies(compilation, getVariableDependencies(definition, locationReference));
    compilation.clockReadCount += definition.isRunningClock ? 1 : 0;
  }
  return (path, context) => {
    const match = matchPath({ path, locationReference });
    const isValid = match !== null && candidates.includes(match.definition) && isInRange(match);
    return isValid ? match.definition.createResolver(match, null)(context) : null;
  };
}

function compileNestedReference(compilation: Compilation, path: string, range: SourceRange): Node {
  const compile = findDeclaredNameCompiler(compilation.scope, path);
  if (compile === null) {
    throw new ExpressionError(`${path} is not a series number or a variable of this design`, range);
  }
  return compile(compilation, range.startIndex, range.endIndex);
}

function createUnmatchedPathError(compilation: Compilation, path: string, range: SourceRange): ExpressionError {
  return isLocationPrefix(COMPUTED_LOCATION_PATTERN.exec(path)?.[1] ?? '')
    ? new ExpressionError('Choose the place with a variable of the Place kind, like {wx.{var.place}.temp}', range)
    : createUnknownPathError(compilation, range);
}

/** Compiles a lower-case path with nested references. Its dependencies are those of every variable that it can name. */
export function compileComputedPath(compilation: Compilation, path: string, range: SourceRange): Node {
  const locatedPath = splitLocation(path);
  // Splitting by a pattern with one group alternates fixed parts and nested paths.
  const parts = locatedPath.path.split(NESTED_REFERENCE_PATTERN);
  const fixedParts = parts.filter((_, index) => index % 2 === 0);
  const nestedPaths = parts.filter((_, index) => index % 2 === 1);
  if (!FIXED_PREFIX_PATTERN.test(path) || !fixedParts.every(part => FIXED_PART_PATTERN.test(part))) {
    throw createUnknownPathError(compilation, range);
  }
  if (nestedPaths.length > MAX_NESTED_REFERENCE_COUNT) {
    throw new ExpressionError(`A name can contain at most ${MAX_NESTED_REFERENCE_COUNT} other values`, range);
  }

  const evaluators = nestedPaths.map(nestedPath =>
    toValueEvaluator(compileNestedReference(compilation, nestedPath.trim(), range)),
  );
  const lookUpPath = path.startsWith(TEMPLATE_VARIABLE_PREFIX)
    ? compileTemplateLookup(compilation, fixedParts, range)
    : compileCatalogLookup(compilation, fixedParts, locatedPath);
  if (lookUpPath === null) {
    throw createUnmatchedPathError(compilation, path, range);
  }

  const evaluate = (context: EvaluationContext): Value => {
    const values = evaluators.map(evaluateNested => evaluateNested(context));
    if (values.some(value => typeof value === 'object')) {
      return null;
    }
    const filledParts = fixedParts.map((part, index) => part + String(values[index] ?? '').trim());
    return lookUpPath(filledParts.join('').toLowerCase(), context);
  };
  return createValueNode(evaluate, range.startIndex, range.endIndex);
}
