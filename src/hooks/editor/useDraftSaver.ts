import { createContext, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { editorActions, selectHasUnsavedChanges } from '../../store/editorSlice';
import { saveDraft, type SaveScope } from '../../tasks/templates/saveDraft';
import type { Template } from '../../types/template';
import { createId } from '../../utils/createId';
import { describeFailure } from '../describeFailure';
import { usePinTemplate } from '../templates/usePinTemplate';
import { useTemplateGate } from '../templates/useTemplateGate';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useEditorStore } from './useEditorState';

export type SavePrompt =
  | { readonly type: 'scope'; readonly otherWidgetCount: number; readonly saveWithScope: (scope: SaveScope) => void }
  | { readonly type: 'failure'; readonly message: string; readonly retrySave: () => void };

export interface DraftSaver {
  readonly isSaving: boolean;
  readonly prompt: SavePrompt | null;
  /** `onSaved` replaces the confirmation toast. It is not called if the save fails or is cancelled. */
  requestSave(onSaved?: () => void): void;
  saveAndPin(): void;
  closePrompt(): void;
}

export const DraftSaverContext = createContext<DraftSaver | null>(null);

export function useDraftSaver(): DraftSaver {
  const runtime = useRuntime();
  const store = useEditorStore();
  const showToast = useToast();
  const runIfAllowed = useTemplateGate();
  const [isSaving, setIsSaving] = useState(false);
  const [prompt, setPrompt] = useState<SavePrompt | null>(null);
  const copyIdRef = useRef<string | null>(null);
  const requestPin = usePinTemplate();

  async function runSave(onSaved: (template: Template) => void, scope?: SaveScope): Promise<void> {
    const { target, draft } = store.getState().editor;
    copyIdRef.current ??= createId();
    setPrompt(null);
    setIsSaving(true);
    try {
      const result = await saveDraft(runtime, {
        target,
        draft,
        scope,
        copyId: copyIdRef.current,
        screenDensity: PixelRatio.get(),
      });
      if (result.type === 'scopeRequired') {
        const saveWithScope = (chosenScope: SaveScope): void => void runSave(onSaved, chosenScope);
        setPrompt({ type: 'scope', otherWidgetCount: result.otherWidgetCount, saveWithScope });
        return;
      }
      copyIdRef.current = null;
      const latest = store.getState().editor;
      // The Editor was closed during the save.
      if (latest.target !== target) return;
      const savedDraft = { ...draft, template: result.template };
      store.dispatch(
        editorActions.markSaved({
          target: { ...target, templateId: result.template.id },
          // An edit made during the save stays unsaved.
          draft: latest.draft === draft ? savedDraft : latest.draft,
          savedDraft,
        }),
      );
      onSaved(result.template);
    } catch (error) {
      setPrompt({ type: 'failure', message: describeFailure(error), retrySave: () => void runSave(onSaved, scope) });
    } finally {
      setIsSaving(false);
    }
  }

  function startSave(onSaved: (template: Template) => void): void {
    const { editor } = store.getState();
    const isPlacedAsItIs = editor.target.hostId !== null && !selectHasUnsavedChanges(editor);
    if (isPlacedAsItIs) void runSave(onSaved);
    else runIfAllowed(editor.draft.template, () => void runSave(onSaved));
  }

  function confirmSave(template: Template): void {
    if (store.getState().editor.target.hostId !== null) showToast('Saved. Your widget is up to date.');
    else showToast('Saved', { label: 'Add to home screen', onPress: () => requestPin(template) });
  }

  return {
    isSaving,
    prompt,
    requestSave: onSaved => startSave(onSaved ?? confirmSave),
    saveAndPin: () => startSave(requestPin),
    closePrompt: () => setPrompt(null),
  };
}
