import type { Receipt, Store } from '@grief/app/src/device/abilities/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stands for the store account: a device that holds this item can restore what it names. */
const PURCHASE = 'stand-in-store';
const DAY_MS = 86_400_000;

const receiptOf = (token: string): Receipt => ({ token, finish: async () => undefined });

/** A store that takes no money. Only a server with dev/stand-ins/accounts.ts believes its receipts. */
export const standInStore: Store = {
  name: 'apple',
  plans: async (productIds) =>
    productIds.map((productId) =>
      productId.includes('year')
        ? { productId, price: '£39.99', period: 'year' }
        : { productId, price: '£4.99', period: 'month' },
    ),
  async buy({ period }, userId) {
    const token = `stand-in.${userId}.${Date.now() + (period === 'year' ? 365 : 30) * DAY_MS}`;
    await AsyncStorage.setItem(PURCHASE, token);
    return receiptOf(token);
  },
  async restore() {
    const token = await AsyncStorage.getItem(PURCHASE);
    return token ? [receiptOf(token)] : [];
  },
  watch: () => () => undefined,
};
