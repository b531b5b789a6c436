import { useCallback } from 'react';
import { describeFailure } from './describeFailure';
import { useToast } from './useToast';

/** A rejection handler for commands, which shows the cause in a toast. */
export function useReportFailure(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(error => showToast(describeFailure(error)), [showToast]);
}
