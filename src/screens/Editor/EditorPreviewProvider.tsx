import type { ReactElement, ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import {
  BuildSceneContext,
  EditorPreviewContext,
  useLivePreview,
  useSceneBuilder,
  type EditorPreview,
} from '../../hooks/editor/useEditorPreview';
import type { WidgetSize } from '../../types/geometry';

interface EditorPreviewProviderProps {
  widgetSize: WidgetSize | null;
  children: ReactNode;
}

export function EditorPreviewProvider({ widgetSize, children }: EditorPreviewProviderProps): ReactElement {
  const preview = useLivePreview(widgetSize);
  return preview ? <LoadedPreviewProvider preview={preview}>{children}</LoadedPreviewProvider> : <LoadingState />;
}

function LoadedPreviewProvider({ preview, children }: { preview: EditorPreview; children: ReactNode }): ReactElement {
  const buildScene = useSceneBuilder(preview);

  return (
    <BuildSceneContext value={buildScene}>
      <EditorPreviewContext value={preview}>{children}</EditorPreviewContext>
    </BuildSceneContext>
  );
}
