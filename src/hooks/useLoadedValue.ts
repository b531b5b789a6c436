import { useEffect, useState } from 'react';
import type { Runtime } from '../tasks/runtime';
import { useRuntime } from './useRuntime';

interface LoadState<Value> {
  readonly status: 'loading' | 'loaded' | 'failed';
  /** Null unless loaded. */
  readonly value: Value | null;
}

/**
 * Calls `loadValue` on mount and whenever `key` changes. The value of an earlier key is never returned.
 * `loadValue` and `onError` must keep their identity between renders.
 */
export function useLoadedValue<Key, Value>(
  loadValue: (runtime: Runtime, key: Key) => Promise<Value>,
  key: Key,
  onError?: (error: unknown) => void,
): LoadState<Value> {
  const runtime = useRuntime();
  const [result, setResult] = useState<{ key: Key; state: LoadState<Value> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadValue(runtime, key).then(
      value => isCurrent && setResult({ key, state: { status: 'loaded', value } }),
      error => {
        if (!isCurrent) return;
        setResult({ key, state: { status: 'failed', value: null } });
        onError?.(error);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, loadValue, key, onError]);

  return result && result.key === key ? result.state : { status: 'loading', value: null };
}
