import { androidpublisher, auth } from '@googleapis/androidpublisher';
import * as z from 'zod';
import type { PurchaseVerifier } from '../ports/accounts';
import { tokenReader, type ConfigWith, type Fetch } from './vendor';

export const PLAY_STORE_SETTINGS = ['PHONE_APP_ID', 'PLAY_SERVICE_ACCOUNT', 'PLAY_PUSH_EMAIL'] as const;

/** A cancelled subscription runs to the end of what was paid for. */
const GRANTING = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
/** How Google answers for a token that is malformed, unknown or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const Push = z.object({ message: z.object({ data: z.string() }) });
const About = z.object({ purchaseToken: z.string() }).optional();
const Notification = z.object({ subscriptionNotification: About, voidedPurchaseNotification: About });

/** A push that cannot be read is about no purchase. Refusing it would only have Pub/Sub send it again. */
function purchaseNamedIn(body: unknown): string | null {
  try {
    const { data } = Push.parse(body).message;
    const notice = Notification.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
    return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken ?? null;
  } catch {
    return null;
  }
}

/** A subscription's id is its purchase token, which proves nothing until Google has been asked about it. */
export function playStore(config: ConfigWith<typeof PLAY_STORE_SETTINGS>, send: Fetch): PurchaseVerifier {
  const packageName = config.PHONE_APP_ID;
  const serviceAccount = new auth.JWT({
    email: config.PLAY_SERVICE_ACCOUNT.client_email,
    key: config.PLAY_SERVICE_ACCOUNT.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation: send },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: serviceAccount });
  const readToken = tokenReader(send, 'https://www.googleapis.com/oauth2/v3/certs', {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: `${config.PUBLIC_URL}/api/premium/notifications/google`,
  });

  return {
    readReceipt: async (token) => token,

    async readNotification(body, authorization = '') {
      // Google signs such a token for any customer, so it matters whose it is.
      const sender = await readToken(authorization.replace(/^Bearer /i, ''));
      if (sender?.email !== config.PLAY_PUSH_EMAIL || sender.email_verified !== true) return null;
      return { id: purchaseNamedIn(body) };
    },

    async lookUp(token) {
      // Google refuses a revoked key with a 400 too, which must not be read as the end of everyone's purchase.
      await serviceAccount.getAccessToken();
      const answer = await purchases.subscriptionsv2
        .get({ packageName, token })
        .catch((error: { status: number }) => {
          if (!NO_SUCH_PURCHASE.includes(error.status)) throw error;
        });
      // While a change of plan is waiting there are two items, and the one to come has no expiry yet.
      const [item] = (answer?.data.lineItems ?? [])
        .filter(({ productId }) => config.PREMIUM_PRODUCTS.includes(productId ?? ''))
        .sort((a, b) => (b.expiryTime ?? '').localeCompare(a.expiryTime ?? ''));
      if (!answer || !item?.productId) return null;

      const { data } = answer;
      const account =
        data.externalAccountIdentifiers ?? data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const until = GRANTING.test(data.subscriptionState ?? '') && item.expiryTime;
      const waiting = until && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const delivery = { packageName, subscriptionId: item.productId, token, requestBody: {} };
      return {
        accountId: account?.obfuscatedExternalAccountId ?? null,
        until: until ? new Date(until) : null,
        renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
        replaces: (until && data.linkedPurchaseToken) || null,
        acknowledge: waiting ? () => purchases.subscriptions.acknowledge(delivery) : null,
      };
    },
  };
}
