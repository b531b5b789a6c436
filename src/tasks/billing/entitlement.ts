import type { PurchaseOutcome, PurchaseStatus } from '../../services/Billing';
import type { Entitlement } from '../../types/settings';
import type { Runtime } from '../runtime';

function createEntitlement({ services }: Runtime, paid: boolean): Entitlement {
  return { paid, verifiedAt: new Date(services.clock.getNowMs()).toISOString() };
}

async function grantEntitlement(runtime: Runtime): Promise<void> {
  await runtime.repositories.entitlement.update(() => createEntitlement(runtime, true));
}

/** Stores the store's answer. An unreachable store changes nothing. Rejects if the write fails. */
export async function verifyEntitlement(runtime: Runtime): Promise<void> {
  const { repositories, services } = runtime;
  const entitlementBeforeQuery = await repositories.entitlement.read();
  const isPaid = await services.billing.isPaid();

  if (isPaid) {
    await grantEntitlement(runtime);
  } else if (isPaid === false && entitlementBeforeQuery.paid) {
    // A purchase that was stored during the query is newer than its answer.
    await repositories.entitlement.update(entitlement =>
      entitlement === entitlementBeforeQuery ? createEntitlement(runtime, false) : entitlement,
    );
  }
}

/** Rejects only if a completed purchase cannot be stored; `verifyEntitlement` then stores it later. */
export async function purchasePro(runtime: Runtime): Promise<PurchaseOutcome> {
  const outcome = await runtime.services.billing.purchase();
  if (outcome === 'paid') await grantEntitlement(runtime);
  return outcome;
}

/** Rejects only if the restored purchase cannot be stored. */
export async function restorePro(runtime: Runtime): Promise<PurchaseStatus> {
  const status = await runtime.services.billing.restore();
  if (status === 'paid') await grantEntitlement(runtime);
  return status;
}
