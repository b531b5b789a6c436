import { removeTheme } from '../../tasks/themes/removeTheme';
import type { ThemeManifest } from '../../types/themePackage';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

/** Needs no purchase. The outcome is shown in a toast. */
export function useRemoveTheme(): (theme: ThemeManifest) => void {
  const runtime = useRuntime();
  const showToast = useToast();
  const reportFailure = useReportFailure();
  return ({ id, name }) => removeTheme(runtime, id).then(() => showToast(`Removed “${name}”`), reportFailure);
}
