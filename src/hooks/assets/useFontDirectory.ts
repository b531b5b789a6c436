import { chooseFontDirectory, scanFontDirectory, type FontScanResult } from '../../tasks/assets/scanFontDirectory';
import type { Runtime } from '../../tasks/runtime';
import type { FontDirectoryState } from '../../types/fontDirectory';
import { formatCount } from '../../utils/formatCount';
import { useExclusiveCommand } from '../useExclusiveCommand';
import { useRefreshedQuery, type RefreshedQuery } from '../useRefreshedQuery';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

export interface FontDirectoryControls {
  readonly isScanning: boolean;
  chooseDirectory(): void;
  rescanDirectory(): void;
}

function readFontDirectory({ repositories }: Runtime): Promise<FontDirectoryState> {
  return repositories.fontDirectory.read();
}

function describeScan(result: FontScanResult): string {
  if (result.type === 'noDirectory') return 'Choose a fonts folder first.';
  if (result.type === 'unavailable') return 'Inlay can’t open your fonts folder. Your fonts still work.';
  const { addedFontCount, problemCount } = result;
  const addition = addedFontCount > 0 ? `${formatCount(addedFontCount, 'font')} added.` : 'No new fonts found.';
  return problemCount > 0 ? `${addition} ${formatCount(problemCount, 'file')} couldn’t be used.` : addition;
}

/** Each command reports its outcome in a toast. */
export function useFontDirectory(): FontDirectoryControls & { readonly query: RefreshedQuery<FontDirectoryState> } {
  const runtime = useRuntime();
  const showToast = useToast();
  const query = useRefreshedQuery(readFontDirectory);
  const { isRunning, runExclusively } = useExclusiveCommand();

  async function runScan(scan: (runtime: Runtime) => Promise<FontScanResult | null>): Promise<void> {
    const result = await query.runCommand(() => scan(runtime));
    if (result) showToast(describeScan(result));
  }

  return {
    query,
    isScanning: isRunning,
    chooseDirectory: () => runExclusively(() => runScan(chooseFontDirectory)),
    rescanDirectory: () => runExclusively(() => runScan(scanFontDirectory)),
  };
}
