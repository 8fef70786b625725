import { randomUUID } from 'node:crypto';
import { leaveAllSpaces } from '@grief/server/core/memberships';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, createFamily, createSpace, invite } from '../support/family';
import { uploadPhoto } from '../support/files';
import { outcome, times } from '../support/outcomes';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const rolesIn = async (user, spaceId) =>
  (await user.api.spaces.get({ spaceId })).members.map(({ name, role }) => `${name} ${role}`);

test("creating a space again changes nothing, and its id opens nobody else's", async () => {
  const [owner, stranger] = await times(2, () => server.signUp());
  const space = await createSpace(owner);
  expect(space).toMatchObject({ title: 'Remembering Tom', role: 'owner', deathDate: '2025-11-08' });
  expect(await createSpace(owner, { id: space.id, name: 'Joan' })).toEqual(space);
  expect(await outcome(createSpace(stranger, { id: space.id }))).toBe('NOT_FOUND');
  expect(await owner.api.spaces.update({ spaceId: space.id })).toEqual(space);
  expect(await owner.api.spaces.update({ spaceId: space.id, name: '' })).toMatchObject({
    title: 'Our family space',
  });
});

test("members see the space's own copy of the portrait, and never the private one", async () => {
  const [owner, viewer] = await times(2, () => server.signUp());
  const privateId = await uploadPhoto(owner);
  const { id: spaceId, photoId } = await createSpace(owner, { photoId: privateId });
  await addMember(owner, spaceId, viewer, 'viewer');
  const statusOf = async (id) => (await viewer.fetch(`/api/photos/${id}/full`, { method: 'HEAD' })).status;
  expect([await statusOf(photoId), await statusOf(privateId)]).toEqual([200, 404]);
  expect(await owner.api.spaces.update({ spaceId, name: 'Thomas' })).toMatchObject({ photoId });
  expect(await owner.api.spaces.update({ spaceId, photoId: null })).toMatchObject({ photoId: null });
});

test('expired, used and revoked codes each say so, and a member spends none', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const [guest, latecomer] = await times(2, () => server.signUp({ displayName: 'Jean' }));
  const [expired, used, revoked] = await times(3, () => invite(owner, spaceId));
  expect(Date.parse(used.expiresAt) - Date.now()).toBeCloseTo(7 * 86_400_000, -6);
  await server.db
    .updateTable('invites')
    .set({ expiresAt: new Date() })
    .where('id', '=', expired.id)
    .execute();
  await owner.api.spaces.revokeInvite({ spaceId, id: revoked.id });
  expect(await viewer.api.spaces.join(used)).toMatchObject({ role: 'viewer' });
  expect(await guest.api.spaces.join(used)).toMatchObject({ role: 'editor' });

  for (const [{ code }, reason] of [
    [expired, 'expired'],
    [used, 'already used'],
    [revoked, 'revoked'],
  ]) {
    await expect(latecomer.api.spaces.previewInvite({ code })).rejects.toThrow(reason);
    await expect(latecomer.api.spaces.join({ code })).rejects.toThrow(reason);
  }
  expect(await owner.api.spaces.listInvites({ spaceId })).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: expired.id, status: 'expired' }),
      { ...used, status: 'used', usedByName: 'Jean' },
      { ...revoked, status: 'revoked' },
    ]),
  );
});

test('a code is read as people type and paste it', async () => {
  const [owner, guest] = await times(2, () => server.signUp());
  const { id } = await invite(owner, (await createSpace(owner)).id);
  await server.db.updateTable('invites').set({ code: 'K01M1PQ7' }).where('id', '=', id).execute();
  for (const code of [
    ' k01m-1pq7 ',
    'KOIM lPQ7',
    'K01M–1PQ7.',
    'Ｋ０１Ｍ１ＰＱ７',
    `Join me: ${server.url}/join/K01M1PQ7?from=mail`,
  ])
    expect(await guest.api.spaces.previewInvite({ code }), code).toMatchObject({ status: 'open' });
  for (const code of ['K01M1PQ', 'K01M1PQ7'.padEnd(2001)])
    await expect(guest.api.spaces.join({ code })).rejects.toThrow('8 letters and numbers');
});

test('a former owner who is removed loses their tasks, and cannot return with a code that they kept', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const kept = await invite(owner, spaceId);
  await owner.api.funeral.createTask({ spaceId, id: randomUUID(), title: 'Flowers', assigneeId: owner.id });
  await owner.api.spaces.handOver({ spaceId, userId: viewer.id });
  expect(await rolesIn(owner, spaceId)).toEqual(['Margaret editor', 'Anna editor', 'David owner']);

  await viewer.api.spaces.removeMember({ spaceId, userId: owner.id });
  expect((await viewer.api.funeral.get({ spaceId })).tasks).toMatchObject([{ assigneeId: null }]);
  await expect(owner.api.spaces.join(kept)).rejects.toThrow('revoked');
});

test('a space always has an owner', async () => {
  const { spaceId, owner, editor } = await createFamily(server);
  const herself = { spaceId, userId: owner.id };
  await expect(owner.api.spaces.changeRole({ ...herself, role: 'viewer' })).rejects.toThrow('needs an owner');
  await expect(owner.api.spaces.removeMember(herself)).rejects.toThrow('needs an owner');
  await owner.api.spaces.leave({ spaceId });
  await expect(editor.api.spaces.leave({ spaceId })).rejects.toThrow('needs an owner');
  expect(await rolesIn(editor, spaceId)).toEqual(['Anna owner', 'David viewer']);
});

test('when an owner and the senior editor go together, the next editor inherits; with none, the space goes', async () => {
  const { spaceId, owner, editor, viewer } = await createFamily(server);
  const junior = await addMember(owner, spaceId, await server.signUp({ displayName: 'Jean' }), 'editor');
  const go = ({ id }) => server.db.transaction().execute((trx) => leaveAllSpaces(trx, id));
  await Promise.all([go(owner), go(editor)]);
  expect(await rolesIn(viewer, spaceId)).toEqual(['David viewer', 'Jean owner']);
  await go(junior);
  expect(await viewer.api.spaces.list()).toEqual([]);
});
