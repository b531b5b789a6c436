import { strFromU8 } from 'fflate';
import { useEffect, useState } from 'react';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

/** The content of a bundled text file; null while it loads. */
export function useAssetText(path: string): string | null {
  const { assetStore } = useRuntime().services;
  const reportFailure = useReportFailure();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    assetStore.readAsset(path).then(bytes => setText(strFromU8(bytes)), reportFailure);
  }, [assetStore, path, reportFailure]);

  return text;
}
