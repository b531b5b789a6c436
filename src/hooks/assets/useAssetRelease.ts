import { useEffect } from 'react';
import { selectIsEditorOpen } from '../../store/editorSlice';
import { useEditorStore } from '../editor/useEditorState';
import { useRuntime } from '../useRuntime';

/** Unloads the fonts and images of a screen's previews when it closes. An Editor below it does so on its own exit. */
export function useAssetRelease(): void {
  const { widgetRefresher } = useRuntime();
  const store = useEditorStore();

  useEffect(
    () => () => {
      if (!selectIsEditorOpen(store.getState().editor)) void widgetRefresher.releaseUnplacedAssets();
    },
    [widgetRefresher, store],
  );
}
