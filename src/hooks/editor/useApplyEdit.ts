import { useCallback } from 'react';
import type { LayerEdit } from '../../engine/editing/layers/layerStructure';
import { RefusedEditError } from '../../engine/editing/refusedEditError';
import { findLayer } from '../../engine/template/layerTree';
import { checkTemplateLimits } from '../../engine/template/templateLimits';
import { editorActions } from '../../store/editorSlice';
import type { Template } from '../../types/template';
import { useToast } from '../useToast';
import { useEditorStore } from './useEditorState';

/** Returns whether the draft changed. */
export type ApplyEdit = (createEdit: (template: Template) => LayerEdit, mergeKey?: string) => boolean;

function runEdit(createEdit: (template: Template) => LayerEdit, template: Template): LayerEdit | RefusedEditError {
  try {
    return createEdit(template);
  } catch (error) {
    if (error instanceof RefusedEditError) return error;
    throw error;
  }
}

/** Every template change passes through here, so a draft never exceeds a limit or selects a missing layer. */
export function useApplyEdit(): ApplyEdit {
  const store = useEditorStore();
  const showToast = useToast();

  return useCallback(
    (createEdit, mergeKey) => {
      const { draft, selectedLayerId: previousLayerId } = store.getState().editor;
      const edit = runEdit(createEdit, draft.template);
      if (edit instanceof RefusedEditError) {
        showToast(edit.message);
        return false;
      }
      const { template, selectedLayerId: layerId = previousLayerId } = edit;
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
