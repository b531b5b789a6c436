import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';
import { usePaidGate } from './usePaidGate';
import { useRuntime } from './useRuntime';

/** Null for a paid user and for an empty slot. A covered screen loads nothing, so no consent form opens over another. */
export function useAdBanner(): { Banner: ComponentType } | null {
  const { adSlot } = useRuntime().services;
  const { isPaid } = usePaidGate();
  const isFocused = useIsFocused();
  const [slot, setSlot] = useState<{ Banner: ComponentType } | null>(null);

  useEffect(() => {
    if (isFocused && !isPaid) adSlot.loadBanner().then(Banner => setSlot(Banner && { Banner }));
  }, [adSlot, isFocused, isPaid]);

  return isPaid ? null : slot;
}
