import type { WidgetSize } from '../../types/geometry';
import type { Snapshot } from '../../types/snapshot';
import type { Template } from '../../types/template';
import { createPreviewContext } from '../expression/evaluationContext';
import { createRootScope, type Scope } from '../expression/scope';
import type { EvaluationContext } from '../expression/types';
import { declareContainer, declareVariables } from './layerScopes';
import { findLayerPath, isContainerLayer } from './layerTree';

export interface FieldEnvironment {
  readonly scope: Scope;
  /** Every series index is 1. */
  readonly context: EvaluationContext;
}

/** The size at which the layers are laid out, and the value of `{widget.width}` and `{widget.height}`. */
export function getDesignSize(template: Template, size: WidgetSize): WidgetSize {
  if (template.scaleMode === 'adaptive') {
    const aspectRatio = size.widthDp / size.heightDp;
    return {
      widthDp: Math.max(template.widthDp, template.heightDp * aspectRatio),
      heightDp: Math.max(template.heightDp, template.widthDp / aspectRatio),
    };
  }
  const { widthDp, heightDp } = template.scaleMode === 'fit' ? template : size;
  return { widthDp, heightDp };
}

/** Returns what the fields of a layer can read; with a null `layerId`, what a top-level layer can read. */
export function getLayerFieldEnvironment(
  template: Template,
  layerId: string | null,
  snapshot: Snapshot,
  size: WidgetSize,
): FieldEnvironment {
  const ancestors = layerId === null ? [] : findLayerPath(template.layers, layerId).slice(0, -1);
  let { scope } = declareVariables(createRootScope(), template.variables);
  for (const ancestor of ancestors.filter(isContainerLayer)) {
    scope = declareContainer(scope, ancestor).scope;
  }
  return { scope, context: createPreviewContext(snapshot, getDesignSize(template, size), scope) };
}
