import { useCallback, useEffect, useState } from 'react';
import type { Runtime } from '../tasks/runtime';
import type { Unsubscribe } from '../types/subscription';
import { useIsAppActive } from './useIsAppActive';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useRuntime } from './useRuntime';

export interface LiveSource<Value> {
  readValue(runtime: Runtime): Promise<Value>;
  /** Subscribes `listener` to everything that can change the value. */
  subscribe(runtime: Runtime, listener: () => void): readonly Unsubscribe[];
}

export interface LiveQuery<Value> {
  /** Null until the first read succeeds. */
  readonly value: Value | null;
  /** Whether the last read failed. */
  readonly hasFailed: boolean;
  reload(): void;
}

/**
 * Reads `source` when the screen becomes visible and on each notification, but not while the screen is covered or the
 * app is in the background. `source` and `onError` must keep their identity between renders.
 */
export function useLiveQuery<Value>(source: LiveSource<Value>, onError?: (error: unknown) => void): LiveQuery<Value> {
  const runtime = useRuntime();
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<Omit<LiveQuery<Value>, 'reload'>>({ value: null, hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount(count => count + 1), []);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let readCount = 0;
    // Reads can settle out of order. The result of a read with a lower index than this is discarded.
    let minReadIndex = 0;

    async function updateValue(): Promise<void> {
      const readIndex = readCount++;
      const [result] = await Promise.allSettled([source.readValue(runtime)]);
      if (readIndex < minReadIndex) return;
      minReadIndex = readIndex;
      if (result.status === 'fulfilled') return setState({ value: result.value, hasFailed: false });
      setState(previous => ({ ...previous, hasFailed: true }));
      onError?.(result.reason);
    }

    void updateValue();
    const subscriptions = source.subscribe(runtime, updateValue);
    return () => {
      minReadIndex = Infinity;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [isFocused, isAppActive, source, onError, reloadCount, runtime]);

  return { ...state, reload };
}
