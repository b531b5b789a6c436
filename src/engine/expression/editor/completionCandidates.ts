import type { Location } from '../../../types/location';
import type { TemplateVariableType } from '../../../types/templateVariable';
import { TIME_UNITS } from '../../time/timeUnits';
import { listTimeZones } from '../../time/zones';
import { VARIABLES } from '../../variables/catalog';
import { CURRENT_LOCATION_REFERENCE } from '../../variables/locationReferences';
import type { VariableDefinition, VariableType } from '../../variables/variableDefinition';
import { formatLabel, formatPath, readIndices } from '../../variables/variablePaths';
import { DATE_PATTERN, NUMBER_PATTERN, TIME_UNIT, TIME_ZONE, type ParameterType } from '../functions/parameters';
import { parseNumberPattern } from '../numberFormats';
import { listDeclarations, type Scope } from '../scope';
import {
  DATE_PATTERN_EXAMPLES,
  DURATION_FORMAT_EXAMPLES,
  NUMBER_FORMAT_EXAMPLES,
  type FormatExample,
} from './formatExamples';

export interface Candidate {
  readonly text: string;
  readonly description: string;
}

export interface PathCandidate extends Candidate {
  /** Null if it is known only when evaluated. */
  readonly type: VariableType | null;
}

const TEMPLATE_VARIABLE_TYPES: Readonly<Record<TemplateVariableType, VariableType | null>> = {
  color: 'color',
  number: 'number',
  text: 'text',
  font: 'text',
  boolean: 'boolean',
  date: 'date',
  location: 'text',
  formula: null,
};

function createCatalogCandidate(definition: VariableDefinition, typedPath: string, location?: Location): PathCandidate {
  const indices = readIndices(typedPath.replace(/\.loc\d+/i, ''));
  const locationReference = location?.isCurrent ? CURRENT_LOCATION_REFERENCE : location?.id;
  const label = formatLabel(definition, indices);
  return {
    text: formatPath(definition, { locationReference, indices }),
    description: location === undefined ? label : `${label} in ${location.name}`,
    type: definition.type,
  };
}

/** An indexed variable takes its index from `typedPath`. */
export function listPathCandidates(typedPath: string, scope: Scope, locations: readonly Location[]): PathCandidate[] {
  const declaredCandidates = listDeclarations(scope).map((declaration): PathCandidate => {
    const text = declaration.path;
    return declaration.kind === 'index'
      ? { text, description: 'Position in the series', type: 'number' }
      : { text, description: declaration.variable.label, type: TEMPLATE_VARIABLE_TYPES[declaration.variable.type] };
  });
  const localVariables = VARIABLES.filter(definition => definition.hasLocation);
  return [
    ...declaredCandidates,
    ...VARIABLES.map(definition => createCatalogCandidate(definition, typedPath)),
    ...locations.flatMap(location =>
      localVariables.map(definition => createCatalogCandidate(definition, typedPath, location)),
    ),
  ];
}

export function toFormatCandidates(examples: readonly FormatExample[]): Candidate[] {
  return examples.map(({ format, label }) => ({ text: format, description: label }));
}

export function listFormatCandidates(type: VariableType | null): Candidate[] {
  switch (type) {
    case 'date':
    case 'dateTime':
      return toFormatCandidates(DATE_PATTERN_EXAMPLES);
    case 'duration':
      return toFormatCandidates(DURATION_FORMAT_EXAMPLES);
    case null:
      return toFormatCandidates([...NUMBER_FORMAT_EXAMPLES, ...DATE_PATTERN_EXAMPLES]);
    default:
      return toFormatCandidates(NUMBER_FORMAT_EXAMPLES);
  }
}

/** Returns what a string argument of `parameterType` can hold. */
export function listArgumentCandidates(parameterType: ParameterType<unknown> | undefined): Candidate[] {
  switch (parameterType) {
    case TIME_UNIT:
      return TIME_UNITS.map(unit => ({ text: unit, description: 'Unit' }));
    case TIME_ZONE:
      return listTimeZones().map(timeZone => ({ text: timeZone, description: 'Time zone' }));
    case DATE_PATTERN:
      return toFormatCandidates(DATE_PATTERN_EXAMPLES);
    case NUMBER_PATTERN:
      return toFormatCandidates(NUMBER_FORMAT_EXAMPLES.filter(({ format }) => parseNumberPattern(format) !== null));
    default:
      return [];
  }
}

/** Keeps the candidates that start with `typedText`, then those that contain it, then those whose description does. */
export function rankCandidates<Item extends Candidate>(candidates: readonly Item[], typedText: string): Item[] {
  const query = typedText.toLowerCase();
  const matchers: ((candidate: Candidate) => boolean)[] = [
    ({ text }) => text.toLowerCase().startsWith(query),
    ({ text }) => query.length > 1 && text.toLowerCase().includes(query),
    ({ description }) => query.length > 2 && description.toLowerCase().includes(query),
  ];
  return [...new Set(matchers.flatMap(isMatch => candidates.filter(isMatch)))];
}
