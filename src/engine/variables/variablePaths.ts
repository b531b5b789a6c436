import { VARIABLES } from './catalog';
import { FIRST_LOCATION_REFERENCE } from './locationReferences';
import type { PathArguments, VariableDefinition } from './variableDefinition';

export interface PathMatch extends PathArguments {
  readonly definition: VariableDefinition;
}

export interface LocatedPath {
  /** Without its location segment. */
  readonly path: string;
  readonly locationReference: string;
}

const DEFINITIONS_BY_KEY = new Map(VARIABLES.map(definition => [definition.path.toLowerCase(), definition]));
const LOCATION_PREFIXES = new Set(
  VARIABLES.filter(definition => definition.hasLocation).map(definition => getPathPrefix(definition.path)),
);

const LOCATION_SEGMENT_PATTERN = /^([a-z]+)\.(loc\d+|current)(?=\.|$)/;
const INDEX_PATTERN = /\d+(?=\.|$)/g;
const NAMED_PATH_PATTERN = /^([a-z]+)\.(\w+)$/;
const PATH_CHARACTERS_PATTERN = /^[\w.]+$/;

export function getPathPrefix(path: string): string {
  return path.split('.', 1)[0] ?? '';
}

export function isLocationPrefix(prefix: string): boolean {
  return LOCATION_PREFIXES.has(prefix);
}

/** `path` is in lower case. */
export function splitLocation(path: string): LocatedPath {
  const [segments, prefix = '', locationReference = ''] = LOCATION_SEGMENT_PATTERN.exec(path) ?? [];
  return segments !== undefined && isLocationPrefix(prefix)
    ? { path: prefix + path.slice(segments.length), locationReference }
    : { path, locationReference: FIRST_LOCATION_REFERENCE };
}

/** Replaces the number at the end of each segment with `#`. */
export function maskIndices(path: string): string {
  return path.replace(INDEX_PATTERN, '#');
}

export function readIndices(path: string): number[] {
  return (path.match(INDEX_PATTERN) ?? []).map(Number);
}

/** Finds the definition of a lower-case path. The indices may be out of range; see `isInRange`. */
export function matchPath({ path, locationReference }: LocatedPath): PathMatch | null {
  const [, prefix, name = ''] = NAMED_PATH_PATTERN.exec(path) ?? [];
  const namedDefinition = DEFINITIONS_BY_KEY.get(`${prefix}.*`);
  if (namedDefinition !== undefined) {
    return { definition: namedDefinition, locationReference, indices: [], name };
  }

  const definition = PATH_CHARACTERS_PATTERN.test(path) ? DEFINITIONS_BY_KEY.get(maskIndices(path)) : undefined;
  if (definition === undefined || (locationReference !== FIRST_LOCATION_REFERENCE && !definition.hasLocation)) {
    return null;
  }
  return { definition, locationReference, indices: readIndices(path), name: '' };
}

export function isInRange({ definition, indices }: PathMatch): boolean {
  return (definition.indexRanges ?? []).every(({ min, max }, position) => {
    const index = indices[position] ?? min;
    return index >= min && index <= max;
  });
}

function fillIndices(text: string, definition: VariableDefinition, indices: readonly number[]): string {
  let position = -1;
  return text.replace(/#/g, () => {
    position += 1;
    return String(indices[position] ?? definition.indexRanges?.[position]?.min);
  });
}

/** Returns the path as a user writes it. An index that is not given is the first of its range. */
export function formatPath(definition: VariableDefinition, pathArguments: Partial<PathArguments>): string {
  const { locationReference = FIRST_LOCATION_REFERENCE, indices = [], name = 'name' } = pathArguments;
  const path = fillIndices(definition.path, definition, indices).replace('*', name);
  return definition.hasLocation && locationReference !== FIRST_LOCATION_REFERENCE
    ? path.replace('.', `.${locationReference}.`)
    : path;
}

/** Returns the label for one index: `Event 2 title`, `High tomorrow`. */
export function formatLabel(definition: VariableDefinition, indices: readonly number[]): string {
  if (!definition.path.endsWith('.d#')) {
    return fillIndices(definition.label, definition, indices);
  }
  const [dayIndex = 0] = indices;
  return `${definition.label} ${['today', 'tomorrow'][dayIndex] ?? `in ${dayIndex} days`}`;
}
