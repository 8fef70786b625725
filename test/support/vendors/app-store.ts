import { generateKeyPairSync, randomInt } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createChain } from './apple-certificates';

const HOSTS = { Production: 'api.storekit.apple.com', Sandbox: 'api.storekit-sandbox.apple.com' };
const appAppleId = 1234567890;

export async function fakeAppStore({ http, appId: bundleId, saveFile }) {
  const chain = await createChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();
  const receipt = ({ status, renewal, ...transaction }, signer = chain) => signer.sign(transaction);

  for (const [environment, host] of Object.entries(HOSTS)) {
    http.get(`/${host}/inApps/v1/subscriptions/:id`, async ({ params, headers }, reply) => {
      await jwtVerify(headers.authorization.slice(7), apiKey.publicKey, {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
      });
      const found = subscriptions.get(params.id);
      if (found?.environment !== environment) return reply.code(404).send({ errorCode: 4040010 });
      const latest = {
        originalTransactionId: params.id,
        status: found.status,
        signedTransactionInfo: await receipt(found),
        signedRenewalInfo: await chain.sign({ environment, ...found.renewal }),
      };
      return { environment, bundleId, data: [{ lastTransactions: [latest] }] };
    });
  }

  return {
    settings: {
      APP_STORE_APP_ID: String(appAppleId),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'STOREKEY01',
      APP_STORE_KEY: saveFile('store.p8', apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APP_STORE_ROOT_CERTIFICATE: saveFile('root.cer', chain.root),
    },
    /** Gives the store's own record, which a test changes to renew or refund it. */
    sell(user, fields = {}) {
      const subscription = {
        originalTransactionId: String(randomInt(1e12)),
        bundleId,
        environment: 'Production',
        productId: 'premium_monthly',
        appAccountToken: user?.id,
        expiresDate: Date.now() + 30 * 86_400_000,
        status: 1,
        renewal: { autoRenewStatus: 1 },
        ...fields,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    receipt,
    async notification(notificationType, subscription, signer = chain) {
      const { environment, status } = subscription;
      const data = {
        bundleId,
        appAppleId,
        environment,
        status,
        signedTransactionInfo: await receipt(subscription, signer),
      };
      return { body: { signedPayload: await signer.sign({ notificationType, version: '2.0', data }) } };
    },
  };
}
