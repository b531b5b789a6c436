import { useMemo } from 'react';
import { createPreviewContext } from '../../../engine/expression/evaluationContext';
import { getLayerFieldEnvironment, type FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { useDraftTemplate } from '../../../hooks/editor/useEditorState';

/** What the fields of a layer can read. It keeps its identity across edits that change no declaration. */
export function useFieldEnvironment(layerId: string | null): FieldEnvironment {
  const { snapshot, size } = useEditorPreview();
  const { scope, context } = getLayerFieldEnvironment(useDraftTemplate(), layerId, snapshot, size);
  const { widthDp, heightDp } = context.widgetSize;

  return useMemo(
    () => ({ scope, context: createPreviewContext(snapshot, { widthDp, heightDp }, scope) }),
    [scope, snapshot, widthDp, heightDp],
  );
}
