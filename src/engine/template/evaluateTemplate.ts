import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { assignIndex, assignVariable, createEvaluationContext } from '../expression/evaluationContext';
import { isExpressionError } from '../expression/expressionError';
import { ERROR_TEXT } from '../expression/fieldResults';
import type { VariableScope } from '../expression/scope';
import type { EvaluationContext, FieldResult } from '../expression/types';
import type { Diagnostic } from '../layout/scene';
import { isWeatherStale } from '../variables/weatherAge';
import {
  type CompiledBody,
  type CompiledLayer,
  type CompiledTemplate,
  compileTemplate,
  type DynamicProperty,
} from './compileTemplate';
import { getDesignSize } from './fieldEnvironment';
import { convertToPropertyValue } from './propertyValues';
import type { CommonValues, ContainerValues, ResolvedLayer } from './resolvedLayer';
import { type ChangeDetector, createChangeDetector } from './snapshotChanges';

export interface ResolvedTemplate {
  readonly compiled: CompiledTemplate;
  readonly snapshot: Snapshot;
  readonly designSize: WidgetSize;
  /** For the next evaluation: the template's own variables, by slot index. What no layer reads of them may be stale. */
  readonly variableValues: readonly FieldResult[];
  /** The previous evaluation's array if no layer has changed. */
  readonly layers: readonly ResolvedLayer[];
}

interface Evaluation {
  readonly context: EvaluationContext;
  readonly mayHaveChanged: ChangeDetector;
  readonly previousVariableValues: readonly FieldResult[];
}

type EvaluatedFields = Pick<ResolvedLayer, 'values' | 'diagnostics' | 'hasFailed'>;
type ValueRecord = Record<string, unknown>;

const EMPTY_LIST: readonly never[] = [];

/**
 * Takes the value from `previous` if that holds the result of the same field, whose inputs have not changed since. A
 * layer that is invisible or has an error holds defaults instead of results.
 */
function evaluateProperty(
  dynamicProperty: DynamicProperty,
  previous: ResolvedLayer | undefined,
  { context, mayHaveChanged }: Evaluation,
): unknown {
  const { property, valueKey, field } = dynamicProperty;
  const isCurrent =
    previous?.diagnostics.length === 0 &&
    previous.values.visibleExpr &&
    !mayHaveChanged(field.dependencies) &&
    previous.compiled.dynamicProperties.includes(dynamicProperty);
  return isCurrent
    ? (previous.values as unknown as ValueRecord)[valueKey]
    : convertToPropertyValue(field.evaluate(context), property, context.snapshot);
}

/** `values` is that of `previous` if no value differs. */
function evaluateFields(
  compiled: CompiledLayer,
  previous: ResolvedLayer | undefined,
  evaluation: Evaluation,
): EvaluatedFields {
  const { constantValues, dynamicProperties, layer } = compiled;
  const sharedValues = previous?.compiled === compiled ? (previous.values as unknown as ValueRecord) : constantValues;
  let values: ValueRecord = sharedValues;
  let diagnostics: readonly Diagnostic[] = EMPTY_LIST;
  let hasFailed = false;
  for (const dynamicProperty of dynamicProperties) {
    const { property, valueKey, field } = dynamicProperty;
    // The fields of an invisible layer are not evaluated, but their compile errors are reported.
    let value =
      values.visibleExpr === false && property.type !== 'condition'
        ? (field.error ?? constantValues[valueKey])
        : evaluateProperty(dynamicProperty, previous, evaluation);
    if (isExpressionError(value)) {
      diagnostics = [...diagnostics, { layerId: layer.id, property: property.path, error: value }];
      hasFailed ||= valueKey !== 'text';
      value = valueKey === 'text' ? ERROR_TEXT : constantValues[valueKey];
    }
    if (value !== values[valueKey]) {
      values = values === sharedValues ? { ...sharedValues } : values;
      values[valueKey] = value;
    }
  }
  return { values: values as unknown as CommonValues, diagnostics, hasFailed };
}

function evaluateLayer(
  compiled: CompiledLayer,
  previous: ResolvedLayer | undefined,
  evaluation: Evaluation,
): ResolvedLayer {
  const isSameLayer = previous?.compiled === compiled;
  if (isSameLayer && !evaluation.mayHaveChanged(compiled.dependencies)) {
    return previous;
  }

  const { body, weatherLocationReferences } = compiled;
  const { values, diagnostics, hasFailed } = evaluateFields(compiled, previous, evaluation);
  const isStale =
    weatherLocationReferences.size > 0 && isWeatherStale(evaluation.context.snapshot, weatherLocationReferences);

  let children: readonly ResolvedLayer[] = EMPTY_LIST;
  if (body && values.visibleExpr !== false && !hasFailed) {
    const repeatCount = body.indexScope ? Math.round((values as ContainerValues).count) : 1;
    // With another number of children, the same array index would belong to another repetition.
    const isComparable = previous?.compiled.body?.layers.length === body.layers.length;
    children = evaluateBody(body, repeatCount, isComparable ? previous.children : EMPTY_LIST, evaluation);
  }

  if (
    isSameLayer &&
    previous.values === values &&
    previous.children === children &&
    previous.isWeatherStale === isStale &&
    isDeepEqual(previous.diagnostics, diagnostics)
  ) {
    return previous;
  }
  return { compiled, values, diagnostics, hasFailed, isWeatherStale: isStale, children };
}

/** A container's variables have slots past those of the template, so they have no previous value. */
function updateVariable(scope: VariableScope, { context, mayHaveChanged, previousVariableValues }: Evaluation): void {
  const previousValue = previousVariableValues[scope.slotIndex];
  if (previousValue === undefined || mayHaveChanged(scope.field.dependencies)) {
    assignVariable(context, scope);
  } else {
    context.slots[scope.slotIndex] = previousValue;
  }
}

function evaluateBody(
  body: CompiledBody,
  repeatCount: number,
  previousLayers: readonly ResolvedLayer[],
  evaluation: Evaluation,
): readonly ResolvedLayer[] {
  const layers: ResolvedLayer[] = [];
  let hasChanged = previousLayers.length !== repeatCount * body.layers.length;
  for (let index = 1; index <= repeatCount; index++) {
    if (body.indexScope) {
      assignIndex(evaluation.context, body.indexScope, index);
    }
    for (const variableScope of body.variableScopes) {
      updateVariable(variableScope, evaluation);
    }
    for (const compiled of body.layers) {
      const previous = previousLayers[layers.length];
      const resolved = evaluateLayer(compiled, previous, evaluation);
      hasChanged ||= resolved !== previous;
      layers.push(resolved);
    }
  }
  return hasChanged ? layers : previousLayers;
}

/**
 * Evaluates every field and expands the series. Never throws. `previous`, an earlier result for this template or for
 * another revision of it, only saves work: whatever has unchanged inputs is taken from it.
 */
export function evaluateTemplate(
  template: Template,
  snapshot: Snapshot,
  size: WidgetSize,
  previous: ResolvedTemplate | null = null,
): ResolvedTemplate {
  const compiled = compileTemplate(template);
  const designSize = getDesignSize(template, size);
  const base = previous && isDeepEqual(previous.designSize, designSize) ? previous : null;
  const mayHaveChanged = createChangeDetector(base?.snapshot ?? snapshot, snapshot);
  const isSameTemplate = base?.compiled === compiled;
  const previousVariableValues = isSameTemplate ? base.variableValues : EMPTY_LIST;
  if (isSameTemplate && !mayHaveChanged(compiled.dependencies)) {
    return { compiled, snapshot, designSize, variableValues: previousVariableValues, layers: base.layers };
  }
  const context = createEvaluationContext(snapshot, designSize);
  const evaluation = { context, mayHaveChanged, previousVariableValues };
  const layers = evaluateBody(compiled, 1, base?.layers ?? EMPTY_LIST, evaluation);
  const variableValues = context.slots.slice(0, compiled.variableScopes.length);
  return { compiled, snapshot, designSize, variableValues, layers };
}
