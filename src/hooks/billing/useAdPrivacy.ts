import { useEffect, useState } from 'react';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { usePaidGate } from './usePaidGate';

interface AdPrivacy {
  /** False for a paid user, who sees no ads. */
  hasPrivacyOptions: boolean;
  showPrivacyOptions: () => void;
}

export function useAdPrivacy(): AdPrivacy {
  const { adSlot } = useRuntime().services;
  const { isPaid } = usePaidGate();
  const reportFailure = useReportFailure();
  const [isRequired, setIsRequired] = useState(false);

  useEffect(() => {
    if (!isPaid) adSlot.isPrivacyOptionsRequired().then(setIsRequired);
  }, [adSlot, isPaid]);

  return {
    hasPrivacyOptions: isRequired && !isPaid,
    showPrivacyOptions: () => void adSlot.showPrivacyOptions().catch(reportFailure),
  };
}
