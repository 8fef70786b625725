import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Plan, Receipt, Store } from '../abilities/accounts';

const UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function periodOf(count: number, unit: string): string {
  return count === 1 ? unit : `${count} ${unit}s`;
}

/** The standing price. An introductory offer has a phase before that one, and is not shown. */
function plansOf(product: ProductSubscription): Plan[] {
  const productId = product.id;
  if (product.platform === 'ios') {
    const {
      displayPrice: price,
      subscriptionPeriodNumberIOS: count,
      subscriptionPeriodUnitIOS: unit,
    } = product;
    return unit ? [{ productId, price, period: periodOf(Number(count), unit) }] : [];
  }
  return product.subscriptionOffers.flatMap(({ pricingPhasesAndroid, offerTokenAndroid: offerToken }) => {
    const [phase, later] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
    const unit = UNITS[letter];
    if (!phase || later || !unit || !offerToken) return [];
    return { productId, price: phase.formattedPrice, period: periodOf(Number(count), unit), offerToken };
  });
}

function receiptsOf(purchases: Purchase[]): Receipt[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseState === 'purchased' && purchase.purchaseToken
      ? { token: purchase.purchaseToken, finish: async () => void (await finishTransaction({ purchase })) }
      : [],
  );
}

const owned = async (): Promise<Receipt[]> => receiptsOf(await getAvailablePurchases());

/** The outcome comes through listeners, not from the request. */
function purchase({ productId: sku, offerToken }: Plan, userId: string): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener((bought) => bought.productId === sku && resolve(bought), {
        // Buying what one already has delivers the old transaction again.
        dedupeTransactionIOS: false,
      }),
      purchaseErrorListener(reject),
    );
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    const request = {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
    };
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

export const store: Store = {
  name: Platform.OS === 'ios' ? 'apple' : 'google',
  async plans(skus) {
    await initConnection();
    return (((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[]).flatMap(plansOf);
  },
  async buy(plan, userId) {
    await initConnection();
    try {
      return receiptsOf([await purchase(plan, userId)])[0] ?? 'pending';
    } catch (error) {
      const { code } = error as { code?: ErrorCode };
      if (code === ErrorCode.UserCancelled) return 'cancelled';
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
      const [earlier] = code === ErrorCode.AlreadyOwned ? await owned() : [];
      if (earlier) return earlier;
      throw error;
    }
  },
  async restore() {
    await initConnection();
    await restorePurchases();
    return owned();
  },
  watch(hear) {
    const listener = purchaseUpdatedListener((bought) => receiptsOf([bought]).forEach(hear));
    // A phone that cannot reach its store has nothing to hand over.
    initConnection()
      .then(owned)
      .then(
        (receipts) => receipts.forEach(hear),
        () => undefined,
      );
    return () => listener.remove();
  },
};
