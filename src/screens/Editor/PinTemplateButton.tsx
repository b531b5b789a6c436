import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DraftSaverContext } from '../../hooks/editor/useDraftSaver';
import { useRequiredContext } from '../../hooks/useRequiredContext';

/** Saves the draft, then asks the launcher to place it. */
export function PinTemplateButton(): ReactElement {
  const { isSaving, saveAndPin } = useRequiredContext(DraftSaverContext, 'DraftSaverContext');
  return <Button label="Add to home screen" icon="home-plus-outline" isDisabled={isSaving} onPress={saveAndPin} />;
}
