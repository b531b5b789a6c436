import type { Unsubscribe } from '../types/subscription';

/** `notOwned` includes a refunded purchase. `unreachable` says nothing about ownership. */
export type PurchaseStatus = 'paid' | 'pending' | 'notOwned' | 'unreachable';

export type PurchaseOutcome = PurchaseStatus | 'cancelled' | 'failed';

/** The one-time purchase of Inlay Pro. No method rejects, and only screens call them. */
export interface Billing {
  /** Null if the store is unreachable. */
  isPaid(): Promise<boolean | null>;
  /** Whether the store is waiting for a delayed payment, such as cash. */
  isPaymentPending(): Promise<boolean>;
  /** Formatted by the store, in the user's currency. Null if the store is unreachable or does not offer the product. */
  readPrice(): Promise<string | null>;
  /** Shows the store's purchase dialog. A product that is already owned is restored. */
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseStatus>;
  /** `listener` is called when the store reports a purchase, including one that was pending. */
  subscribe(listener: () => void): Unsubscribe;
}
