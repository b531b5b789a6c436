import { useCallback } from 'react';
import { updateLayer, type LayerEdit } from '../../engine/editing/layers/layerStructure';
import { findLayer, mapLayers } from '../../engine/template/layerTree';
import type { Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import { usePaidGate } from '../billing/usePaidGate';
import { useToast } from '../useToast';
import { useApplyEdit } from './useApplyEdit';

/** Returns `layer` itself if neither it nor a descendant has an action. */
function removeActions(layer: Layer): Layer {
  return mapLayers([layer], item => (item.tapAction ? { ...item, tapAction: null } : item))[0] ?? layer;
}

/** Applies an edit that inserts and selects a copy of a layer. Without Pro, the copy has no tap actions. */
export function useApplyCopy(): (createEdit: (template: Template) => LayerEdit) => void {
  const applyEdit = useApplyEdit();
  const showToast = useToast();
  const { isPaid } = usePaidGate();

  return useCallback(
    createEdit =>
      applyEdit(template => {
        const edit = createEdit(template);
        const copy = edit.selectedLayerId ? findLayer(edit.template.layers, edit.selectedLayerId) : null;
        if (isPaid || !copy || removeActions(copy) === copy) return edit;

        showToast('The copy has no tap action. Adding one needs Inlay Pro.');
        return { ...edit, template: updateLayer(edit.template, copy.id, removeActions) };
      }),
    [applyEdit, showToast, isPaid],
  );
}
