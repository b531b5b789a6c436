import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { assignIndex, assignVariable, createEvaluationContext } from '../expression/evaluationContext';
import { isExpressionError } from '../expression/expressionError';
import { ERROR_TEXT } from '../expression/fieldResults';
import type { EvaluationContext } from '../expression/types';
import type { Diagnostic } from '../layout/scene';
import { isWeatherStale } from '../variables/weatherAge';
import { type CompiledBody, type CompiledLayer, type CompiledTemplate, compileTemplate } from './compileTemplate';
import { getDesignSize } from './fieldEnvironment';
import { convertToPropertyValue } from './propertyValues';
import type { CommonValues, ContainerValues, ResolvedLayer } from './resolvedLayer';
import { type ChangeDetector, createChangeDetector } from './snapshotChanges';

export interface ResolvedTemplate {
  readonly compiled: CompiledTemplate;
  readonly snapshot: Snapshot;
  readonly designSize: WidgetSize;
  /** The previous evaluation's array if no layer has changed. */
  readonly layers: readonly ResolvedLayer[];
}

interface Evaluation {
  readonly context: EvaluationContext;
  readonly mayHaveChanged: ChangeDetector;
}

type EvaluatedFields = Pick<ResolvedLayer, 'values' | 'diagnostics' | 'hasFailed'>;
type ValueRecord = Record<string, unknown>;

const EMPTY_LIST: readonly never[] = [];

function evaluateFields(compiled: CompiledLayer, context: EvaluationContext): EvaluatedFields {
  const { constantValues, dynamicProperties, layer } = compiled;
  const values: ValueRecord = dynamicProperties.length === 0 ? constantValues : { ...constantValues };
  let diagnostics: readonly Diagnostic[] = EMPTY_LIST;
  let hasFailed = false;
  for (const { property, valueKey, field } of dynamicProperties) {
    // The fields of an invisible layer are not evaluated, but their compile errors are reported.
    const value =
      values.visibleExpr === false
        ? (field.error ?? constantValues[valueKey])
        : convertToPropertyValue(field.evaluate(context), property, context.snapshot);
    if (!isExpressionError(value)) {
      values[valueKey] = value;
      continue;
    }
    diagnostics = [...diagnostics, { layerId: layer.id, property: property.path, error: value }];
    if (valueKey === 'text') {
      values.text = ERROR_TEXT;
    } else {
      hasFailed = true;
    }
  }
  return { values: values as unknown as CommonValues, diagnostics, hasFailed };
}

function haveSameValues(previous: ResolvedLayer, fields: EvaluatedFields): boolean {
  const previousValues = previous.values as unknown as ValueRecord;
  const values = fields.values as unknown as ValueRecord;
  return (
    previous.compiled.dynamicProperties.every(({ valueKey }) => previousValues[valueKey] === values[valueKey]) &&
    isDeepEqual(previous.diagnostics, fields.diagnostics)
  );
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
  const fields = evaluateFields(compiled, evaluation.context);
  const { values, diagnostics, hasFailed } = fields;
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
    previous.children === children &&
    previous.isWeatherStale === isStale &&
    haveSameValues(previous, fields)
  ) {
    return previous;
  }
  return { compiled, values, diagnostics, hasFailed, isWeatherStale: isStale, children };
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
      assignVariable(evaluation.context, variableScope);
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
 * another revision of it, only saves work: layers whose inputs are unchanged are taken from it.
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
  if (base?.compiled === compiled && !mayHaveChanged(compiled.dependencies)) {
    return { compiled, snapshot, designSize, layers: base.layers };
  }
  const evaluation = { context: createEvaluationContext(snapshot, designSize), mayHaveChanged };
  return { compiled, snapshot, designSize, layers: evaluateBody(compiled, 1, base?.layers ?? EMPTY_LIST, evaluation) };
}
