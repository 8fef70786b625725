import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ownAddress } from '../support/clients';
import { addMember, createFamily, createSpace, invite } from '../support/family';
import { addMemory } from '../support/memories';
import { outcome, times } from '../support/outcomes';
import { startServer } from '../support/server';

let server, other;

beforeAll(async () => {
  server = await startServer();
  other = await server.spawn();
});
afterAll(() => server.close());

test('of 40 people who redeem one invitation on two processes, one joins; previews spend nothing', async () => {
  const owner = await server.signUp();
  const { id: spaceId } = await createSpace(owner);
  const { code, link } = await invite(owner, spaceId);
  const racers = await times(40, (index) => (index % 2 ? server : other).signUp());
  await times(2, () => fetch(link).then((page) => page.text()));
  expect(await racers[0].api.spaces.previewInvite({ code })).toMatchObject({
    invitedBy: 'Margaret',
    status: 'open',
  });

  const answers = await Promise.all(
    racers.map(({ api }) => api.spaces.join({ code }).catch(({ message }) => message)),
  );
  expect(answers.filter((answer) => /already used/.test(answer))).toHaveLength(39);
  expect((await owner.api.spaces.get({ spaceId })).members).toHaveLength(2);
});

test('wrong codes are limited for an account and for an address, and right ones are not counted', async () => {
  const [owner, guesser, ...household] = await times(7, () => server.signUp());
  const { code } = await invite(owner, (await createSpace(owner)).id);
  for (let count = 0; count < 11; count++) await guesser.api.spaces.previewInvite({ code });
  const guesses = await times(14, () => outcome(guesser.api.spaces.join({ code: 'UUUUUUUU' })));
  expect(guesses.filter((answer) => answer === 'NOT_FOUND')).toHaveLength(10);
  expect(await outcome(other.as(guesser).api.spaces.join({ code }))).toBe('TOO_MANY_REQUESTS');

  const address = ownAddress();
  const apis = household.map(({ accessToken }) =>
    server.client({ ...address, authorization: `Bearer ${accessToken}` }),
  );
  const shared = await times(45, (index) =>
    outcome(apis[index % 5].spaces.previewInvite({ code: 'UUUUUUUU' })),
  );
  expect(shared.filter((answer) => answer === 'TOO_MANY_REQUESTS')).toHaveLength(5);
});

test('two people change different fields of one task, one cost and the plan, and every change stands', async () => {
  const { spaceId, owner, editor, viewer } = await createFamily(server);
  const [margaret, anna] = [owner.api.funeral, other.as(editor).api.funeral];
  const id = randomUUID();
  await Promise.all([margaret, anna].map((each) => each.createTask({ spaceId, id, title: 'Flowers' })));
  await anna.createCost({ spaceId, id, title: 'Flowers' });
  await Promise.all([
    margaret.updateTask({ spaceId, id, assigneeId: viewer.id }),
    anna.updateTask({ spaceId, id, due: '2027-02-03', status: 'doing' }),
    margaret.updateCost({ spaceId, id, quote: 18_000 }),
    anna.updateCost({ spaceId, id, paidBy: ' Anna ' }),
    margaret.updatePlan({ spaceId, date: '2027-02-05', time: '11:30' }),
    anna.updatePlan({ spaceId, budget: 450_000 }),
  ]);
  expect(await anna.get({ spaceId })).toMatchObject({
    plan: { date: '2027-02-05', time: '11:30', timeZone: 'Europe/London', budget: 450_000, currency: 'GBP' },
    tasks: [{ title: 'Flowers', assigneeId: viewer.id, due: '2027-02-03', status: 'doing' }],
    costs: [{ quote: 18_000, actual: null, paidBy: 'Anna' }],
  });
});

test('of two people who save the same words at once, one wins and the other is told', async () => {
  const { spaceId, owner, editor } = await createFamily(server);
  const { id } = await addMemory(owner, spaceId, 'First');
  const saves = [
    ({ api, email }) => api.memories.update({ spaceId, id, version: 0, text: email }),
    ({ api, email }) => api.memorial.update({ spaceId, version: 0, bio: email }),
    ({ api, email }) => api.funeral.saveNotes({ spaceId, notesVersion: 0, notes: email }),
  ];
  for (const save of saves) {
    const outcomes = await Promise.all([owner, other.as(editor)].map((writer) => outcome(save(writer))));
    expect(outcomes.sort()).toEqual(['CONFLICT', 'done']);
  }

  // The winner's answer was lost, and they try again.
  const { notes } = (await owner.api.funeral.get({ spaceId })).plan;
  await owner.api.funeral.saveNotes({ spaceId, notes, notesVersion: 0 });
  expect((await owner.api.funeral.get({ spaceId })).plan).toMatchObject({ notes, notesVersion: 1 });
});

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
  await expect.poll(() => members.hints).toContainEqual({ spaceId, topic: 'details' });
  await stranger.api.spaces.update({ spaceId: own.id, name: 'Joan' });
  await expect.poll(() => strangers.hints).toContainEqual({ spaceId: own.id, topic: 'details' });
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
    await expect.poll(() => stream.hints).toContainEqual({ spaceId: second.id, topic: 'details' });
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
  await expect.poll(() => stream.ended).toBe(true);

  await expect.poll(async () => (await listen(owner)).ended).toBe(false);
  await expect.poll(async () => (stream = await listen(other.as(viewer))).ended).toBe(false);
  await owner.api.spaces.update({ spaceId, name: 'Thomas' });
  await expect.poll(() => stream.hints).toContainEqual({ spaceId, topic: 'details' });
});

test("a device's second stream ends its first, and leaves the user's other device alone", async () => {
  const phone = await server.signUp();
  const laptop = await listen(await server.signIn(phone.email));
  const first = await listen(phone);
  const second = await listen(phone);
  await expect.poll(() => first.ended).toBe(true);

  const { id: spaceId } = await createSpace(phone);
  for (const stream of [laptop, second])
    await expect.poll(() => stream.hints).toEqual([{ spaceId, topic: 'members' }]);
});

test('a server that is told to stop ends its streams and exits', async () => {
  const stream = await listen(other.as(await server.signUp()));
  expect(await other.kill('SIGTERM')).toEqual([0, null]);
  await expect.poll(() => stream.ended).toBe(true);
});
