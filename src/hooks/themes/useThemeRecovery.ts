import { useEffect } from 'react';
import { reconcileThemeContent } from '../../tasks/themes/reconcileThemeContent';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';

/** On mount, removes what an interrupted installation or removal left behind. */
export function useThemeRecovery(): void {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  useEffect(() => void reconcileThemeContent(runtime).catch(reportFailure), [runtime, reportFailure]);
}
