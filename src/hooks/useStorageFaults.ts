import { useSyncExternalStore } from 'react';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

interface StorageFaults {
  damagedFileCount: number;
  hasNewerData: boolean;
  dismissDamagedFiles: () => void;
}

export function useStorageFaults(): StorageFaults {
  const { listFaults, subscribeToFaults, archiveDamagedFiles } = useRuntime().repositories.faults;
  const reportFailure = useReportFailure();
  const faults = useSyncExternalStore(subscribeToFaults, listFaults);

  return {
    damagedFileCount: faults.filter(({ cause }) => cause === 'damaged').length,
    hasNewerData: faults.some(({ cause }) => cause === 'newerVersion'),
    dismissDamagedFiles: () => void archiveDamagedFiles().catch(reportFailure),
  };
}
