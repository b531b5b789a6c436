import { compileField } from '../../src/engine/expression/compileField';
import { declareVariable } from '../../src/engine/expression/declareVariable';
import { createPreviewContext } from '../../src/engine/expression/evaluationContext';
import { isExpressionError } from '../../src/engine/expression/expressionError';
import { convertToDisplayText } from '../../src/engine/expression/fieldResults';
import { createRootScope, type Scope } from '../../src/engine/expression/scope';
import type { FieldType } from '../../src/engine/expression/types';
import type { Location } from '../../src/types/location';
import type { Snapshot } from '../../src/types/snapshot';
import type { TemplateVariable, TemplateVariableType } from '../../src/types/templateVariable';
import { createSnapshot } from './templates';

export interface Environment extends Partial<Snapshot> {
  /** ISO 8601; replaces `nowMs`. */
  now?: string;
  scope?: Scope;
  fieldType?: FieldType;
}

/** Defaults to Wednesday 17 March 2027, 14:05 in London, in British English. */
export function createExpressionSnapshot({ now = '2027-03-17T14:05:00Z', ...changes }: Environment = {}): Snapshot {
  return createSnapshot({
    nowMs: Date.parse(now),
    timeZone: 'Europe/London',
    locale: 'en-GB',
    is24Hour: true,
    ...changes,
  });
}

export function createScope(variables: Record<string, [TemplateVariableType, TemplateVariable['value']]>): Scope {
  return Object.entries(variables).reduce<Scope>(
    (scope, [name, [type, value]]) => declareVariable(scope, { name, label: name, type, value }),
    createRootScope(),
  );
}

export function createLocation(id: string, lat: number, lon: number, tz: string, isCurrent = false): Location {
  return { id, name: tz.split('/')[1], lat, lon, tz, isCurrent };
}

export function evaluateSource(source: string, environment: Environment = {}) {
  const { scope = createRootScope(), fieldType = 'text' } = environment;
  const context = createPreviewContext(createExpressionSnapshot(environment), { widthDp: 360, heightDp: 180 }, scope);
  return compileField(source, fieldType, scope).evaluate(context);
}

export function displaySource(source: string, environment: Environment = {}) {
  return convertToDisplayText(evaluateSource(source, environment), createExpressionSnapshot(environment));
}

/** Returns the error with the source text that it marks, or null. */
export function describeError(source: string, environment: Environment = {}) {
  const result = evaluateSource(source, environment);
  return isExpressionError(result)
    ? {
        message: result.message,
        marked: source.slice(result.startIndex, result.endIndex),
        suggestion: result.suggestion,
      }
    : null;
}
