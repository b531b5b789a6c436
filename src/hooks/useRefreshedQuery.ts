import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Runtime } from '../tasks/runtime';
import { useIsAppActive } from './useIsAppActive';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

export interface RefreshedQuery<Value> {
  /** Null until the first read succeeds. */
  readonly value: Value | null;
  /** Whether the last read failed. */
  readonly hasFailed: boolean;
  reload(): void;
  /** Runs `command`, then reads again. Never rejects: a failure is shown in a toast, and resolves to undefined. */
  runCommand<Result>(command: () => Promise<Result>): Promise<Result | undefined>;
}

/**
 * Reads state that lives outside the store while the screen is visible: on entry, after each widget refresh, and every
 * `pollIntervalMs` if given. `readValue` must keep its identity between renders.
 */
export function useRefreshedQuery<Value>(
  readValue: (runtime: Runtime) => Promise<Value>,
  pollIntervalMs?: number,
): RefreshedQuery<Value> {
  const runtime = useRuntime();
  const reportFailure = useReportFailure();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<{ value: Value | null; hasFailed: boolean }>({ value: null, hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount(count => count + 1), []);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let latestRead: Promise<Value> | null = null;
    const updateValue = (): void => {
      const read = readValue(runtime);
      latestRead = read;
      read.then(
        value => read === latestRead && setState({ value, hasFailed: false }),
        () => read === latestRead && setState(previous => ({ ...previous, hasFailed: true })),
      );
    };

    updateValue();
    const unsubscribe = runtime.widgetRefresher.subscribe(updateValue);
    const timer = pollIntervalMs === undefined ? undefined : setInterval(updateValue, pollIntervalMs);
    return () => {
      latestRead = null;
      unsubscribe();
      clearInterval(timer);
    };
  }, [isFocused, isAppActive, readValue, pollIntervalMs, reloadCount, runtime]);

  return {
    ...state,
    reload,
    runCommand: command =>
      command()
        .catch(error => void reportFailure(error))
        .finally(reload),
  };
}
