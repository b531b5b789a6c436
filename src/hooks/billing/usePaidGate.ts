import { createContext, useCallback } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { useStoredData } from '../useStoredData';

/** Opens the paywall. `onUnlocked` runs after a purchase or restore. */
export type ShowPaywall = (onUnlocked?: () => void) => void;

export const PaywallContext = createContext<ShowPaywall | null>(null);

interface PaidGate {
  isPaid: boolean;
  /** Runs `command` at once for a paid user. Otherwise opens the paywall, and runs it once Pro is unlocked. */
  runIfPaid: (command: () => void) => void;
  showPaywall: ShowPaywall;
}

/** The only function that decides whether a paid feature may be used. */
export function usePaidGate(): PaidGate {
  const isPaid = useStoredData('entitlement').paid;
  const showPaywall = useRequiredContext(PaywallContext, 'PaywallContext');
  const runIfPaid = useCallback(
    (command: () => void) => (isPaid ? command() : showPaywall(command)),
    [isPaid, showPaywall],
  );
  return { isPaid, runIfPaid, showPaywall };
}
