import { shallowEqual, useSelector, useStore } from 'react-redux';
import { findLayer } from '../../engine/template/layerTree';
import type { AppState, AppStore } from '../../store/createAppStore';
import type { EditorState } from '../../store/editorSlice';
import type { InstanceSettings } from '../../types/draft';
import type { Layer } from '../../types/layer';
import type { Template } from '../../types/template';
import type { TemplateVariable } from '../../types/templateVariable';

/** For commands, which read the latest state when they run and so never need a new identity. */
export function useEditorStore(): AppStore {
  return useStore<AppState>();
}

export function useEditorSelector<Value>(
  selectValue: (state: EditorState) => Value,
  isEqual?: (left: Value, right: Value) => boolean,
): Value {
  return useSelector((state: AppState) => selectValue(state.editor), isEqual);
}

export function useDraftTemplate(): Template {
  return useEditorSelector(state => state.draft.template);
}

export function useDraftVariables(): readonly TemplateVariable[] {
  return useEditorSelector(state => state.draft.template.variables);
}

export function useDraftLayer(layerId: string | null): Layer | null {
  return useEditorSelector(state => (layerId === null ? null : findLayer(state.draft.template.layers, layerId)));
}

export function useSelectedLayerId(): string | null {
  return useEditorSelector(state => state.selectedLayerId);
}

export function useDraftInstance(): InstanceSettings & { readonly hasWidget: boolean } {
  return useEditorSelector(
    ({ draft, target }) => ({ tapAction: draft.tapAction, locked: draft.locked, hasWidget: target.hostId !== null }),
    shallowEqual,
  );
}
