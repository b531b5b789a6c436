import type { ReactElement } from 'react';
import { usePaidGate } from '../../hooks/billing/usePaidGate';
import { Notice } from '../Notice';

/** Renders nothing for a paid user. */
export function LapsedThemesNotice(): ReactElement | null {
  const { isPaid, showPaywall } = usePaidGate();
  if (isPaid) return null;

  return (
    <Notice
      icon="star-four-points"
      title="Themes are part of Inlay Pro"
      message="Widgets you’ve placed keep working. Unlock Pro to add more or change them."
      actions={[{ label: 'Unlock Pro', onPress: () => showPaywall() }]}
    />
  );
}
