import { EventEmitter } from 'node:events';
import * as iap from 'expo-iap';
import { beforeEach, expect, test, vi } from 'vitest';
import { store } from '../../app/src/device/phone/store';

const events = new EventEmitter();
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-iap', () => {
  const listen = (name) => (hear) => (events.on(name, hear), { remove: () => events.off(name, hear) });
  return {
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
      AlreadyOwned: 'already-owned',
    },
    purchaseUpdatedListener: listen('bought'),
    purchaseErrorListener: listen('failed'),
    initConnection: async () => true,
    fetchProducts: vi.fn(),
    requestPurchase: vi.fn(),
    getAvailablePurchases: vi.fn(),
    finishTransaction: vi.fn(),
  };
});
beforeEach(() => void vi.resetAllMocks());

const plan = { productId: 'premium_monthly', offerToken: 'base' };
const purchase = { productId: 'premium_monthly', purchaseState: 'purchased', purchaseToken: 'token' };

function buyWith(event, payload) {
  iap.requestPurchase.mockImplementation(async () => events.emit(event, payload));
  return store.buy(plan, 'user-id');
}

test("plans carry each store's standing price, not a trial's", async () => {
  const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const quarterly = { formattedPrice: '12,99 €', billingPeriod: 'P3M' };
  const subscriptionOffers = [
    offer('trial', { formattedPrice: 'Free', billingPeriod: 'P1W' }, quarterly),
    offer('base', quarterly),
  ];
  iap.fetchProducts.mockResolvedValue([
    { id: 'a', platform: 'android', subscriptionOffers },
    {
      id: 'b',
      platform: 'ios',
      displayPrice: '£39.99',
      subscriptionPeriodNumberIOS: '1',
      subscriptionPeriodUnitIOS: 'year',
    },
  ]);
  expect(await store.plans(['a', 'b'])).toEqual([
    { productId: 'a', price: '12,99 €', period: '3 months', offerToken: 'base' },
    { productId: 'b', price: '£39.99', period: 'year' },
  ]);
});

test('a purchase names the account, and is not finished until the app says so', async () => {
  const receipt = await buyWith('bought', purchase);
  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'user-id' },
    google: { obfuscatedAccountId: 'user-id', subscriptionOffers: [{ offerToken: 'base' }] },
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await receipt.finish();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase });
});

test('a purchase that is cancelled, waiting, already owned or failed is told apart', async () => {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  expect(await buyWith('failed', { code: 'user-cancelled' })).toBe('cancelled');
  expect(await buyWith('failed', { code: 'deferred-payment' })).toBe('pending');
  expect(await buyWith('bought', { ...purchase, purchaseState: 'pending' })).toBe('pending');
  expect(await buyWith('failed', { code: 'already-owned' })).toMatchObject({ token: 'token' });
  await expect(buyWith('failed', { code: 'network-error' })).rejects.toEqual({ code: 'network-error' });
  expect(events.eventNames()).toEqual([]);
});
