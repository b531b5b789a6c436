import * as iapModule from 'react-native-iap';
import { createBilling } from './createBilling';

jest.mock('react-native-iap', () => ({
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const { ErrorCode } = jest.requireActual('../../../node_modules/react-native-iap/src/types');
const iap = jest.mocked(iapModule);
const billing = createBilling();
const updateListeners = new Set();
const errorListeners = new Set();

function createPurchase(changes = {}) {
  return { productId: 'inlay_pro', purchaseState: 'purchased', isAcknowledgedAndroid: false, ...changes };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function endDialogWith(listeners, event) {
  iap.requestPurchase.mockImplementation(async () => listeners.forEach(listener => listener(event)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  updateListeners.clear();
  errorListeners.clear();
  iap.fetchProducts.mockResolvedValue([{ id: 'inlay_pro', displayPrice: '39,00 kr' }]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockImplementation(listener => addListener(updateListeners, listener));
  iap.purchaseErrorListener.mockImplementation(listener => addListener(errorListeners, listener));
});

afterEach(() => jest.clearAllTimers());

describe('status', () => {
  test.each([
    ['paid', [createPurchase()]],
    ['paid', [createPurchase({ purchaseState: 'pending' }), createPurchase()]],
    ['pending', [createPurchase({ purchaseState: 'pending' })]],
    ['notOwned', [createPurchase({ purchaseState: 'unknown' })]],
    ['notOwned', [createPurchase({ productId: 'other' })]],
    ['notOwned', []],
  ])('is %s for the purchases %j', async (expectedStatus, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.restore()).toBe(expectedStatus);
    expect(await billing.isPaid()).toBe(expectedStatus === 'paid');
    expect(await billing.isPaymentPending()).toBe(expectedStatus === 'pending');
  });

  test.each(['initConnection', 'getAvailablePurchases'])('is unknown if %s fails', async name => {
    iap[name].mockRejectedValue(new Error('service-disconnected'));
    expect(await billing.isPaid()).toBeNull();
  });

  test('is unreachable if the store never answers', async () => {
    iap.getAvailablePurchases.mockReturnValue(new Promise(() => {}));
    const status = billing.restore();
    await jest.runAllTimersAsync();
    expect(await status).toBe('unreachable');
  });
});

describe('price', () => {
  test('is the text that the store formats', async () => {
    expect(await billing.readPrice()).toBe('39,00 kr');
  });

  test('is null if the store does not offer the product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    expect(await billing.readPrice()).toBeNull();
  });
});

describe('acknowledgement', () => {
  async function restoreAndRunTimers(purchase) {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    const status = await billing.restore();
    await jest.runAllTimersAsync();
    return status;
  }

  test('does not consume the purchase', async () => {
    await restoreAndRunTimers(createPurchase());
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: createPurchase(), isConsumable: false }]]);
  });

  test.each([{ isAcknowledgedAndroid: true }, { purchaseState: 'pending' }])('is skipped for %j', async changes => {
    await restoreAndRunTimers(createPurchase(changes));
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('is retried until it succeeds', async () => {
    iap.finishTransaction.mockRejectedValueOnce(new Error('network-error'));
    await restoreAndRunTimers(createPurchase());
    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test('does not withhold Pro if every attempt fails', async () => {
    iap.finishTransaction.mockRejectedValue(new Error('network-error'));
    expect(await restoreAndRunTimers(createPurchase())).toBe('paid');
    expect(iap.finishTransaction).toHaveBeenCalledTimes(4);
  });
});

describe('purchase', () => {
  test('requests the one-time product', async () => {
    endDialogWith(updateListeners, createPurchase());
    expect(await billing.purchase()).toBe('paid');
    expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'in-app', request: { google: { skus: ['inlay_pro'] } } });
  });

  test('is acknowledged', async () => {
    endDialogWith(updateListeners, createPurchase());
    await billing.purchase();
    await jest.runAllTimersAsync();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('is pending for a delayed payment', async () => {
    endDialogWith(updateListeners, createPurchase({ purchaseState: 'pending' }));
    expect(await billing.purchase()).toBe('pending');
  });

  test.each([
    ['UserCancelled', 'cancelled'],
    ['Pending', 'pending'],
    ['DeferredPayment', 'pending'],
    ['NetworkError', 'unreachable'],
    ['NotPrepared', 'unreachable'],
    ['ServiceDisconnected', 'unreachable'],
    ['ServiceError', 'unreachable'],
    ['ServiceTimeout', 'unreachable'],
    ['BillingUnavailable', 'failed'],
  ])('maps ErrorCode.%s to %s', async (codeName, expectedOutcome) => {
    endDialogWith(errorListeners, { code: ErrorCode[codeName] });
    expect(await billing.purchase()).toBe(expectedOutcome);
  });

  test('restores a product that is already owned', async () => {
    endDialogWith(errorListeners, { code: ErrorCode.AlreadyOwned });
    iap.getAvailablePurchases.mockResolvedValue([createPurchase()]);
    expect(await billing.purchase()).toBe('paid');
  });

  test('fails if the request is rejected', async () => {
    iap.requestPurchase.mockRejectedValue(new Error('No activity'));
    expect(await billing.purchase()).toBe('failed');
  });

  test('opens no dialog without a connection', async () => {
    iap.initConnection.mockRejectedValue(new Error('init-connection'));
    expect(await billing.purchase()).toBe('unreachable');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('removes its listeners', async () => {
    endDialogWith(errorListeners, { code: ErrorCode.UserCancelled });
    await billing.purchase();
    expect([...updateListeners, ...errorListeners]).toEqual([]);
  });
});

test('a subscriber is notified of purchases until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  updateListeners.forEach(updateListener => updateListener(createPurchase()));
  unsubscribe();
  updateListeners.forEach(updateListener => updateListener(createPurchase()));
  expect(listener).toHaveBeenCalledTimes(1);
});
