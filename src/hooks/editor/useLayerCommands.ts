import { useMemo } from 'react';
import { findLayerBox } from '../../engine/editing/canvas/boxGeometry';
import { nudgeLayer } from '../../engine/editing/canvas/layerTransforms';
import { copyLayer, pasteLayer } from '../../engine/editing/layers/layerClipboard';
import {
  duplicateLayer,
  groupLayer,
  moveLayer,
  moveOutOfParent,
  ungroupLayer,
} from '../../engine/editing/layers/layerOperations';
import { changeAnchor } from '../../engine/editing/layers/layerPlacement';
import {
  deleteLayer,
  getFrontPosition,
  insertLayer,
  updateLayer,
  type LayerPosition,
} from '../../engine/editing/layers/layerStructure';
import { editorActions } from '../../store/editorSlice';
import type { Point, WidgetSize } from '../../types/geometry';
import type { Anchor, Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import { useTemplateGate } from '../templates/useTemplateGate';
import { useRequiredContext } from '../useRequiredContext';
import { useToast } from '../useToast';
import { useApplyCopy } from './useApplyCopy';
import { useApplyEdit } from './useApplyEdit';
import { BuildSceneContext } from './useEditorPreview';
import { useEditorStore } from './useEditorState';

/** A null `parentId` is the template's top level. */
export interface LayerCommands {
  selectLayer(layerId: string | null): void;
  openProperties(layerId: string): void;
  closeProperties(): void;
  /** `createNewLayer` receives the size that the layer should fit. Opens the new layer's properties. */
  addLayer(createNewLayer: (size: WidgetSize) => Layer, parentId: string | null): void;
  deleteLayer(layerId: string): void;
  duplicateLayer(layerId: string): void;
  renameLayer(layerId: string, name: string): void;
  toggleHidden(layerId: string): void;
  /** The layer stays where it is on the canvas. */
  changeAnchor(layerId: string, anchor: Anchor): void;
  /** Consecutive nudges of one layer are one undo step. */
  nudgeLayer(layerId: string, direction: Point): void;
  moveLayer(layerId: string, position: LayerPosition): void;
  moveOutOfParent(layerId: string): void;
  groupLayer(layerId: string): void;
  ungroupLayer(layerId: string): void;
  copyLayer(layerId: string): void;
  pasteLayer(parentId: string | null): void;
}

export function useLayerCommands(): LayerCommands {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();
  const applyCopy = useApplyCopy();
  const runIfAllowed = useTemplateGate();
  const showToast = useToast();
  const buildScene = useRequiredContext(BuildSceneContext, 'BuildSceneContext');

  return useMemo(() => {
    function editTemplate(getNextTemplate: (template: Template) => Template, mergeKey?: string): void {
      applyEdit(template => ({ template: getNextTemplate(template) }), mergeKey);
    }

    function editLayer(layerId: string, getNextLayer: (layer: Layer) => Layer): void {
      editTemplate(template => updateLayer(template, layerId, getNextLayer));
    }

    function getAvailableSize(template: Template, parentId: string | null): WidgetSize {
      const scene = buildScene(template);
      const parentBox = findLayerBox(scene, parentId);
      const { width, height } = parentBox && parentBox.width * parentBox.height > 0 ? parentBox : scene.design;
      return { widthDp: width, heightDp: height };
    }

    return {
      selectLayer: layerId => store.dispatch(editorActions.selectLayer(layerId)),
      openProperties: layerId => store.dispatch(editorActions.openProperties(layerId)),
      closeProperties: () => store.dispatch(editorActions.closeProperties()),
      addLayer: (createNewLayer, parentId) => {
        const isAdded = applyEdit(template =>
          insertLayer(
            template,
            createNewLayer(getAvailableSize(template, parentId)),
            getFrontPosition(template, parentId),
          ),
        );
        const { selectedLayerId } = store.getState().editor;
        if (isAdded && selectedLayerId !== null) store.dispatch(editorActions.openProperties(selectedLayerId));
      },
      deleteLayer: layerId => editTemplate(template => deleteLayer(template, layerId)),
      duplicateLayer: layerId => applyCopy(template => duplicateLayer(template, layerId)),
      renameLayer: (layerId, name) => editLayer(layerId, layer => (layer.name === name ? layer : { ...layer, name })),
      toggleHidden: layerId => editLayer(layerId, layer => ({ ...layer, isHidden: !layer.isHidden })),
      changeAnchor: (layerId, anchor) => editTemplate(template => changeAnchor(template, layerId, anchor, buildScene)),
      nudgeLayer: (layerId, direction) =>
        editTemplate(
          template =>
            updateLayer(template, layerId, layer =>
              nudgeLayer(layer, findLayerBox(buildScene(template), layerId), direction),
            ),
          `nudge:${layerId}`,
        ),
      moveLayer: (layerId, position) => editTemplate(template => moveLayer(template, layerId, position, buildScene)),
      moveOutOfParent: layerId => editTemplate(template => moveOutOfParent(template, layerId, buildScene)),
      groupLayer: layerId => applyEdit(template => groupLayer(template, layerId)),
      ungroupLayer: layerId => applyEdit(template => ungroupLayer(template, layerId, buildScene)),
      copyLayer: layerId => {
        const { template } = store.getState().editor.draft;
        const clipboard = copyLayer(template, layerId);
        if (!clipboard) return;
        runIfAllowed(template, () => {
          store.dispatch(editorActions.setClipboard(clipboard));
          showToast('Copied. Paste it here or in another design.');
        });
      },
      pasteLayer: parentId => {
        const { clipboard } = store.getState().editor;
        if (clipboard) applyCopy(template => pasteLayer(template, clipboard, getFrontPosition(template, parentId)));
      },
    };
  }, [store, applyEdit, applyCopy, runIfAllowed, showToast, buildScene]);
}
