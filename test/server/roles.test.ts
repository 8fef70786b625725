import { randomUUID } from 'node:crypto';
import { contract } from '@grief/shared/contract';
import { ProcedureContract } from '@orpc/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, createSpace, invite } from '../support/family';
import { startServer } from '../support/server';

/** The parts of the contract in which every route must be in one of the two lists below. */
const PARTS = ['spaces', 'funeral', 'files', 'memories', 'memorial'];

const MEMBERS = ['owner', 'editor', 'viewer'];
const EDITORS = ['owner', 'editor'];
const OWNER = ['owner'];

const newLine = () => ({ id: randomUUID(), title: 'Flowers' });
const newMemory = () => ({ id: randomUUID(), text: 'His laugh' });
const aMemory = ({ relative, spaceId }) => relative.api.memories.add({ spaceId, ...newMemory() });
const aMember = ({ relative }) => ({ userId: relative.id, role: 'viewer' });

const existing = (create) =>
  async function ({ owner, spaceId }) {
    const line = newLine();
    await owner.api.funeral[create]({ spaceId, ...line });
    return line;
  };
const [aTask, aCost] = [existing('createTask'), existing('createCost')];

/** Who may use each route of a space, and the input that it takes beside `spaceId`. */
const IN_A_SPACE = {
  'spaces.get': [MEMBERS],
  'spaces.leave': [MEMBERS],
  'spaces.update': [OWNER, () => ({ name: 'Thomas' })],
  'spaces.delete': [OWNER],
  'spaces.changeRole': [OWNER, aMember],
  'spaces.removeMember': [OWNER, aMember],
  'spaces.handOver': [OWNER, aMember],
  'spaces.listInvites': [OWNER],
  'spaces.createInvite': [OWNER, () => ({ id: randomUUID(), role: 'editor' })],
  'spaces.revokeInvite': [OWNER, ({ owner, spaceId }) => invite(owner, spaceId)],

  'funeral.get': [MEMBERS],
  'funeral.updatePlan': [EDITORS, () => ({ venue: 'St Chad’s' })],
  'funeral.saveNotes': [EDITORS, () => ({ notes: 'No black', notesVersion: 0 })],
  'funeral.createTask': [EDITORS, newLine],
  'funeral.updateTask': [EDITORS, aTask],
  'funeral.moveTask': [
    EDITORS,
    async (family) => ({ ...(await aTask(family)), beforeId: (await aTask(family)).id }),
  ],
  'funeral.deleteTask': [EDITORS, aTask],
  'funeral.createCost': [EDITORS, newLine],
  'funeral.updateCost': [EDITORS, aCost],
  'funeral.deleteCost': [EDITORS, aCost],

  'files.offer': [MEMBERS, () => ({ id: randomUUID(), purpose: 'photo', mime: 'image/jpeg', size: 9 })],

  'memories.list': [MEMBERS],
  'memories.get': [MEMBERS, aMemory],
  'memories.add': [MEMBERS, newMemory],
  'memories.update': [EDITORS, aMemory],
  'memories.delete': [OWNER, aMemory],

  'memorial.get': [MEMBERS],
  'memorial.update': [EDITORS, () => ({ version: 0, headline: 'Dad' })],
  'memorial.publish': [OWNER, () => ({ version: 0 })],
  'memorial.unpublish': [OWNER],
  'memorial.acceptMemories': [OWNER, () => ({ acceptsMemories: true })],
  'memorial.visitorMemories': [OWNER],
  'memorial.approveMemory': [OWNER, () => ({ id: randomUUID(), approved: true })],
  'memorial.deleteMemory': [OWNER, () => ({ id: randomUUID() })],
};

/** Routes that name no space, so no role bears on them. */
const OUTSIDE_SPACES = [
  'spaces.list',
  'spaces.create',
  'spaces.previewInvite',
  'spaces.join',
  'spaces.events',
  'funeral.timeZones',
];

let server, users;

beforeAll(async () => {
  server = await startServer();
  const names = [...MEMBERS, 'relative', 'removed', 'stranger'];
  users = Object.fromEntries(await Promise.all(names.map(async (name) => [name, await server.signUp()])));
  users.signedOut = { api: server.client() };
});
afterAll(() => server.close());

const routeIn = (root, name) => name.split('.').reduce((part, key) => part[key], root);

function routesUnder(name) {
  const part = routeIn(contract, name);
  return part instanceof ProcedureContract
    ? [name]
    : Object.keys(part).flatMap((key) => routesUnder(`${name}.${key}`));
}

/** The members are put straight into the table, which keeps the many spaces that this file needs quick to make. */
async function freshSpace() {
  await server.db.deleteFrom('spaces').execute();
  const { id: spaceId } = await createSpace(users.owner);
  const members = Object.entries({ editor: 'editor', viewer: 'viewer', relative: 'editor' });
  await server.db
    .insertInto('memberships')
    .values(members.map(([name, role]) => ({ spaceId, userId: users[name].id, role, joinedAt: new Date() })))
    .execute();
  return spaceId;
}

test('every route is listed, and none that names a space is listed as outside them', () => {
  expect([...Object.keys(IN_A_SPACE), ...OUTSIDE_SPACES].sort()).toEqual(PARTS.flatMap(routesUnder).sort());
  const namesASpace = (name) =>
    routeIn(contract, name)['~orpc'].inputSchemas?.some(({ shape }) => shape?.spaceId);
  expect(namesASpace('spaces.get')).toBe(true);
  expect(OUTSIDE_SPACES.filter(namesASpace)).toEqual([]);
});

test.each(Object.entries(IN_A_SPACE))('%s follows the role table', async (name, [allowed, inputFor]) => {
  async function answerTo(who, spaceId) {
    const input = { ...(await inputFor?.({ ...users, spaceId })), spaceId };
    return routeIn(
      users[who].api,
      name,
    )(input).then(
      () => 'allowed',
      ({ code }) => code,
    );
  }

  const spaceId = await freshSpace();
  await addMember(users.owner, spaceId, users.removed, 'editor');
  await users.owner.api.spaces.removeMember({ spaceId, userId: users.removed.id });
  const refusals = { signedOut: 'UNAUTHORIZED', stranger: 'NOT_FOUND', removed: 'NOT_FOUND' };
  for (const role of MEMBERS) if (!allowed.includes(role)) refusals[role] = 'FORBIDDEN';

  for (const [who, code] of Object.entries(refusals)) expect(await answerTo(who, spaceId), who).toBe(code);
  for (const who of allowed) expect(await answerTo(who, await freshSpace()), who).toBe('allowed');
});

test('a stranger gets the same answer as for a space that does not exist', async () => {
  const answerFor = async (id) => {
    const response = await users.stranger.fetch(`/api/spaces/${id}/funeral`);
    return [response.status, await response.text()];
  };
  expect(await answerFor(await freshSpace())).toEqual(await answerFor(randomUUID()));
  expect(await users.stranger.api.spaces.list()).toEqual([]);
});
