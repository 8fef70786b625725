import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { publishKey } from './published-key';

const SERVICE_ACCOUNT = 'server@example.com';
const PUSHER = 'pusher@example.com';

export async function fakePlayStore({ http, appId: packageName, saveFile }) {
  const sign = await publishKey(http, '/www.googleapis.com/oauth2/v3/certs');
  const accountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptions = new Map();

  http.post('/oauth2.googleapis.com/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, accountKey.publicKey, { issuer: SERVICE_ACCOUNT });
    // So short that the library asks for a new one each time.
    return { access_token: payload.scope.endsWith('/androidpublisher') && accessToken, expires_in: 60 };
  });

  const withSubscription =
    (answer) =>
    ({ params, headers }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      const found = subscriptions.get(params.token.replace(/:acknowledge$/, ''));
      return found ? answer(found) : reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    };
  const purchases = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${packageName}/purchases`;
  http.get(
    `${purchases}/subscriptionsv2/tokens/:token`,
    withSubscription(({ token, ...subscription }) => subscription),
  );
  http.post(
    `${purchases}/subscriptions/premium_monthly/tokens/:token`,
    withSubscription((subscription) => {
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return {};
    }),
  );

  const key = {
    client_email: SERVICE_ACCOUNT,
    private_key: accountKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return {
    settings: {
      PLAY_SERVICE_ACCOUNT: saveFile('account.json', JSON.stringify(key)),
      PLAY_PUSH_EMAIL: PUSHER,
    },
    /** Gives the store's own record, which a test changes to renew or refund it. */
    sell(user, { productId = 'premium_monthly', days = 30, ...fields } = {}) {
      const expiryTime = new Date(Date.now() + days * 86_400_000).toISOString();
      const subscription = {
        token: randomUUID(),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: user?.id },
        lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }],
        ...fields,
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },
    /** A Pub/Sub push to `aud`. */
    async notification(about, aud, claims = {}) {
      const token = await sign({
        iss: 'https://accounts.google.com',
        aud,
        email: PUSHER,
        email_verified: true,
        ...claims,
      });
      const data = Buffer.from(JSON.stringify({ version: '1.0', packageName, ...about })).toString('base64');
      return { headers: { authorization: `Bearer ${token}` }, body: { message: { data } } };
    },
  };
}
