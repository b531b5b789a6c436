import type { Dependencies } from '../../types/dependencies';
import type { Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import { compileField } from '../expression/compileField';
import { isExpressionError } from '../expression/expressionError';
import { createRootScope, type Scope } from '../expression/scope';
import type { CompiledField, EvaluationContext } from '../expression/types';
import type { Diagnostic } from '../layout/scene';
import { mergeDependencies, mergeDependencyPair } from '../variables/dependencies';
import { getPropertyValue, isPropertyApplicable, listLayerProperties } from './layerProperties';
import { declareContainer, declareVariables, type Declarations } from './layerScopes';
import { isContainerLayer } from './layerTree';
import { getFieldType, isFieldProperty, type PropertyDefinition, type PropertyValue } from './propertyDefinition';
import { convertToPropertyValue, getValueKey } from './propertyValues';

export interface DynamicProperty {
  readonly property: PropertyDefinition;
  readonly valueKey: string;
  readonly field: CompiledField;
}

/** The layers of a template or container, without the hidden ones, and what is declared for them. */
export interface CompiledBody extends Declarations {
  readonly layers: readonly CompiledLayer[];
  /** The compile errors of the declared variables. */
  readonly diagnostics: readonly Diagnostic[];
  readonly dependencies: Dependencies;
}

export interface CompiledLayer {
  readonly layer: Layer;
  /** A value for each of `listLayerProperties`; a dynamic one has its default. */
  readonly constantValues: Readonly<Record<string, PropertyValue | null>>;
  /** The properties that are evaluated at each refresh. The visibility, if it is one of them, comes first. */
  readonly dynamicProperties: readonly DynamicProperty[];
  /** The properties to compile again in another scope: those with an error or a possible reference to the scope. */
  readonly scopedProperties: readonly PropertyDefinition[];
  /** The locations whose forecast the layer's own fields read. */
  readonly weatherLocationReferences: ReadonlySet<string>;
  /** Includes the descendants' dependencies. */
  readonly dependencies: Dependencies;
  readonly body: CompiledBody | null;
}

export type CompiledTemplate = CompiledBody;

// Both live as long as their keys. An edit replaces only the changed layer and its ancestors.
const compiledTemplates = new WeakMap<Template, CompiledTemplate>();
const compiledLayers = new WeakMap<Layer, { readonly scope: Scope; readonly compiled: CompiledLayer }>();

/** Matches every source that reads a template variable or a series index, and some that do not, though no dated countdown. */
const SCOPE_REFERENCE_PATTERN = /var\s*\.|\{(?!(?:until|since):\d)[^.}]*[:}]/i;

/** A constant field ignores its context. */
const CONSTANT_CONTEXT = {} as EvaluationContext;

/** Returns undefined if the value depends on the snapshot, or is an error to report at each evaluation. */
function foldConstant(field: CompiledField, property: PropertyDefinition): PropertyValue | null | undefined {
  if (!field.isConstant) {
    return undefined;
  }
  const result = field.evaluate(CONSTANT_CONTEXT);
  if (property.type === 'text' && typeof result !== 'string') {
    return undefined;
  }
  const value = convertToPropertyValue(result, property, CONSTANT_CONTEXT.snapshot);
  return isExpressionError(value) ? undefined : value;
}

/** `previous` is the same layer compiled in another scope, as after a Customise control changes a variable. */
function compileLayer(layer: Layer, scope: Scope, previous: CompiledLayer | undefined): CompiledLayer {
  const constantValues: Record<string, PropertyValue | null> = { ...previous?.constantValues };
  const scopedProperties: PropertyDefinition[] = [];
  const dynamicProperties =
    previous?.dynamicProperties.filter(({ property }) => !previous.scopedProperties.includes(property)) ?? [];
  for (const property of previous?.scopedProperties ?? listLayerProperties(layer)) {
    const valueKey = getValueKey(property);
    const source = isPropertyApplicable(layer, property) ? getPropertyValue(layer, property) : property.defaultValue;
    if (!isFieldProperty(property) || (source === property.defaultValue && property.type !== 'condition')) {
      constantValues[valueKey] = source;
      continue;
    }
    const field = compileField(source, getFieldType(property), scope);
    const value = foldConstant(field, property);
    constantValues[valueKey] = value === undefined ? property.defaultValue : value;
    if (field.error || (typeof source === 'string' && SCOPE_REFERENCE_PATTERN.test(source))) {
      scopedProperties.push(property);
    }
    if (value === undefined) {
      const index = property.type === 'condition' ? 0 : dynamicProperties.length;
      dynamicProperties.splice(index, 0, { property, valueKey, field });
    }
  }

  const ownDependencies = mergeDependencies(dynamicProperties.map(({ field }) => field.dependencies));
  const body = isContainerLayer(layer)
    ? compileBody(layer.id, declareContainer(scope, layer), layer.props.children)
    : null;
  return {
    layer,
    constantValues,
    dynamicProperties,
    scopedProperties,
    weatherLocationReferences: ownDependencies.weatherLocationReferences,
    dependencies: body ? mergeDependencyPair(ownDependencies, body.dependencies) : ownDependencies,
    body,
  };
}

function getCompiledLayer(layer: Layer, scope: Scope): CompiledLayer {
  const cached = compiledLayers.get(layer);
  const isScopeIndependent = cached?.compiled.scopedProperties.length === 0 && cached.compiled.body === null;
  if (cached && (cached.scope === scope || isScopeIndependent)) {
    return cached.compiled;
  }
  const compiled = compileLayer(layer, scope, cached?.compiled);
  compiledLayers.set(layer, { scope, compiled });
  return compiled;
}

function compileBody(layerId: string | null, declarations: Declarations, siblings: readonly Layer[]): CompiledBody {
  const layers: CompiledLayer[] = [];
  for (const layer of siblings) {
    if (!layer.isHidden) {
      layers.push(getCompiledLayer(layer, declarations.scope));
    }
  }
  const diagnostics = declarations.variableScopes.flatMap(({ variable, field: { error } }) =>
    error ? [{ layerId, property: `variables.${variable.name}`, error }] : [],
  );
  const dependencies = mergeDependencies(layers.map(layer => layer.dependencies));
  return { ...declarations, layers, diagnostics, dependencies };
}

/** Never throws. A hidden layer, a property that does not apply and an unused variable add no dependencies. */
export function compileTemplate(template: Template): CompiledTemplate {
  const compiled =
    compiledTemplates.get(template) ??
    compileBody(null, declareVariables(createRootScope(), template.variables), template.layers);
  compiledTemplates.set(template, compiled);
  return compiled;
}
