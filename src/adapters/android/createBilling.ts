import type { Purchase } from 'react-native-iap';
import type { Billing, PurchaseOutcome, PurchaseStatus } from '../../services/Billing';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';

type Iap = typeof import('react-native-iap');

/** The id of the one-time product in the Play Console. */
const PRODUCT_ID = 'inlay_pro';
const QUERY_TIMEOUT_MS = 15_000;
const ACKNOWLEDGEMENT_RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

/** Keyed by the library's `ErrorCode`. Any other code is `failed`. */
const OUTCOMES_BY_ERROR_CODE: Readonly<Record<string, PurchaseOutcome | 'alreadyOwned'>> = {
  'user-cancelled': 'cancelled',
  'already-owned': 'alreadyOwned',
  pending: 'pending',
  'deferred-payment': 'pending',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
};

/** Loaded on first use, so that a widget refresh does not load it. */
function loadIap(): Iap {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-iap');
}

/** Resolves to null on failure. Each call connects, because the library does not reconnect after a disconnection. */
function queryStore<Result>(runQuery: (iap: Iap) => Promise<Result>): Promise<Result | null> {
  async function connectAndQuery(): Promise<Result> {
    const iap = loadIap();
    await iap.initConnection();
    return runQuery(iap);
  }
  return rejectAfterTimeout(connectAndQuery(), QUERY_TIMEOUT_MS).catch(() => null);
}

/** Google refunds a purchase that is not acknowledged within three days. Each later query starts another attempt. */
async function acknowledgePurchase(purchase: Purchase, attemptIndex = 0): Promise<void> {
  const result = await queryStore(iap => iap.finishTransaction({ purchase, isConsumable: false }));
  const retryDelayMs = ACKNOWLEDGEMENT_RETRY_DELAYS_MS[attemptIndex];
  if (result === null && retryDelayMs !== undefined) {
    setTimeout(() => acknowledgePurchase(purchase, attemptIndex + 1), retryDelayMs);
  }
}

/** Returns the status that `purchases` give, and starts to acknowledge a completed purchase. */
function processPurchases(purchases: readonly Purchase[]): PurchaseStatus {
  const proPurchases = purchases.filter(({ productId }) => productId === PRODUCT_ID);
  const completedPurchase = proPurchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!completedPurchase) {
    return proPurchases.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'notOwned';
  }
  const isAcknowledged = 'isAcknowledgedAndroid' in completedPurchase && completedPurchase.isAcknowledgedAndroid;
  if (!isAcknowledged) acknowledgePurchase(completedPurchase);
  return 'paid';
}

async function readStatus(): Promise<PurchaseStatus> {
  const purchases = await queryStore(iap => iap.getAvailablePurchases());
  return purchases ? processPurchases(purchases) : 'unreachable';
}

async function readPrice(): Promise<string | null> {
  const products = await queryStore(iap => iap.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }));
  return products?.[0]?.displayPrice ?? null;
}

/** The outcome arrives at one of two listeners, not in the result of `requestPurchase`. */
function showPurchaseDialog(iap: Iap): Promise<PurchaseOutcome | 'alreadyOwned'> {
  return new Promise(resolve => {
    const updateSubscription = iap.purchaseUpdatedListener(purchase => {
      const status = processPurchases([purchase]);
      finishDialog(status === 'notOwned' ? 'failed' : status);
    });
    const errorSubscription = iap.purchaseErrorListener(handleError);

    function finishDialog(outcome: PurchaseOutcome | 'alreadyOwned'): void {
      updateSubscription.remove();
      errorSubscription.remove();
      resolve(outcome);
    }

    function handleError({ code = 'unknown' }: { code?: string }): void {
      finishDialog(OUTCOMES_BY_ERROR_CODE[code] ?? 'failed');
    }

    iap.requestPurchase({ type: 'in-app', request: { google: { skus: [PRODUCT_ID] } } }).catch(handleError);
  });
}

export function createBilling(): Billing {
  return {
    async isPaid() {
      const status = await readStatus();
      return status === 'unreachable' ? null : status === 'paid';
    },
    isPaymentPending: async () => (await readStatus()) === 'pending',
    readPrice,
    async purchase() {
      // Reconnects, and loads the product details that the dialog needs.
      if ((await readPrice()) === null) return 'unreachable';
      const outcome = await showPurchaseDialog(loadIap()).catch(() => 'failed' as const);
      return outcome === 'alreadyOwned' ? readStatus() : outcome;
    },
    restore: readStatus,
    subscribe(listener) {
      const subscription = loadIap().purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
