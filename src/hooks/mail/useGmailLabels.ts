import { useEffect, useState } from 'react';
import type { GmailLabel } from '../../services/DeviceDataSource';
import { useRuntime } from '../useRuntime';

type LabelsResult = readonly GmailLabel[] | 'loading' | 'unreadable';

export interface GmailLabelsState {
  readonly labels: LabelsResult;
  reloadLabels(): void;
}

export function useGmailLabels(address: string): GmailLabelsState {
  const { deviceData } = useRuntime().services;
  const [labels, setLabels] = useState<LabelsResult>('loading');

  useEffect(() => {
    if (labels !== 'loading') return;
    deviceData.listGmailLabels(address).then(
      gmailLabels => setLabels(gmailLabels ?? 'unreadable'),
      () => setLabels('unreadable'),
    );
  }, [labels, address, deviceData]);

  return { labels, reloadLabels: () => setLabels('loading') };
}
