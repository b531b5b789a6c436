import { useState, type ReactElement, type ReactNode } from 'react';
import { EditorPreviewContext, useEditorPreview } from '../../hooks/editor/useEditorPreview';

interface PausablePreviewProviderProps {
  isPaused: boolean;
  children: ReactNode;
}

/** While `isPaused`, its children keep the previous preview, so that a covered tab does not render with the canvas. */
export function PausablePreviewProvider({ isPaused, children }: PausablePreviewProviderProps): ReactElement {
  const preview = useEditorPreview();
  const [providedPreview, setProvidedPreview] = useState(preview);
  if (!isPaused && providedPreview !== preview) setProvidedPreview(preview);

  return <EditorPreviewContext value={providedPreview}>{children}</EditorPreviewContext>;
}
