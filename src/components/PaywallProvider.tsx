import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { PaywallContext, type ShowPaywall } from '../hooks/usePaidGate';
import { PaywallSheet } from './PaywallSheet';

interface PaywallProviderProps {
  children: ReactNode;
}

export function PaywallProvider({ children }: PaywallProviderProps): ReactElement {
  const [request, setRequest] = useState<{ onUnlocked: () => void } | null>(null);
  const showPaywall = useCallback<ShowPaywall>(onUnlocked => setRequest({ onUnlocked }), []);

  const handleUnlocked = (): void => {
    setRequest(null);
    request?.onUnlocked();
  };

  return (
    <PaywallContext value={showPaywall}>
      {children}
      {request && <PaywallSheet onUnlocked={handleUnlocked} onClose={() => setRequest(null)} />}
    </PaywallContext>
  );
}
