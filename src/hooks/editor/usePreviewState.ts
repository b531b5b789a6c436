import { useMemo } from 'react';
import type { PreviewState } from '../../engine/check/previewState';
import { editorActions } from '../../store/editorSlice';
import { useEditorSelector, useEditorStore } from './useEditorState';

export interface PreviewCommands {
  /** Replaces every override. */
  showPreview(previewState: PreviewState): void;
  /** Keeps the other overrides. An undefined property returns to its live value. */
  changePreview(changes: PreviewState): void;
  endPreview(): void;
}

export function usePreviewState(): PreviewState {
  return useEditorSelector(state => state.previewState);
}

export function usePreviewOverride<Key extends keyof PreviewState>(key: Key): PreviewState[Key] {
  return useEditorSelector(state => state.previewState[key]);
}

export function useIsPreviewActive(): boolean {
  return useEditorSelector(state => Object.values(state.previewState).some(value => value !== undefined));
}

export function usePreviewCommands(): PreviewCommands {
  const store = useEditorStore();

  return useMemo(() => {
    function showPreview(previewState: PreviewState): void {
      store.dispatch(editorActions.setPreviewState(previewState));
    }

    return {
      showPreview,
      // `hasNoData` would hide the effect of the battery and weather controls.
      changePreview: changes =>
        showPreview({ ...store.getState().editor.previewState, hasNoData: undefined, ...changes }),
      endPreview: () => showPreview({}),
    };
  }, [store]);
}
