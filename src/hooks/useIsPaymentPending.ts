import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';
import { useRuntime } from './useRuntime';

export function useIsPaymentPending(): boolean {
  const { billing } = useRuntime().services;
  const isAppActive = useIsAppActive();
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    if (!isAppActive) return;
    const queryStore = (): void => void billing.isPaymentPending().then(setIsPending);
    queryStore();
    return billing.subscribe(queryStore);
  }, [billing, isAppActive]);

  return isPending;
}
