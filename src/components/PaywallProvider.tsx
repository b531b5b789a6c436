import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { PaywallContext, type ShowPaywall } from '../hooks/billing/usePaidGate';
import { useRuntime } from '../hooks/useRuntime';
import { useToast } from '../hooks/useToast';
import { PaywallSheet } from './PaywallSheet';

interface PaywallProviderProps {
  children: ReactNode;
}

export function PaywallProvider({ children }: PaywallProviderProps): ReactElement {
  const { widgetHost } = useRuntime().services;
  const showToast = useToast();
  const [request, setRequest] = useState<{ onUnlocked?: () => void } | null>(null);
  const showPaywall = useCallback<ShowPaywall>(onUnlocked => setRequest({ onUnlocked }), []);

  // A launch request replaces the screen that asked for the paywall.
  useEffect(() => widgetHost.subscribeToLaunchRequests(() => setRequest(null)), [widgetHost]);

  const handleUnlocked = useCallback(() => {
    setRequest(null);
    showToast('Inlay Pro is unlocked. Thank you.');
    request?.onUnlocked?.();
  }, [request, showToast]);

  return (
    <PaywallContext value={showPaywall}>
      {children}
      {request && <PaywallSheet onUnlocked={handleUnlocked} onClose={() => setRequest(null)} />}
    </PaywallContext>
  );
}
