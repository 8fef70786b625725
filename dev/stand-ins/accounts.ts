import type { Config } from '@grief/server/config';
import type { AccountPorts, PurchaseVerifier } from '@grief/server/ports/accounts';
import type { Logger } from 'pino';

/** Believes the receipts of dev/app/store.ts, which are `stand-in.ACCOUNT.EXPIRY`. */
export const standInVerifier: PurchaseVerifier = {
  readReceipt: async (token) => (/^stand-in\.[\da-f-]{36}\.\d{13}$/.test(token) ? token : null),
  readNotification: async () => null,
  async lookUp(id) {
    const [, accountId = null, expiry] = id.split('.');
    const until = Number(expiry) > Date.now() ? new Date(Number(expiry)) : null;
    return { accountId, until, renews: false, replaces: null, acknowledge: null };
  },
};

export function devAccountPorts(_config: Config, log: Logger): AccountPorts {
  log.info('Premium is sold by a stand-in store, which takes no money.');
  return { stores: { apple: standInVerifier, google: standInVerifier }, appleIdentity: null };
}
