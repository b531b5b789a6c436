import { useCallback } from 'react';
import type { GmailLabel } from '../../services/DeviceDataSource';
import type { Runtime } from '../../tasks/runtime';
import { type RefreshedQuery, useRefreshedQuery } from '../useRefreshedQuery';

/** The query fails if Gmail does not have the account. */
export function useGmailLabels(address: string): RefreshedQuery<readonly GmailLabel[]> {
  const listLabels = useCallback(
    async ({ services }: Runtime) => {
      const labels = await services.deviceData.listGmailLabels(address);
      if (labels === null) throw new Error(`Gmail has no labels for address "${address}"`);
      return labels;
    },
    [address],
  );
  return useRefreshedQuery(listLabels);
}
