import { useEffect, useState } from 'react';
import { createAppStore, mirrorRepositories, type AppStore } from '../store/createAppStore';
import type { Runtime } from '../tasks/runtime';

/** Null while the stored data loads. Throws to the error boundary if it cannot be read. */
export function useAppStore({ repositories, widgetRefresher }: Runtime): AppStore | null {
  const [result, setResult] = useState<{ store: AppStore } | { error: unknown } | null>(null);
  const store = result && 'store' in result ? result.store : null;

  useEffect(() => {
    createAppStore(repositories).then(
      createdStore => setResult({ store: createdStore }),
      error => setResult({ error }),
    );
  }, [repositories]);

  useEffect(() => {
    if (store) return mirrorRepositories(store, repositories, widgetRefresher.refreshAfterChange);
  }, [store, repositories, widgetRefresher]);

  if (result && 'error' in result) throw result.error;
  return store;
}
