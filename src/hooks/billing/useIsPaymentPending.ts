import { useLiveQuery, type LiveSource } from '../useLiveQuery';

const PENDING_PAYMENT_SOURCE: LiveSource<boolean> = {
  readValue: ({ services }) => services.billing.isPaymentPending(),
  subscribe: ({ services }, listener) => [services.billing.subscribe(listener)],
};

export function useIsPaymentPending(): boolean {
  return useLiveQuery(PENDING_PAYMENT_SOURCE).value ?? false;
}
