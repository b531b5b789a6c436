import { useRef, useState } from 'react';
import { findLayerBox } from '../../engine/editing/canvas/boxGeometry';
import { findDragTarget, findTapTarget, type Touch } from '../../engine/editing/canvas/hitTesting';
import {
  dragToMove,
  dragToResize,
  dragToRotate,
  listSnapTargets,
  type DragOrigin,
  type DragStep,
} from '../../engine/editing/canvas/layerTransforms';
import { findHandle, listHandles, type Handle } from '../../engine/editing/canvas/selectionHandles';
import type { Guide } from '../../engine/editing/canvas/snapping';
import { toWidgetPoint, type Viewport } from '../../engine/editing/canvas/viewport';
import { updateLayer } from '../../engine/editing/layers/layerStructure';
import { findLayer } from '../../engine/template/layerTree';
import { editorActions } from '../../store/editorSlice';
import type { Point, Rectangle } from '../../types/geometry';
import { useApplyEdit } from './useApplyEdit';
import { useEditorPreview } from './useEditorPreview';
import { useEditorStore } from './useEditorState';

// In screen dp, so that zooming in gives finer control.
const MIN_TARGET_SIZE_DP = 24;
const SNAP_THRESHOLD_DP = 5;

const NO_GUIDES: readonly Guide[] = [];

/** Points are in screen dp, relative to the canvas. */
export interface LayerDrag {
  readonly guides: readonly Guide[];
  selectAt(point: Point): void;
  /** Returns false if there is neither a handle nor a movable layer at `point`. */
  startDrag(point: Point): boolean;
  updateDrag(point: Point): void;
  /** The whole drag is one undo step. */
  endDrag(): void;
}

function getDragStep(origin: DragOrigin, handle: Handle | null, pointer: Point): DragStep {
  if (!handle) return dragToMove(origin, pointer);
  return handle.type === 'resize' ? dragToResize(origin, handle.corner, pointer) : dragToRotate(origin, pointer);
}

/** Selects, moves, resizes and rotates layers from touches on the canvas. */
export function useLayerDrag(viewport: Viewport, visibleArea: Rectangle): LayerDrag {
  const store = useEditorStore();
  const applyEdit = useApplyEdit();
  const { scene } = useEditorPreview();
  const dragRef = useRef<{ origin: DragOrigin; handle: Handle | null } | null>(null);
  const [guides, setGuides] = useState(NO_GUIDES);

  function toTouch(point: Point): Touch {
    return { ...toWidgetPoint(viewport, point), minSize: MIN_TARGET_SIZE_DP / viewport.scale };
  }

  return {
    guides,

    selectAt: point => {
      const { draft, selectedLayerId, isPropertiesOpen } = store.getState().editor;
      // Only while the properties are open does a repeated tap step to the next layer.
      const layerId = findTapTarget(draft.template, scene, toTouch(point), isPropertiesOpen ? selectedLayerId : null);
      store.dispatch(layerId === null ? editorActions.selectLayer(null) : editorActions.openProperties(layerId));
    },

    startDrag: point => {
      const { draft, selectedLayerId } = store.getState().editor;
      const selectedBox = findLayerBox(scene, selectedLayerId);
      const handle =
        selectedBox && findHandle(listHandles(selectedBox, viewport, visibleArea), selectedBox, viewport, point);
      const box = handle ? selectedBox : findDragTarget(draft.template, scene, toTouch(point), selectedLayerId);
      const layer = box && findLayer(draft.template.layers, box.layerId);
      if (!box || !layer) return false;

      const snapTargets = listSnapTargets(draft.template, scene, box);
      const origin = {
        layer,
        box,
        snapTargets,
        snapThreshold: SNAP_THRESHOLD_DP / viewport.scale,
        pointer: toTouch(point),
      };
      dragRef.current = { origin, handle };
      store.dispatch(editorActions.selectLayer(layer.id));
      return true;
    },

    updateDrag: point => {
      if (!dragRef.current) return;
      const step = getDragStep(dragRef.current.origin, dragRef.current.handle, toWidgetPoint(viewport, point));
      applyEdit(template => ({ template: updateLayer(template, step.layer.id, () => step.layer) }), 'drag');
      setGuides(step.guides);
    },

    endDrag: () => {
      dragRef.current = null;
      store.dispatch(editorActions.endUndoStep());
      setGuides(NO_GUIDES);
    },
  };
}
