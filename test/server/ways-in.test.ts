import { randomBytes, randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createAuthenticator } from '../support/authenticator';
import { startWithVendors } from '../support/vendors/start';

const certificate = randomBytes(32);
const fingerprint = certificate.toString('hex').toUpperCase().match(/../g).join(':');
const { server, appleId } = await startWithVendors({ ANDROID_CERTIFICATES: fingerprint });
const second = await server.spawn();
afterAll(() => server.close());

describe('passkeys', () => {
  async function withPasskey(origin = server.url) {
    const user = await server.signUp();
    const passkey = createAuthenticator(origin);
    await user.api.passkeys.add(await passkey.create(await user.api.passkeys.startAdding()));
    const answer = async (fields?) => passkey.get(await server.client().passkeys.startSignIn(), fields);
    return { user, passkey, answer };
  }
  const signIn = (assertion, on = server) => on.client().passkeys.signIn(assertion);

  test('one answer sent ten times at once signs in once', async () => {
    const { user, answer } = await withPasskey();
    const assertion = await answer();
    const tries = await Promise.allSettled(
      Array.from({ length: 10 }, (_, n) => signIn(assertion, n % 2 ? server : second)),
    );
    expect(tries.flatMap(({ value }) => value?.profile.id ?? [])).toEqual([user.id]);
  });

  test("another site, no face or fingerprint, a made-up challenge or someone else's key is refused", async () => {
    const { passkey, answer } = await withPasskey();
    const impostor = await (await withPasskey()).answer();
    const answers = [
      await answer({ origin: 'https://elsewhere.example' }),
      await answer({ verified: false }),
      await passkey.get({ rpId: 'localhost', challenge: 'made-up' }),
      await passkey.get({ rpId: 'localhost', challenge: '\0' }),
      { ...impostor, id: (await answer()).id },
    ];
    for (const assertion of answers) await expect(signIn(assertion)).rejects.toThrow('did not work');
  });

  test('only its owner can add or remove one, and a removed one signs nobody in', async () => {
    const { user, answer } = await withPasskey();
    const other = await server.signUp();
    const made = await createAuthenticator(server.url).create(await user.api.passkeys.startAdding());
    await expect(other.api.passkeys.add(made)).rejects.toThrow('could not be added');

    const [{ id }] = await user.api.passkeys.list();
    await other.api.passkeys.remove({ id });
    await signIn(await answer());
    await user.api.passkeys.remove({ id });
    await expect(signIn(await answer())).rejects.toThrow('may have been removed');
  });

  test('the phone apps are vouched for, and the Android app signs in under its certificate', async () => {
    const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
    const { webcredentials, applinks } = await read('apple-app-site-association');
    expect(webcredentials.apps).toEqual(['TEAM123456.org.example.companion']);
    expect(applinks.details[0].components).toEqual([{ '/': '/join*' }, { '/': '/vault' }]);
    expect((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints).toEqual([fingerprint]);
    const { user, answer } = await withPasskey(`android:apk-key-hash:${certificate.toString('base64url')}`);
    expect((await signIn(await answer())).profile.id).toBe(user.id);
  });
});

describe('Sign in with Apple', () => {
  const prove = async (claims) => appleId.prove({ ...(await server.client().apple.nonce()), ...claims });
  const exchange = (proof) => server.client().apple.exchange(proof);
  const someone = (fields = {}) => ({
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    email_verified: 'true',
    ...fields,
  });

  test('opens the account with the same address, and still does when Apple leaves the address out', async () => {
    const user = await server.signUp();
    const claims = someone({ email: user.email.toUpperCase() });
    expect((await exchange(await prove(claims))).profile.id).toBe(user.id);
    expect((await exchange(await prove({ sub: claims.sub }))).profile.id).toBe(user.id);
  });

  test('makes the account that an email code then opens', async () => {
    const claims = someone({ email_verified: true });
    const { profile } = await exchange(await prove(claims));
    expect((await server.signIn(claims.email)).id).toBe(profile.id);
  });

  test("an address that Apple has not verified opens nobody's account", async () => {
    const user = await server.signUp();
    const { profile } = await exchange({
      ...(await prove(someone({ email: user.email, email_verified: 'false' }))),
      isNew: true,
    });
    expect(profile).toMatchObject({ email: null, consented: false });
  });

  test('a hidden address makes no second account unasked, and can be connected to one account', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const claims = someone({ is_private_email: 'true' });
    await expect(exchange(await prove(claims))).rejects.toMatchObject({ code: 'CONFLICT' });
    await user.api.apple.link(await prove(claims));
    await expect(other.api.apple.link(await prove(claims))).rejects.toThrow('another account');
    expect((await exchange(await prove(claims))).profile.id).toBe(user.id);
    expect([await user.api.apple.status(), await other.api.apple.status()]).toEqual([
      { linked: true },
      { linked: false },
    ]);
  });

  test("a wrong audience or issuer, a stale token, a reused nonce, no signature or another's code is refused", async () => {
    const used = await prove(someone());
    await exchange(used);
    const unsigned = await prove(someone());
    const proofs = [
      await prove(someone({ aud: 'org.example.other' })),
      await prove(someone({ iss: 'https://elsewhere.example' })),
      await prove(someone({ exp: 1 })),
      await prove(someone({ nonce: undefined })),
      await prove(decodeJwt(used.identityToken)),
      { ...unsigned, identityToken: new UnsecuredJWT(decodeJwt(unsigned.identityToken)).encode() },
      { ...(await prove(someone())), authorizationCode: (await prove(someone())).authorizationCode },
      { ...(await prove(someone())), authorizationCode: 'unknown' },
      { identityToken: '', authorizationCode: '' },
    ];
    for (const proof of proofs) await expect(exchange(proof)).rejects.toThrow('Apple could not confirm');
  });
});

test('a lost phone is signed out at once, by its owner only', async () => {
  const laptop = await server.signUp();
  const { challengeId } = await server.client().auth.startEmail({ email: laptop.email });
  const phone = server.as(
    await server
      .client({ 'user-agent': 'okhttp/4.12.0' })
      .auth.verifyEmail({ challengeId, code: server.codeFor(laptop.email) }),
  );
  const devices = await laptop.api.auth.devices();
  expect(devices).toMatchObject([{ current: true }, { current: false, name: 'The app on Android' }]);

  await (await server.signUp()).api.auth.signOutDevice({ id: devices[1].id });
  await phone.api.profile.get();
  await second.as(laptop).api.auth.signOutDevice({ id: devices[1].id });
  await expect(phone.api.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  await expect(server.client().auth.refresh({ refreshToken: phone.refreshToken })).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
});

test('an address changes only with a code sent to it, never to one in use, and the old one is told', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  async function change(email, code?) {
    const { challengeId } = await user.api.auth.startEmail({ email });
    return user.api.auth.changeEmail({ challengeId, code: code ?? server.codeFor(email) });
  }
  await expect(change('new@example.com', server.codeFor(user.email))).rejects.toThrow('not the code');
  await expect(change(other.email)).rejects.toThrow('already has an account');
  await server.signIn('new@example.com');
  await change('new@example.com');
  expect((await server.signIn('new@example.com')).id).toBe(user.id);
  expect(server.mailTo(user.email).at(-1).subject).toBe('Your email address was changed');
});

describe('a device that was signed in a while ago', () => {
  const refused = { code: 'PRECONDITION_FAILED' };
  const ago = (minutes) => new Date(Date.now() - minutes * 60_000);
  const leaveLying = ({ id }) =>
    server.db
      .updateTable('signIns')
      .set({ provedAt: ago(21) })
      .where('userId', '=', id)
      .execute();
  const codeTo = async (email) => ({
    ...(await server.client().auth.startEmail({ email })),
    code: server.codeFor(email),
  });
  const change = async ({ api }) => api.auth.changeEmail(await codeTo(`${randomUUID()}@example.com`));
  const fromApple = async (sub) => appleId.prove({ ...(await server.client().apple.nonce()), sub });
  async function addPasskey({ api: { passkeys } }) {
    const passkey = createAuthenticator(server.url);
    await passkeys.add(await passkey.create(await passkeys.startAdding()));
    return async () => passkey.get(await passkeys.startSignIn());
  }

  test('deletes the account only after a code', async () => {
    const user = await server.signUp();
    await leaveLying(user);
    await expect(user.api.account.delete()).rejects.toMatchObject(refused);
    await user.api.auth.prove(await codeTo(user.email));
    await user.api.account.delete();
    await expect(user.api.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  test("changes the address only after a code, a passkey or Apple, and never another account's", async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const [own, theirs] = [await addPasskey(user), await addPasskey(other)];
    for (const { api, id } of [user, other]) await api.apple.link(await fromApple(id));
    const ways = {
      auth: [await codeTo(other.email), await codeTo(user.email)],
      passkeys: [await theirs(), await own()],
      apple: [await fromApple(other.id), await fromApple(user.id)],
    };
    for (const [way, [wrong, right]] of Object.entries(ways)) {
      await leaveLying(user);
      await expect(user.api[way].prove(wrong), way).rejects.toMatchObject({ code: 'BAD_REQUEST' });
      await expect(change(user), way).rejects.toMatchObject(refused);
      await user.api[way].prove(right);
      await change(user);
    }
  });

  test('cannot make a proof of its own: Apple is refused, and a new passkey is reported and waits a week', async () => {
    const user = await server.signUp();
    await leaveLying(user);
    await expect(user.api.apple.link(await fromApple(user.id))).rejects.toMatchObject(refused);
    const answer = await addPasskey(user);
    expect(server.mailTo(user.email).at(-1).subject).toBe('A passkey was added to your account');
    await expect(user.api.passkeys.prove(await answer())).rejects.toThrow('too new');
    const signedInWithIt = server.as(await server.client().passkeys.signIn(await answer()));
    await expect(change(signedInWithIt)).rejects.toMatchObject(refused);

    await server.pool.query(
      "update passkeys set proves_from = proves_from - interval '168 hours' where user_id = $1",
      [user.id],
    );
    await user.api.passkeys.prove(await answer());
    await change(user);
  });
});

test("the reminder's calendar entry repeats daily at the time on the user's own clock, and names nobody", async () => {
  const user = await server.signUp();
  const { calendar } = await user.api.profile.reminderCalendar({ from: '2027-03-13', time: '02:30' });
  expect(calendar.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART:20270313T023000', 'RRULE:FREQ=DAILY', 'TRIGGER:PT0S']),
  );
  expect(calendar).not.toContain('Margaret');
});

test('someone at the wrong address is told so before a code is sent or spent', async () => {
  const email = 'astray@example.com';
  const astray = server.client({ origin: 'https://elsewhere.example' }).auth;
  await expect(astray.startEmail({ email })).rejects.toThrow('Please open the app at');
  expect(server.mailTo(email)).toEqual([]);

  const answer = { ...(await server.client().auth.startEmail({ email })), code: server.codeFor(email) };
  await expect(astray.verifyEmail(answer)).rejects.toThrow('Please open the app at');
  expect((await server.client().auth.verifyEmail(answer)).profile.email).toBe(email);
});
