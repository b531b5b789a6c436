import { useState } from 'react';
import type { PurchaseProblem } from '../../constants/purchaseTexts';
import type { PurchaseOutcome } from '../../services/Billing';
import { purchasePro, restorePro } from '../../tasks/billing/entitlement';
import type { Runtime } from '../../tasks/runtime';
import { useRuntime } from '../useRuntime';

const PURCHASE_TASKS = { purchase: purchasePro, restore: restorePro } satisfies Record<
  string,
  (runtime: Runtime) => Promise<PurchaseOutcome>
>;

type PurchaseCommand = keyof typeof PURCHASE_TASKS;
export type PurchaseResult = PurchaseProblem | 'paid' | 'cancelled';

interface PurchaseApi {
  runningCommand: PurchaseCommand | null;
  /** Never rejects. */
  runCommand: (command: PurchaseCommand) => Promise<PurchaseResult>;
}

export function usePurchase(): PurchaseApi {
  const runtime = useRuntime();
  const [runningCommand, setRunningCommand] = useState<PurchaseCommand | null>(null);

  return {
    runningCommand,
    async runCommand(command) {
      setRunningCommand(command);
      const result = await PURCHASE_TASKS[command](runtime).catch(() => 'notStored' as const);
      setRunningCommand(null);
      return result;
    },
  };
}
