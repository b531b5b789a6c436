import {
  MAX_EXPANDED_LAYER_COUNT,
  MAX_FIELD_LENGTH,
  MAX_LAYER_COUNT,
  MAX_LAYER_DEPTH,
  MAX_SERIES_COUNT,
} from '../../constants/limits';
import { findProperty } from './layerProperties';

const MAX_VARIABLE_COUNT = 200;
const MAX_EXPANDED_VARIABLE_COUNT = 16_384;

const LIMIT_MESSAGES = {
  fieldLength: `A field can hold at most ${MAX_FIELD_LENGTH} characters`,
  layerCount: `A design can have at most ${MAX_LAYER_COUNT} layers`,
  expandedLayerCount: `A design can have at most ${MAX_EXPANDED_LAYER_COUNT} layers once its series are repeated`,
  layerDepth: `Layers can be nested at most ${MAX_LAYER_DEPTH} deep`,
  seriesCount: `A series repeats between 1 and ${MAX_SERIES_COUNT} times`,
  variableCount: `A design or group can have at most ${MAX_VARIABLE_COUNT} variables`,
  expandedVariableCount: `A design can have at most ${MAX_EXPANDED_VARIABLE_COUNT} variables once its series are repeated`,
};

export type TemplateLimit = keyof typeof LIMIT_MESSAGES;

export interface TemplateLimitError {
  readonly type: 'limit';
  readonly limit: TemplateLimit;
  /** Shown to the user. */
  readonly message: string;
}

type JsonObject = Readonly<Record<string, unknown>>;

interface SiblingList {
  readonly layers: readonly unknown[];
  readonly depth: number;
  /** The product of the enclosing series' counts. */
  readonly repeatCount: number;
}

function toObject(json: unknown): JsonObject {
  return typeof json === 'object' && json !== null ? (json as JsonObject) : {};
}

function toArray(json: unknown): readonly unknown[] {
  return Array.isArray(json) ? json : [];
}

function hasOversizedField(json: unknown): boolean {
  return Object.values(toObject(json)).some(value => typeof value === 'string' && value.length > MAX_FIELD_LENGTH);
}

function findExceededVariableLimit(variables: readonly unknown[]): TemplateLimit | null {
  if (variables.length > MAX_VARIABLE_COUNT) {
    return 'variableCount';
  }
  return variables.some(hasOversizedField) ? 'fieldLength' : null;
}

/** A computed count is taken as the largest possible. */
function getRepeatCount(layer: JsonObject): number {
  if (layer.kind !== 'series') {
    return 1;
  }
  const count = toObject(layer.props).count ?? findProperty('series', 'props.count')?.defaultValue;
  return typeof count === 'number' ? Math.round(count) : MAX_SERIES_COUNT;
}

// An edit replaces only the changed layer and its ancestors, so the others need no second check.
const layersWithinLimits = new WeakSet<JsonObject>();

function findExceededLayerLimit(layer: JsonObject): TemplateLimit | null {
  const repeatCount = getRepeatCount(layer);
  if (repeatCount < 1 || repeatCount > MAX_SERIES_COUNT) {
    return 'seriesCount';
  }
  if ([layer, layer.props, layer.gradient, layer.shadow, layer.tapAction].some(hasOversizedField)) {
    return 'fieldLength';
  }
  return findExceededVariableLimit(toArray(layer.variables));
}

function findExceededTreeLimit(rootLayers: readonly unknown[]): TemplateLimit | null {
  const pendingLists: SiblingList[] = [{ layers: rootLayers, depth: 1, repeatCount: 1 }];
  let layerCount = 0;
  let expandedLayerCount = 0;
  let expandedVariableCount = 0;
  for (let list = pendingLists.pop(); list; list = pendingLists.pop()) {
    layerCount += list.layers.length;
    expandedLayerCount += list.layers.length * list.repeatCount;
    if (list.depth > MAX_LAYER_DEPTH) {
      return 'layerDepth';
    }
    if (layerCount > MAX_LAYER_COUNT) {
      return 'layerCount';
    }
    if (expandedLayerCount > MAX_EXPANDED_LAYER_COUNT) {
      return 'expandedLayerCount';
    }
    for (const layer of list.layers.map(toObject)) {
      const limit = layersWithinLimits.has(layer) ? null : findExceededLayerLimit(layer);
      if (limit) {
        return limit;
      }
      layersWithinLimits.add(layer);
      const repeatCount = list.repeatCount * getRepeatCount(layer);
      expandedVariableCount += toArray(layer.variables).length * repeatCount;
      const children = toArray(toObject(layer.props).children);
      if (children.length > 0) {
        pendingLists.push({ layers: children, depth: list.depth + 1, repeatCount });
      }
    }
  }
  return expandedVariableCount > MAX_EXPANDED_VARIABLE_COUNT ? 'expandedVariableCount' : null;
}

/** Accepts a `Template` or unvalidated JSON. Neither recurses nor expands a series. */
export function checkTemplateLimits(template: unknown): TemplateLimitError | null {
  const { name, category, variables, layers } = toObject(template);
  const limit = hasOversizedField({ name, category })
    ? 'fieldLength'
    : (findExceededVariableLimit(toArray(variables)) ?? findExceededTreeLimit(toArray(layers)));
  return limit && { type: 'limit', limit, message: LIMIT_MESSAGES[limit] };
}
