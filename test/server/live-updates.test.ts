import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, createFamily, createSpace } from '../support/family';
import { startServer } from '../support/server';

const PATIENT = { timeout: 15_000 };
let server, other;

beforeAll(async () => {
  server = await startServer();
  other = await server.spawn();
});
afterAll(() => server.close());

/** Opens a user's stream and gathers what it says. */
async function listen(user) {
  const batches = await user.api.spaces.events();
  const stream = { hints: [], ended: (await batches.next()).done };
  (async () => {
    for await (const batch of batches) stream.hints.push(...batch);
    stream.ended = true;
  })().catch(() => {});
  return stream;
}

test('a change made through one process reaches a member on the other, and nobody else', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const stranger = await server.signUp();
  const own = await createSpace(stranger);
  const [members, strangers] = await Promise.all([listen(other.as(viewer)), listen(other.as(stranger))]);

  await owner.api.spaces.update({ spaceId, name: 'Thomas' });
  await expect.poll(() => members.hints, PATIENT).toContainEqual({ spaceId, topic: 'details' });
  await stranger.api.spaces.update({ spaceId: own.id, name: 'Joan' });
  await expect.poll(() => strangers.hints, PATIENT).toContainEqual({ spaceId: own.id, topic: 'details' });
  expect(strangers.hints.filter((hint) => hint.spaceId === spaceId)).toEqual([]);
});

test('a member removed through the other process is told once, and then hears and reads no more', async () => {
  const { spaceId, owner, editor } = await createFamily(server);
  const second = await createSpace(owner);
  await addMember(owner, second.id, editor, 'viewer');
  const stream = await listen(editor);
  /** Hints keep their order, so once this one has come, so has every earlier one. */
  async function drain() {
    await other.as(owner).api.spaces.update({ spaceId: second.id, name: 'Joan' });
    await expect.poll(() => stream.hints, PATIENT).toContainEqual({ spaceId: second.id, topic: 'details' });
    return stream.hints.splice(0).filter((hint) => hint.spaceId === spaceId);
  }
  await drain();

  await other.as(owner).api.spaces.removeMember({ spaceId, userId: editor.id });
  expect(await drain()).toEqual([{ spaceId, topic: 'members' }]);
  await other.as(owner).api.spaces.update({ spaceId, name: 'Thomas' });
  expect(await drain()).toEqual([]);
  await expect(editor.api.spaces.get({ spaceId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('when the LISTEN connection drops, streams end, and new ones hear again', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  let stream = await listen(other.as(viewer));
  const { rowCount } = await server.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'space_hints'`,
  );
  expect(rowCount).toBe(2);
  await expect.poll(() => stream.ended, PATIENT).toBe(true);

  await expect.poll(async () => (await listen(owner)).ended, PATIENT).toBe(false);
  await expect.poll(async () => (stream = await listen(other.as(viewer))).ended, PATIENT).toBe(false);
  await owner.api.spaces.update({ spaceId, name: 'Thomas' });
  await expect.poll(() => stream.hints, PATIENT).toContainEqual({ spaceId, topic: 'details' });
});

test("a device's second stream ends its first, and leaves the user's other device alone", async () => {
  const phone = await server.signUp();
  const laptop = await listen(await server.signIn(phone.email));
  const first = await listen(phone);
  const second = await listen(phone);
  await expect.poll(() => first.ended, PATIENT).toBe(true);

  const { id: spaceId } = await createSpace(phone);
  for (const stream of [laptop, second])
    await expect.poll(() => stream.hints, PATIENT).toEqual([{ spaceId, topic: 'members' }]);
});

test('a server that is told to stop ends its streams and exits', async () => {
  const stream = await listen(other.as(await server.signUp()));
  expect(await other.kill('SIGTERM')).toEqual([0, null]);
  await expect.poll(() => stream.ended, PATIENT).toBe(true);
});
