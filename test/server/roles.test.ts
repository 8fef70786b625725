import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { verifierOf } from '@grief/shared/vault/wraps';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSpace } from '../support/family';
import { startServer } from '../support/server';
import { addDocument, IN_A_SPACE, MEMBERS, OPEN, SIGNED_IN } from './route-table';

/** Every route that the server has, by name: the contract's, and those that are served beside it. */
const routes = new Map();
let server, users;

function noteRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    // The contract's catch-all, the "not available" page and the fonts are not routes of their own.
    if (method !== 'HEAD' && !/\*$|\/fonts\//.test(url))
      routes.set(`${method} ${url}`, { method, url, inputs: '' });
  });
}

/** Each holds a vault key and a document, so that only their role can be the reason for a refusal. */
async function signUpWithVault() {
  const user = await server.signUp();
  user.holder = { keyId: randomUUID(), proof: randomBytes(32).toString('base64') };
  await user.api.vault.keys.create({
    id: user.holder.keyId,
    publicKey: createECDH('prime256v1').generateKeys('base64'),
    verifier: await verifierOf(user.holder.proof),
    replaces: null,
    evenIfInUse: false,
  });
  return { ...user, documentId: await addDocument(user) };
}

beforeAll(async () => {
  subscribe('fastify.initialization', noteRoutes);
  server = await startServer();
  unsubscribe('fastify.initialization', noteRoutes);
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  for (const [path, operations] of Object.entries(paths)) {
    const url = `/api${path.replace(/{(\w+)}/g, ':$1')}`;
    for (const [method, { operationId, parameters, requestBody }] of Object.entries(operations)) {
      const inputs = JSON.stringify([parameters, requestBody]);
      routes.set(operationId, { method: method.toUpperCase(), url, inputs });
    }
  }

  const names = [...MEMBERS, 'relative', 'removed', 'stranger'];
  users = Object.fromEntries(await Promise.all(names.map(async (name) => [name, await signUpWithVault()])));
  users.signedOut = server.as({ ...users.owner, accessToken: '' });
});
afterAll(() => server.close());

/** The members are put straight into the table, which keeps the many spaces that this file needs quick to make. */
async function freshSpace(others = {}) {
  await server.db.deleteFrom('spaces').execute();
  const { id: spaceId } = await createSpace(users.owner);
  const members = Object.entries({ editor: 'editor', viewer: 'viewer', relative: 'editor', ...others });
  await server.db
    .insertInto('memberships')
    .values(
      members.map(([name, role]) => ({
        spaceId,
        userId: users[name].id,
        role,
        trusted: true,
        joinedAt: new Date(),
      })),
    )
    .execute();
  return spaceId;
}

async function request(user, name, valueOf) {
  const { method, url } = routes.get(name);
  const response = await user.fetch(
    url.replace(/:(\w+)/g, (_, key) => valueOf(key)),
    { method },
  );
  const body = await response.text();
  return response.ok ? 'allowed' : JSON.parse(body).code;
}

async function answerTo(who, name, spaceId) {
  const caller = users[who];
  const [, inputFor] = IN_A_SPACE[name];
  const input = { ...(await inputFor?.({ ...users, caller, spaceId, db: server.db })), spaceId };
  if (name.includes('/')) return request(caller, name, (key) => input[key]);
  const call = name.split('.').reduce((part, key) => part[key], caller.api);
  return call(input).then(
    () => 'allowed',
    ({ code }) => code,
  );
}

test('every route is listed, and none that names a space is listed as outside them', () => {
  expect([...Object.keys(IN_A_SPACE), ...SIGNED_IN, ...OPEN].sort()).toEqual([...routes.keys()].sort());
  const namesASpace = (name) => /spaceId/i.test(routes.get(name).inputs);
  expect(['spaces.get', 'files.offer'].every(namesASpace)).toBe(true);
  expect([...SIGNED_IN, ...OPEN].filter(namesASpace)).toEqual([]);
});

test('every route that needs a sign-in refuses a request without one', async () => {
  for (const name of SIGNED_IN)
    expect(await request(users.signedOut, name, () => randomUUID()), name).toBe('UNAUTHORIZED');
});

test.each(Object.entries(IN_A_SPACE))('%s follows the role table', async (name, [allowed]) => {
  const spaceId = await freshSpace({ removed: 'editor' });
  await users.owner.api.spaces.removeMember({ spaceId, userId: users.removed.id });
  const refusals = { signedOut: 'UNAUTHORIZED', stranger: 'NOT_FOUND', removed: 'NOT_FOUND' };
  for (const role of MEMBERS) if (!allowed.includes(role)) refusals[role] = 'FORBIDDEN';
  for (const [who, code] of Object.entries(refusals))
    expect(await answerTo(who, name, spaceId), who).toBe(code);

  // The refusals have changed nothing, so the first who is allowed can use the same space.
  for (const [index, who] of allowed.entries())
    expect(await answerTo(who, name, index === 0 ? spaceId : await freshSpace()), who).toBe('allowed');
});

test('a stranger gets the same answer as for a space that does not exist', async () => {
  const answerFor = async (id) => {
    const response = await users.stranger.fetch(`/api/spaces/${id}/funeral`);
    return [response.status, await response.text()];
  };
  expect(await answerFor(await freshSpace())).toEqual(await answerFor(randomUUID()));
  expect(await users.stranger.api.spaces.list()).toEqual([]);
});
