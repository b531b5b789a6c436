import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';
import { useRuntime } from '../useRuntime';
import { usePaidGate } from './usePaidGate';

/** Null for a paid user and for an empty slot. A covered screen loads nothing, so no consent form opens over another. */
export function useAdBanner(): { Banner: ComponentType } | null {
  const { adSlot, billing } = useRuntime().services;
  const { isPaid } = usePaidGate();
  const isFocused = useIsFocused();
  const [slot, setSlot] = useState<{ Banner: ComponentType } | null>(null);

  useEffect(() => {
    if (!isFocused || isPaid) return;
    let isCurrent = true;

    async function loadSlot(): Promise<void> {
      // After a reinstallation, only the store knows of the purchase.
      if ((await billing.isPaid()) || !isCurrent) return;
      const Banner = await adSlot.loadBanner();
      setSlot(Banner && { Banner });
    }

    void loadSlot();
    return () => {
      isCurrent = false;
    };
  }, [adSlot, billing, isFocused, isPaid]);

  return isPaid ? null : slot;
}
