import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { PermissionChips } from '../../../components/PermissionChips';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import type { Dependencies } from '../../../types/dependencies';

interface ResultNotesProps {
  /** Those of one field. */
  dependencies: Dependencies;
}

function ExampleNote({ dependencies }: ResultNotesProps): ReactElement | null {
  const { exampleSources } = useEditorPreview();
  const hasExampleLocation = exampleSources.has('locations');
  if (!hasExampleLocation && !(exampleSources.has('weather') && dependencies.sources.has('weather'))) return null;

  return (
    <AppText variant="caption" color="textHint">
      {hasExampleLocation ? 'An example until you add a place.' : 'An example until your widget gets its forecast.'}
    </AppText>
  );
}

/** Why a field's result is `--` or an example. Each note mounts only if needed, since it renders with every edit. */
export function ResultNotes({ dependencies }: ResultNotesProps): ReactElement {
  return (
    <>
      {dependencies.locationReferences.size > 0 && <ExampleNote dependencies={dependencies} />}
      {dependencies.permissions.size > 0 && <PermissionChips permissions={dependencies.permissions} />}
    </>
  );
}
