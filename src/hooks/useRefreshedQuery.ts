import { useMemo } from 'react';
import type { Runtime } from '../tasks/runtime';
import type { Unsubscribe } from '../types/subscription';
import { useLiveQuery, type LiveQuery, type LiveSource } from './useLiveQuery';
import { useReportFailure } from './useReportFailure';

export interface RefreshedQuery<Value> extends LiveQuery<Value> {
  /** Runs `command`, then reads again. Never rejects: a failure is shown in a toast, and resolves to undefined. */
  runCommand<Result>(command: () => Promise<Result>): Promise<Result | undefined>;
}

function startPolling(listener: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(listener, intervalMs);
  return () => clearInterval(timer);
}

/**
 * Reads state that lives outside the store while the screen is visible: on entry, after each widget refresh, and every
 * `pollIntervalMs` if given. `readValue` must keep its identity between renders.
 */
export function useRefreshedQuery<Value>(
  readValue: (runtime: Runtime) => Promise<Value>,
  pollIntervalMs?: number,
): RefreshedQuery<Value> {
  const reportFailure = useReportFailure();
  const source = useMemo<LiveSource<Value>>(
    () => ({
      readValue,
      subscribe: ({ widgetRefresher }, listener) => [
        widgetRefresher.subscribe(listener),
        ...(pollIntervalMs === undefined ? [] : [startPolling(listener, pollIntervalMs)]),
      ],
    }),
    [readValue, pollIntervalMs],
  );
  const query = useLiveQuery(source);

  return {
    ...query,
    runCommand: command =>
      command()
        .catch(error => void reportFailure(error))
        .finally(query.reload),
  };
}
