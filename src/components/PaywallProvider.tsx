import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { PaywallContext, type ShowPaywall } from '../hooks/usePaidGate';
import { useToast } from '../hooks/useToast';
import { PaywallSheet } from './PaywallSheet';

interface PaywallProviderProps {
  children: ReactNode;
}

export function PaywallProvider({ children }: PaywallProviderProps): ReactElement {
  const showToast = useToast();
  const [request, setRequest] = useState<{ onUnlocked?: () => void } | null>(null);
  const showPaywall = useCallback<ShowPaywall>(onUnlocked => setRequest({ onUnlocked }), []);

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
