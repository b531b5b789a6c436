import type { Billing, PurchaseStatus } from '../../src/services/Billing';
import { createEmitter } from '../../src/utils/createEmitter';
import { createObservableState, type ObservableState } from './observableState';

export const OWNERSHIPS = ['notOwned', 'pending', 'paid'] as const;
export const DIALOG_OUTCOMES = ['paid', 'pending', 'cancelled', 'failed'] as const;

export interface FakeBillingState {
  /** A change is reported to subscribers at once. */
  readonly ownership: (typeof OWNERSHIPS)[number];
  /** How the store's purchase dialog ends. */
  readonly dialogOutcome: (typeof DIALOG_OUTCOMES)[number];
  readonly isReachable: boolean;
  readonly price: string;
}

export interface FakeBilling extends Billing {
  readonly state: ObservableState<FakeBillingState>;
}

export function createFakeBilling(): FakeBilling {
  const state = createObservableState<FakeBillingState>({
    ownership: 'notOwned',
    dialogOutcome: 'paid',
    isReachable: true,
    price: '€3.99',
  });
  const purchaseEmitter = createEmitter();
  state.subscribe((current, previous) => current.ownership !== previous.ownership && purchaseEmitter.emit());

  function getStatus(): PurchaseStatus {
    return state.get().isReachable ? state.get().ownership : 'unreachable';
  }

  return {
    state,
    isPaid: async () => (state.get().isReachable ? getStatus() === 'paid' : null),
    isPaymentPending: async () => getStatus() === 'pending',
    readPrice: async () => (state.get().isReachable ? state.get().price : null),
    async purchase() {
      if (getStatus() !== 'notOwned') return getStatus();
      const { dialogOutcome } = state.get();
      if (dialogOutcome === 'paid' || dialogOutcome === 'pending') state.update({ ownership: dialogOutcome });
      return dialogOutcome;
    },
    restore: async () => getStatus(),
    subscribe: purchaseEmitter.subscribe,
  };
}
