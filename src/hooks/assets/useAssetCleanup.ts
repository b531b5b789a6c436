import { useEffect } from 'react';
import { createBlankTemplate } from '../../engine/template/createBlankTemplate';
import { selectIsEditorOpen, type EditorState } from '../../store/editorSlice';
import { addAssetHolder, type AssetHolder } from '../../tasks/assets/assetLock';
import { removeUnusedAssets } from '../../tasks/assets/removeUnusedAssets';
import { useEditorSelector, useEditorStore } from '../editor/useEditorState';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';

/** Merges a run of changes into one cleanup, and keeps it out of the app's start. */
export const ASSET_CLEANUP_DELAY_MS = 3000;

/** The open Editor holds everything: its undo history, and a bitmap that is stored but not yet in a layer. */
function listEditorTemplates(editor: EditorState): ReturnType<AssetHolder> {
  if (selectIsEditorOpen(editor)) return 'all';
  if (!editor.clipboard) return [];
  const { layer, variables } = editor.clipboard;
  return [{ ...createBlankTemplate('clipboard', { widthDp: 1, heightDp: 1 }, 0), layers: [layer], variables }];
}

/** Removes unused assets after the app starts, the Editor closes, or a record that can name an asset changes. */
export function useAssetCleanup(): void {
  const runtime = useRuntime();
  const store = useEditorStore();
  const isEditorOpen = useEditorSelector(selectIsEditorOpen);
  const reportFailure = useReportFailure();

  useEffect(() => addAssetHolder(runtime, () => listEditorTemplates(store.getState().editor)), [runtime, store]);

  useEffect(() => {
    if (isEditorOpen) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleCleanup = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => removeUnusedAssets(runtime).catch(reportFailure), ASSET_CLEANUP_DELAY_MS);
    };

    scheduleCleanup();
    const { templates, drafts, iconSets, themePackages, fontDirectory } = runtime.repositories;
    const subscriptions = [templates, drafts, iconSets, themePackages, fontDirectory].map(repository =>
      repository.subscribe(scheduleCleanup),
    );
    return () => {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [runtime, isEditorOpen, reportFailure]);
}
