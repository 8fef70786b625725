import { randomUUID } from 'node:crypto';
import { createAuthenticator } from '../authenticator';
import { anyone, callerFor } from './callers';

async function signInCalls({ server }, { owner }) {
  const member = callerFor(owner);
  const email = `${randomUUID()}@example.com`;
  const codeSentTo = async (address) => ({
    ...(await server.client().auth.startEmail({ email: address })),
    code: server.codeFor(address),
  });
  await server.signIn(owner.email);
  const [, otherDevice] = await owner.api.auth.devices();
  return {
    'auth.startEmail': anyone({ email }),
    'auth.verifyEmail': anyone(await codeSentTo(owner.email)),
    'auth.refresh': anyone({ refreshToken: owner.refreshToken, userId: owner.id }),
    'auth.signOut': anyone({ refreshToken: owner.refreshToken }),
    'auth.prove': member(await codeSentTo(owner.email)),
    'auth.startEmailChange': member({ email }),
    'auth.changeEmail': member(await codeSentTo(email)),
    'auth.devices': member(),
    'auth.signOutDevice': member({ id: otherDevice.id }),
  };
}

async function passkeyCalls({ server }, { owner }) {
  const member = callerFor(owner);
  const { passkeys } = owner.api;
  const [held, another] = [createAuthenticator(server.url), createAuthenticator(server.url)];
  await passkeys.add(await held.create(await passkeys.startAdding()));
  return {
    'passkeys.startSignIn': anyone(),
    'passkeys.signIn': anyone(await held.get(await passkeys.startSignIn())),
    'passkeys.prove': member(await held.get(await passkeys.startSignIn())),
    'passkeys.startAdding': member(),
    'passkeys.add': member(await another.create(await passkeys.startAdding())),
    'passkeys.list': member(),
    'passkeys.remove': member({ id: (await passkeys.list())[0].id }),
    'GET /.well-known/apple-app-site-association': anyone(),
    'GET /.well-known/assetlinks.json': anyone(),
  };
}

async function vendorCalls({ server, appleId, appStore, play }, { owner }) {
  const member = callerFor(owner);
  const claims = {
    ...(await owner.api.apple.nonce()),
    sub: owner.id,
    email: owner.email,
    email_verified: true,
  };
  const [fromApple, fromGoogle] = [appStore.sell(owner), play.sell(owner)];
  await owner.api.premium.claim({ store: 'google', token: fromGoogle.token });
  const renewal = await appStore.notification('DID_RENEW', fromApple);
  const push = await play.notification(
    { subscriptionNotification: { purchaseToken: fromGoogle.token } },
    `${server.url}/api/premium/notifications/google`,
  );
  return {
    'apple.nonce': anyone(),
    // Apple takes each of its codes once, so these are made afresh every time.
    'apple.exchange': async () => anyone({ ...(await appleId.prove(claims)), isNew: false }),
    'apple.prove': async () => member(await appleId.prove(claims)),
    'apple.link': async () => member(await appleId.prove(claims)),
    'apple.status': member(),
    'premium.status': member(),
    'premium.claim': member({ store: 'apple', token: await appStore.receipt(fromApple) }),
    'premium.refresh': member(),
    'POST /api/premium/notifications/apple': anyone(renewal.body),
    'POST /api/premium/notifications/google': anyone(push.body, { headers: push.headers }),
  };
}

export async function accountCalls(stage, family) {
  const [member, newcomer] = [family.owner, await stage.server.signIn()].map(callerFor);
  const answers = { displayName: 'Margaret', region: 'GB', timeZone: 'Europe/London', focus: ['emotional'] };
  return {
    ...(await signInCalls(stage, family)),
    ...(await passkeyCalls(stage, family)),
    ...(await vendorCalls(stage, family)),
    'profile.get': member(),
    'profile.onboard': newcomer({ ...answers, adult: true, consent: true }),
    'profile.update': member({ ...answers, reminderTime: '20:00', aiEnabled: true }),
    'profile.reminderCalendar': member({ from: '2026-01-05', time: '20:00' }),
    'account.operator': anyone(),
    'account.ownThings': member(),
    'account.contributions': member(),
    'account.delete': member(),
  };
}
