import { strFromU8 } from 'fflate';
import type { Runtime } from '../tasks/runtime';
import { useLoadedValue } from './useLoadedValue';
import { useReportFailure } from './useReportFailure';

async function readAssetText({ services }: Runtime, path: string): Promise<string> {
  return strFromU8(await services.assetStore.readAsset(path));
}

/** The content of a bundled text file; null while it loads. */
export function useAssetText(path: string): string | null {
  return useLoadedValue(readAssetText, path, useReportFailure()).value;
}
