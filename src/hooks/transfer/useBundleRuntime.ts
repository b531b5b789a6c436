import { useEffect, useMemo } from 'react';
import type { Runtime } from '../../tasks/runtime';
import { createBundleRenderer } from '../../tasks/transfer/createBundleRenderer';
import type { AssetBundle } from '../../types/transfer';
import { useRuntime } from '../useRuntime';

/** The runtime with a renderer that also draws the assets of `bundle`. They are released on unmount. */
export function useBundleRuntime(bundle: AssetBundle): Runtime {
  const runtime = useRuntime();
  const bundleRuntime = useMemo(
    () => ({ ...runtime, renderer: createBundleRenderer(runtime, bundle) }),
    [runtime, bundle],
  );
  useEffect(() => () => bundleRuntime.renderer.releaseAssets([]), [bundleRuntime]);
  return bundleRuntime;
}
