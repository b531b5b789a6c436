import { useState } from 'react';
import type { Action } from '../../types/action';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useInstalledApps } from './useInstalledApps';

interface ActionTarget {
  /** The name of the app that an `openApp` action opens, once it is known. */
  appLabel: string | undefined;
  /** Known at once for `openApp`, and after `tryAction` for the other types. */
  isMissing: boolean;
  tryAction: () => void;
}

export function useActionTarget(action: Action | null): ActionTarget {
  const { actionRunner } = useRuntime().services;
  const showToast = useToast();
  const reportFailure = useReportFailure();
  const opensApp = action?.type === 'openApp';
  const { apps } = useInstalledApps(opensApp);
  const [unhandledAction, setUnhandledAction] = useState<Action | null>(null);
  const app = opensApp ? apps?.find(({ packageName }) => packageName === action.target) : undefined;

  async function tryAction(): Promise<void> {
    if (!action) return;
    const outcome = await actionRunner.runAction(action);
    setUnhandledAction(outcome === 'targetMissing' ? action : null);
    // These two have no visible effect in the app.
    if (outcome === 'started' && action.type === 'refresh') showToast('Refreshing your widgets');
    if (outcome === 'started' && action.type === 'automationTask') showToast('Sent to your automation app');
  }

  return {
    appLabel: app?.label,
    isMissing: action !== null && (action === unhandledAction || (opensApp && apps !== null && !app)),
    tryAction: () => void tryAction().catch(reportFailure),
  };
}
