import { randomUUID } from 'node:crypto';
import { ownMemories } from '@grief/server/core/own-memories';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFamily } from '../support/family';
import { uploadPhoto } from '../support/files';
import { addMemory, publishMemorial } from '../support/memories';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const refused = (request, code) => expect(request).rejects.toMatchObject({ code });
const statusOfPhoto = async (user, id) => (await user.fetch(`/api/photos/${id}/small`)).status;

test('pages neither skip nor repeat while the board changes, and a retry adds nothing', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const first = {
    spaceId,
    id: randomUUID(),
    text: ' 1\0\uD83D ',
    photoId: await uploadPhoto(viewer, spaceId),
  };
  await Promise.all([viewer.api.memories.add(first), viewer.api.memories.add(first)]);
  for (const text of ['2', '3', '4']) await addMemory(owner, spaceId, text);

  const page = await owner.api.memories.list({ spaceId, limit: 2 });
  expect(page).toMatchObject({ more: true, memories: [{ text: '4' }, { text: '3' }] });
  await addMemory(owner, spaceId, '5');
  await owner.api.memories.delete({ spaceId, id: page.memories[1].id });
  expect(
    await owner.api.memories.list({ spaceId, limit: 2, before: page.memories[1].position }),
  ).toMatchObject({
    more: false,
    memories: [{ text: '2' }, { text: '1', authorName: 'David', photo: { width: 640, height: 480 } }],
  });
  await expect(addMemory(owner, spaceId, ' \n')).rejects.toThrow('a few words or choose a photo');
  await expect(addMemory(owner, spaceId, 'x'.repeat(2001))).rejects.toThrow('2,000 characters');
});

test('a full board takes no more, even from two people at once, but still answers a retry', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  await server.pool.query(
    `insert into memories (space_id, id, author_id, text, created_at)
    select $1, gen_random_uuid(), $2, 'Whitby', now() from generate_series(1, 4999)`,
    [spaceId, owner.id],
  );
  const tries = await Promise.allSettled([owner, viewer].map((user) => addMemory(user, spaceId, 'The last')));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('up to 5,000 memories'),
  ]);
  const { id } = tries.find(({ value }) => value).value;
  expect(await owner.api.memories.add({ spaceId, id, text: 'The last' })).toMatchObject({ id });
});

test('a viewer changes and deletes their own memories, and cannot take over a photo', async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const [old, next] = [await uploadPhoto(viewer, spaceId), await uploadPhoto(viewer, spaceId)];
  const { id } = await addMemory(viewer, spaceId, 'Mine', old);
  for (const photoId of [old, await uploadPhoto(owner, spaceId), await uploadPhoto(viewer), randomUUID()])
    await refused(addMemory(viewer, spaceId, 'Taken', photoId), 'BAD_REQUEST');

  await viewer.api.memories.update({ spaceId, id, version: 0, text: 'Reworded' });
  expect(await statusOfPhoto(owner, old)).toBe(200);
  const changed = await viewer.api.memories.update({ spaceId, id, version: 0, photoId: next });
  expect(changed).toMatchObject({ text: 'Reworded', photo: { id: next } });
  await refused(
    viewer.api.memories.update({ spaceId, id, version: 1, text: '', photoId: null }),
    'BAD_REQUEST',
  );
  await viewer.api.memories.delete({ spaceId, id });
  expect([await statusOfPhoto(owner, old), await statusOfPhoto(owner, next)]).toEqual([404, 404]);
});

test("someone's memories stay when they leave, are theirs to export, and go with their account", async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  const photoId = await uploadPhoto(viewer, spaceId);
  const { id, text } = await addMemory(viewer, spaceId, 'The tin of string', photoId);
  await addMemory(owner, spaceId, 'Not his');
  const url = await publishMemorial(owner, spaceId, {
    portraitId: photoId,
    photos: [{ id: photoId, caption: '' }],
    stories: [{ id, text, author: 'David', memoryId: id }],
  });
  await viewer.api.spaces.leave({ spaceId });
  expect(await owner.api.memories.get({ spaceId, id })).toMatchObject({ onMemorial: true });
  expect(await (await fetch(url)).text()).toContain(text);
  expect(await ownMemories(server.db, viewer.id)).toMatchObject({
    memories: [{ about: 'Tom', text, photoId }],
    photoIds: [photoId],
  });
  expect(await statusOfPhoto(viewer, photoId)).toBe(200);

  await server.db.deleteFrom('users').where('id', '=', viewer.id).execute();
  expect((await owner.api.memories.list({ spaceId })).memories).toMatchObject([{ text: 'Not his' }]);
  expect(await (await fetch(url)).text()).not.toMatch(new RegExp(`${text}|David|${photoId}`));
  expect(await statusOfPhoto(owner, photoId)).toBe(404);
});

test('deleting a space takes its board, its photos and its page', async () => {
  const { spaceId, owner } = await createFamily(server);
  const photoId = await uploadPhoto(owner, spaceId);
  const { id, text } = await addMemory(owner, spaceId, 'Whitby', photoId);
  await owner.api.spaces.update({ spaceId, photoId });
  const stories = [{ id, text, author: '', memoryId: id }];
  const url = await publishMemorial(owner, spaceId, { photos: [{ id: photoId, caption: '' }], stories });
  await owner.api.spaces.delete({ spaceId });
  expect([(await fetch(url)).status, await statusOfPhoto(owner, photoId)]).toEqual([404, 404]);
});
