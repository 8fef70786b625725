import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import * as z from 'zod';
import type { PurchaseVerifier } from '../ports/accounts';
import type { ConfigWith, Fetch } from './vendor';

export const APP_STORE_SETTINGS = [
  'PHONE_APP_ID',
  'APP_STORE_APP_ID',
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_KEY',
  'APP_STORE_ROOT_CERTIFICATE',
] as const;
type Settings = ConfigWith<typeof APP_STORE_SETTINGS>;

/** App Review buys in the sandbox. The library's other two environments accept unsigned receipts. */
const HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** Apple's other 404s mean "ask again later" or a wrong setting, and must not end anyone's premium. */
const NO_SUCH_PURCHASE: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

const Notification = z.object({ signedPayload: z.string() });

/** One of Apple's environments. Its readers throw for whatever was not signed for it. */
function connect(config: Settings, send: Fetch, environment: keyof typeof HOSTS): PurchaseVerifier {
  // The library's own requests never time out.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, , headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
    ): Promise<never> {
      return send(`${HOSTS[environment]}${path}?${query}`, { method, headers }) as Promise<never>;
    }
  }
  const { PHONE_APP_ID: bundleId, APP_STORE_ROOT_CERTIFICATE: root } = config;
  const key = String(config.APP_STORE_KEY.export({ type: 'pkcs8', format: 'pem' }));
  const client = new Client(key, config.APP_STORE_KEY_ID, config.APP_STORE_ISSUER_ID, bundleId, environment);
  // No revocation check: a receipt only names a subscription, and what that grants is asked of Apple itself.
  const verifier = new SignedDataVerifier([root], false, environment, bundleId, config.APP_STORE_APP_ID);

  const readReceipt = async (token: string): Promise<string> =>
    `${environment}:${(await verifier.verifyAndDecodeTransaction(token)).originalTransactionId}`;

  return {
    readReceipt,
    async readNotification(body) {
      const { data } = await verifier.verifyAndDecodeNotification(Notification.parse(body).signedPayload);
      return { id: data?.signedTransactionInfo ? await readReceipt(data.signedTransactionInfo) : null };
    },
    async lookUp(id) {
      const statuses = await client.getAllSubscriptionStatuses(id).catch((error: unknown) => {
        if (!(error instanceof APIException)) throw error;
        if (!NO_SUCH_PURCHASE.includes(error.apiError))
          throw Object.assign(error, { code: error.apiError ?? error.httpStatusCode });
      });
      const latest = statuses?.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === id);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

      const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      if (!config.PREMIUM_PRODUCTS.includes(transaction.productId ?? '')) return null;
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      const until =
        (latest.status === Status.ACTIVE && transaction.expiresDate) ||
        (latest.status === Status.BILLING_GRACE_PERIOD && renewal.gracePeriodExpiresDate);
      return {
        accountId: transaction.appAccountToken ?? null,
        until: until ? new Date(until) : null,
        renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
        replaces: null,
        acknowledge: null,
      };
    },
  };
}

/** A subscription's id is its environment and its original transaction: `Production:2000000123`. */
export function appStore(config: Settings, send: Fetch): PurchaseVerifier {
  const production = connect(config, send, Environment.PRODUCTION);
  const sandbox = connect(config, send, Environment.SANDBOX);
  const inEither = <T>(read: (environment: PurchaseVerifier) => Promise<T>): Promise<T | null> =>
    read(production)
      .catch(() => read(sandbox))
      .catch(() => null);

  return {
    readReceipt: (token) => inEither((environment) => environment.readReceipt(token)),
    readNotification: (body) => inEither((environment) => environment.readNotification(body, undefined)),
    lookUp(id) {
      const [environment, transactionId = ''] = id.split(':');
      return (environment === Environment.SANDBOX ? sandbox : production).lookUp(transactionId);
    },
  };
}
