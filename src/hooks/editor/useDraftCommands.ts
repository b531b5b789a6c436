import { useMemo } from 'react';
import { updateLayer } from '../../engine/editing/layers/layerStructure';
import { findProperty, setPropertyValue } from '../../engine/template/layerProperties';
import type { PropertyValue } from '../../engine/template/propertyDefinition';
import { editorActions } from '../../store/editorSlice';
import type { InstanceSettings } from '../../types/draft';
import type { Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import type { TemplateVariable } from '../../types/templateVariable';
import { useApplyEdit } from './useApplyEdit';
import { useEditorStore } from './useEditorState';

/** Consecutive edits with the same `mergeKey` are one undo step, until `endUndoStep`. */
export interface DraftCommands {
  updateTemplate(getNextTemplate: (template: Template) => Template, mergeKey?: string): void;
  updateLayer(layerId: string, getNextLayer: (layer: Layer) => Layer, mergeKey?: string): void;
  /** `path` is that of a `PropertyDefinition` of the layer's kind. */
  setLayerProperty(layerId: string, path: string, value: PropertyValue, mergeKey?: string): void;
  setVariableValue(name: string, value: TemplateVariable['value'], mergeKey?: string): void;
  updateInstance(changes: Partial<InstanceSettings>): void;
  endUndoStep(): void;
  undoEdit(): void;
  redoEdit(): void;
}

function setProperty(layer: Layer, path: string, value: PropertyValue): Layer {
  const property = findProperty(layer.kind, path);
  if (!property) throw new Error(`path must name a property of a ${layer.kind} layer, received "${path}"`);
  return setPropertyValue(layer, property, value);
}

function setVariable(template: Template, name: string, value: TemplateVariable['value']): Template {
  const target = template.variables.find(variable => variable.name === name);
  if (!target || target.value === value) return template;
  const variables = template.variables.map(variable => (variable === target ? { ...variable, value } : variable));
  return { ...template, variables };
}

export function useDraftCommands(): DraftCommands {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();

  return useMemo(() => {
    const updateTemplate: DraftCommands['updateTemplate'] = (getNextTemplate, mergeKey) => {
      applyEdit(template => ({ template: getNextTemplate(template) }), mergeKey);
    };
    return {
      updateTemplate,
      updateLayer: (layerId, getNextLayer, mergeKey) =>
        updateTemplate(template => updateLayer(template, layerId, getNextLayer), mergeKey),
      setLayerProperty: (layerId, path, value, mergeKey) =>
        updateTemplate(template => updateLayer(template, layerId, layer => setProperty(layer, path, value)), mergeKey),
      setVariableValue: (name, value, mergeKey) =>
        updateTemplate(template => setVariable(template, name, value), mergeKey),
      updateInstance: changes =>
        store.dispatch(editorActions.editDraft({ draft: { ...store.getState().editor.draft, ...changes } })),
      endUndoStep: () => store.dispatch(editorActions.endUndoStep()),
      undoEdit: () => store.dispatch(editorActions.undoEdit()),
      redoEdit: () => store.dispatch(editorActions.redoEdit()),
    };
  }, [store, applyEdit]);
}
