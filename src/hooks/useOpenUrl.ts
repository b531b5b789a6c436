import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

export function useOpenUrl(): (url: string) => void {
  const { actionRunner } = useRuntime().services;
  const reportFailure = useReportFailure();
  return url => actionRunner.openUrl(url).catch(reportFailure);
}
