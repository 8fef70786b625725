import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../support/server';

let server, second;
beforeAll(async () => {
  server = await startServer();
  second = await server.spawn();
});
afterAll(() => server.close());

const codeOf = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.code,
  );
const refresh = (refreshToken, on = server) => on.client().auth.refresh({ refreshToken });

test('an address is the same account whatever its case and spaces, and a code works once', async () => {
  const ann = await server.signUp({ email: 'ann@example.com' });
  const { challengeId } = await server.client().auth.startEmail({ email: ' Ann@Example.COM ' });
  const code = server.codeFor('ann@example.com').replace(/\d{4}/, '$& ');
  expect((await server.client().auth.verifyEmail({ challengeId, code })).profile.id).toBe(ann.id);
  expect(await codeOf(server.client().auth.verifyEmail({ challengeId, code }))).toBe('GONE');
});

test('of 40 wrong codes at once five are compared, and then the right one is refused', async () => {
  const { challengeId } = await server.client().auth.startEmail({ email: 'guessed@example.com' });
  const code = server.codeFor('guessed@example.com');
  const wrong = code === '00000000' ? '11111111' : '00000000';
  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      codeOf((n % 2 ? server : second).client().auth.verifyEmail({ challengeId, code: wrong })),
    ),
  );
  expect(answers.filter((answer) => answer === 'BAD_REQUEST')).toHaveLength(5);
  expect(await codeOf(server.client().auth.verifyEmail({ challengeId, code }))).toBe('GONE');
});

test('one address cannot be flooded with codes', async () => {
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => codeOf(server.client().auth.startEmail({ email: 'flood@example.com' }))),
  );
  expect(answers.filter((answer) => answer === 'TOO_MANY_REQUESTS')).toHaveLength(4);
  expect(server.mailTo('flood@example.com')).toHaveLength(8);
});

test('a lost refresh response is harmless, and an older token ends the sign-in', async () => {
  const user = await server.signUp();
  await refresh(user.refreshToken);
  const retried = await refresh(user.refreshToken, second);
  const newest = await refresh(retried.refreshToken);
  expect((await server.as(newest).api.profile.get()).id).toBe(user.id);

  expect(await codeOf(refresh(user.refreshToken))).toBe('UNAUTHORIZED');
  expect(await codeOf(refresh(newest.refreshToken))).toBe('UNAUTHORIZED');
  expect(await codeOf(server.as(newest).api.profile.get())).toBe('UNAUTHORIZED');
});

test("a browser's refresh token is an HttpOnly cookie that another site cannot spend", async () => {
  const post = (path, body, headers) =>
    fetch(`${server.url}/api/auth/${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
  const { challengeId } = await server.client().auth.startEmail({ email: 'browser@example.com' });
  const answer = await post(
    'email/verify',
    { challengeId, code: server.codeFor('browser@example.com') },
    { origin: server.url },
  );
  expect(await answer.json()).not.toHaveProperty('refreshToken');
  expect(answer.headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);

  const [cookie] = answer.headers.get('set-cookie').split(';');
  expect((await post('refresh', {}, { cookie, origin: 'https://elsewhere.example' })).status).toBe(403);
  expect((await post('refresh', {}, { cookie })).status).toBe(401);
  expect((await post('refresh', {}, { cookie, origin: server.url })).status).toBe(200);
});

test('nothing can be stored before consent, and the age question is answered once', async () => {
  const user = await server.signIn();
  expect(await codeOf(user.api.sync({ userId: user.id, cursor: 0, seen: null, mutations: [] }))).toBe(
    'FORBIDDEN',
  );
  const answers = {
    consent: true,
    displayName: 'Sam',
    adult: false,
    region: null,
    timeZone: 'UTC',
    focus: [],
  };
  await user.api.profile.onboard(answers);
  expect((await user.api.profile.onboard({ ...answers, adult: true })).adult).toBe(false);
  expect((await user.api.profile.update({ adult: true, premium: true })).adult).toBe(false);
});

test('the API describes itself, and logs no address or code', async () => {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(document.paths).toHaveProperty(['/auth/email/start']);
  await server.signUp();
  expect(server.logs()).not.toContain('@example.com');
});

test('codes and access tokens run out', async () => {
  const user = await server.signUp();
  const { challengeId } = await server.client().auth.startEmail({ email: 'late@example.com' });
  server.ports.clock.advance(16 * 60_000);
  expect(
    await codeOf(server.client().auth.verifyEmail({ challengeId, code: server.codeFor('late@example.com') })),
  ).toBe('GONE');
  expect(await codeOf(user.api.profile.get())).toBe('UNAUTHORIZED');
  expect((await refresh(user.refreshToken)).profile.id).toBe(user.id);
});
