import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { useEditorSelector } from '../../hooks/editor/useEditorState';

/** Says before the first edit that Save will ask for Pro. */
export function LapsedThemeChip(): ReactElement | null {
  const isThemeTemplate = useEditorSelector(state => state.draft.template.source === 'theme');
  const { isPaid, showPaywall } = usePaidGate();
  if (isPaid || !isThemeTemplate) return null;

  return <Chip label="Saving changes needs Pro" icon="star-four-points" variant="warning" onPress={showPaywall} />;
}
