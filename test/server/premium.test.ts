import { queueJob } from '@grief/server/core/jobs';
import { UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createChain } from '../support/vendors/apple-certificates';
import { startWithVendors } from '../support/vendors/start';

const DAY = 86_400_000;
const { server, appStore, play, failing } = await startWithVendors();
afterAll(() => server.close());

const hasPremium = async (user) => (await user.api.profile.get()).premium;
const hook = (store) => `${server.url}/api/premium/notifications/${store}`;
const jobsDone = () =>
  expect
    .poll(
      async () =>
        (await server.pool.query("select from graphile_worker.jobs where task_identifier like '%purchase%'"))
          .rowCount,
    )
    .toBe(0);

async function notify(store, { body, headers }) {
  const { status } = await fetch(hook(store), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  await jobsDone();
  return status;
}

describe('the App Store', () => {
  const claimToken = (user, token) => user.api.premium.claim({ store: 'apple', token });
  const claim = async (user, subscription) => claimToken(user, await appStore.receipt(subscription));

  test.each(['Production', 'Sandbox'])(
    'a purchase in %s unlocks premium on every device',
    async (environment) => {
      const user = await server.signUp();
      const laptop = await server.signIn(user.email);
      const bought = appStore.sell(user, { environment });
      expect(await claim(user, bought)).toMatchObject({
        premium: true,
        subscription: { store: 'apple', renews: true, until: new Date(bought.expiresDate).toISOString() },
      });
      expect(await hasPremium(laptop)).toBe(true);
    },
  );

  test('a receipt that is unsigned, from a foreign root, or for another app or product is refused', async () => {
    const user = await server.signUp();
    const tokens = [
      'nonsense',
      new UnsecuredJWT(appStore.sell(user)).encode(),
      new UnsecuredJWT(appStore.sell(user, { environment: 'Xcode' })).encode(),
      await appStore.receipt(appStore.sell(user), await createChain()),
      await appStore.receipt(appStore.sell(user, { bundleId: 'org.example.other' })),
      await appStore.receipt(appStore.sell(user, { productId: 'something_else' })),
      await appStore.receipt({ ...appStore.sell(user), originalTransactionId: '1' }),
    ];
    for (const token of tokens) await expect(claimToken(user, token)).rejects.toThrow('does not recognise');
    expect(await hasPremium(user)).toBe(false);
  });

  test.each([
    ['expired', 2, false],
    ['being charged again', 3, false],
    ['in its grace period', 4, true],
    ['refunded', 5, false],
  ])('a good receipt for a subscription that is now %s', async (_state, status, premium) => {
    const user = await server.signUp();
    const bought = appStore.sell(user);
    const token = await appStore.receipt(bought);
    Object.assign(bought, { status, renewal: { gracePeriodExpiresDate: Date.now() + DAY } });
    expect(await claimToken(user, token)).toMatchObject({ premium });
  });

  test("another account's purchase is refused, and one bought for no account goes to one claimant", async () => {
    const [buyer, ...others] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    await expect(claim(others[0], appStore.sell(buyer))).rejects.toThrow('belongs to another account');
    expect([await hasPremium(buyer), await hasPremium(others[0])]).toEqual([true, false]);

    const redeemed = appStore.sell(null);
    await Promise.allSettled(others.map((user) => claim(user, redeemed)));
    expect((await Promise.all(others.map(hasPremium))).filter(Boolean)).toHaveLength(1);
  });

  test('notifications that repeat or arrive reversed leave what the store says', async () => {
    const user = await server.signUp();
    const bought = appStore.sell(user);
    const subscribed = await appStore.notification('SUBSCRIBED', bought);
    expect(await notify('apple', subscribed)).toBe(200);
    expect(await hasPremium(user)).toBe(true);

    bought.expiresDate += 30 * DAY;
    const renewed = await appStore.notification('DID_RENEW', bought);
    await notify('apple', renewed);
    expect((await user.api.premium.status()).subscription.until).toBe(
      new Date(bought.expiresDate).toISOString(),
    );

    bought.status = 5;
    for (const late of [await appStore.notification('REFUND', bought), renewed, subscribed, renewed]) {
      await notify('apple', late);
      expect(await hasPremium(user)).toBe(false);
    }
  });

  test('a notification that Apple did not sign is turned away', async () => {
    const user = await server.signUp();
    const forged = await appStore.notification('SUBSCRIBED', appStore.sell(user), await createChain());
    for (const notification of [forged, { body: null }, { body: { signedPayload: 7 } }])
      expect(await notify('apple', notification)).toBe(401);
    expect(await hasPremium(user)).toBe(false);
  });

  test.each([
    ['is down', { status: 503 }],
    ['says to ask again later', { status: 404, body: { errorCode: 4040006 } }],
  ])(
    'while the store %s nobody loses premium, and the message says that the payment is safe',
    async (_state, answer) => {
      const user = await server.signUp();
      await claim(user, appStore.sell(user));
      await expect(failing({ at: 'storekit', ...answer }, () => user.api.premium.refresh())).rejects.toThrow(
        'is safe',
      );
      expect(await hasPremium(user)).toBe(true);
    },
  );
});

describe('Google Play', () => {
  const claim = (user, { token }) => user.api.premium.claim({ store: 'google', token });
  const about = ({ token }) => ({ subscriptionNotification: { notificationType: 4, purchaseToken: token } });

  test('a purchase unlocks premium and is acknowledged, and a refund ends it', async () => {
    const user = await server.signUp();
    const bought = play.sell(user);
    expect(await claim(user, bought)).toMatchObject({ premium: true, subscription: { store: 'google' } });
    await expect.poll(() => bought.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');

    bought.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    const voided = { voidedPurchaseNotification: { purchaseToken: bought.token } };
    for (const notice of [voided, about(bought), { testNotification: {} }]) {
      expect(await notify('google', await play.notification(notice, hook('google')))).toBe(200);
      expect(await hasPremium(user)).toBe(false);
    }
    expect(server.logs()).not.toContain(bought.token);
  });

  test.each([
    ['IN_GRACE_PERIOD', 1, true],
    ['CANCELED', 1, true],
    ['CANCELED', -1, false],
    ['PENDING', 1, false],
    ['PENDING_PURCHASE_CANCELED', 1, false],
    ['ON_HOLD', 1, false],
    ['PAUSED', 1, false],
  ])('%s, expiring in %i day, gives premium: %s', async (state, days, premium) => {
    const user = await server.signUp();
    expect(
      await claim(user, play.sell(user, { days, subscriptionState: `SUBSCRIPTION_STATE_${state}` })),
    ).toMatchObject({ premium });
  });

  test("an unknown token, another product and another account's purchase are refused", async () => {
    const user = await server.signUp();
    await expect(claim(user, { token: 'unknown' })).rejects.toThrow('does not recognise');
    await expect(claim(user, { token: '../other' })).rejects.toThrow('not a receipt');
    await expect(claim(user, play.sell(user, { productId: 'other' }))).rejects.toThrow('does not recognise');
    await expect(claim(user, play.sell(await server.signUp()))).rejects.toThrow('another account');
    expect(await hasPremium(user)).toBe(false);
  });

  test("nobody loses premium when Google refuses the server's own key", async () => {
    const user = await server.signUp();
    await claim(user, play.sell(user));
    await jobsDone();
    const refusal = { at: 'oauth2.googleapis.com', status: 400, body: { error: 'invalid_grant' } };
    await expect(failing(refusal, () => user.api.premium.refresh())).rejects.toThrow('is safe');
    expect(await hasPremium(user)).toBe(true);
  });

  test('a purchase that was replaced never counts again, though Google still calls it active', async () => {
    const user = await server.signUp();
    const old = play.sell(user, { days: 300 });
    await claim(user, old);
    const replacement = play.sell(null, { linkedPurchaseToken: old.token });
    await notify('google', await play.notification(about(replacement), hook('google')));
    expect((await claim(user, old)).subscription.until).toBe(replacement.lineItems[0].expiryTime);
  });

  test("a push without Google's signature, for another address or from another sender is turned away", async () => {
    const user = await server.signUp();
    const notice = about(play.sell(user));
    const pushes = [
      { body: (await play.notification(notice, hook('google'))).body },
      await play.notification(notice, hook('elsewhere')),
      await play.notification(notice, hook('google'), { email: 'stranger@example.com' }),
    ];
    for (const push of pushes) expect(await notify('google', push)).toBe(401);
    expect(await hasPremium(user)).toBe(false);
  });

  test('premium lapses by itself, and a renewal whose notification was lost is found by the hourly check', async () => {
    const { email, ...buyer } = await server.signUp();
    const bought = play.sell(buyer, { days: 0.5 });
    await claim(buyer, bought);
    server.ports.clock.advance(0.6 * DAY);
    const user = await server.signIn(email);
    expect(await hasPremium(user)).toBe(false);

    bought.lineItems[0].expiryTime = new Date(Date.now() + 30 * DAY).toISOString();
    await queueJob(server.db, 'check-due-purchases', {});
    await expect.poll(() => hasPremium(user)).toBe(true);
  });
});
