import { useCallback } from 'react';
import type { LayerEdit } from '../../engine/editing/layers/layerStructure';
import { findLayer } from '../../engine/template/layerTree';
import { checkTemplateLimits } from '../../engine/template/templateLimits';
import { editorActions } from '../../store/editorSlice';
import type { Template } from '../../types/template';
import { useToast } from '../useToast';
import { useEditorStore } from './useEditorState';

/** Returns whether the draft changed. */
export type ApplyEdit = (createEdit: (template: Template) => LayerEdit, mergeKey?: string) => boolean;

/** Every template change passes through here, so a draft never exceeds a limit or selects a missing layer. */
export function useApplyEdit(): ApplyEdit {
  const store = useEditorStore();
  const showToast = useToast();

  return useCallback(
    (createEdit, mergeKey) => {
      const { draft, selectedLayerId: previousLayerId } = store.getState().editor;
      const { template, selectedLayerId: layerId = previousLayerId } = createEdit(draft.template);
      if (template === draft.template) return false;

      const limitError = checkTemplateLimits(template);
      if (limitError) {
        showToast(limitError.message);
        return false;
      }
      const selectedLayerId = layerId !== null && findLayer(template.layers, layerId) ? layerId : null;
      store.dispatch(editorActions.editDraft({ draft: { ...draft, template }, mergeKey, selectedLayerId }));
      return true;
    },
    [store, showToast],
  );
}
