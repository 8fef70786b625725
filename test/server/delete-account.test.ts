import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createAuthenticator } from '../support/authenticator';
import { addPerson } from '../support/clients';
import { addMember, createFamily, createSpace, invite } from '../support/family';
import { uploadPhoto } from '../support/files';
import { familyWithVault } from '../support/vault';
import { startWithVendors } from '../support/vendors/start';

const MARKER = 'Quillfeather';
const { server, appStore, appleId } = await startWithVendors();
afterAll(() => server.close());

/** Every table, in any schema, with a row that holds one of `traces`. */
async function tablesHolding(...traces) {
  const { rows } = await server.pool.query(
    "select format('%I.%I', schemaname, tablename) as path, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const holding = [];
  for (const { path, tablename } of rows) {
    const found = await server.pool.query(`select from ${path} as whole where whole::text ~* any($1)`, [
      traces,
    ]);
    if (found.rowCount) holding.push(tablename);
  }
  return holding;
}

const filesOnDisk = () =>
  new Set(
    readdirSync(server.settings.DATA_DIR, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath }) => basename(parentPath)),
  );

async function useEverything(user, spaceId) {
  const { api } = user;
  await api.profile.update({ displayName: MARKER });
  await api.auth.startEmail({ email: user.email });
  await api.passkeys.add(await createAuthenticator(server.url).create(await api.passkeys.startAdding()));
  await api.passkeys.startAdding();
  await api.apple.link(await appleId.prove({ ...(await api.apple.nonce()), sub: MARKER }));
  await addPerson(user, { name: MARKER, photoId: await uploadPhoto(user) });
  const reply = await api.chat.send({ threadId: randomUUID(), messageId: randomUUID(), text: MARKER });
  while (!(await reply.next()).done);

  await invite(user, spaceId);
  await api.funeral.createTask({ spaceId, id: randomUUID(), title: 'Flowers', assigneeId: user.id });
  const photoId = await uploadPhoto(user, spaceId);
  const memory = await api.memories.add({ spaceId, id: randomUUID(), text: MARKER, photoId });
  const { version } = await api.memorial.update({
    spaceId,
    version: 0,
    headline: 'A gardener',
    photos: [{ id: photoId, caption: MARKER }],
    stories: [{ id: randomUUID(), text: MARKER, author: MARKER, memoryId: memory.id }],
  });
  return (await api.memorial.publish({ spaceId, version })).url;
}

test('deleting an account leaves nothing of the user in any table or file, and the family keeps its own', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  const { user } = margaret;
  await anna.share(await anna.add('Her own deed'), spaceId);
  await anna.user.api.memories.add({
    spaceId,
    id: randomUUID(),
    text: 'Hers',
    photoId: await uploadPhoto(anna.user, spaceId),
  });
  const annas = await server.db
    .selectFrom('files')
    .select('storedAs')
    .where('uploadedBy', '=', anna.user.id)
    .execute();

  const memorialUrl = await useEverything({ ...user, ...(await margaret.asInviter()) }, spaceId);
  const token = await appStore.receipt(appStore.sell(user));
  await user.api.premium.claim({ store: 'apple', token });
  const heirless = await createSpace(user, { name: MARKER });
  await addMember(user, heirless.id, david.user, 'viewer');
  await uploadPhoto(user, heirless.id);

  const traces = [user.id, user.email, MARKER];
  const used =
    'users sign_ins email_challenges challenges passkeys apple_identities purchases records files chat_messages ai_usage spaces memberships invites funeral_tasks memories memorial_stories vault_keys vault_documents vault_shares';
  expect(await tablesHolding(...traces)).toEqual(expect.arrayContaining(used.split(' ')));
  expect(filesOnDisk().size).toBe(annas.length + 4);
  expect(await user.api.account.contributions()).toContainEqual({ spaceId, memories: 1, documents: 1 });

  await user.api.account.delete();

  await expect.poll(() => tablesHolding(...traces)).toEqual([]);
  await expect.poll(filesOnDisk).toEqual(new Set(annas.map(({ storedAs }) => storedAs)));
  await expect.poll(() => appleId.revoked).toEqual([`refresh-${MARKER}`]);
  expect(server.logs()).not.toMatch(new RegExp(traces.join('|')));
  await expect(user.api.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });

  expect(await anna.user.api.spaces.get({ spaceId })).toMatchObject({ role: 'owner', name: 'Tom' });
  expect(await david.user.api.spaces.list()).toMatchObject([{ id: spaceId }]);
  expect(await david.names()).toEqual(['Her own deed']);
  expect(await (await fetch(memorialUrl)).text()).toContain('A gardener');

  const refusal = (refreshToken, userId = user.id) =>
    server
      .client()
      .auth.refresh({ refreshToken, userId })
      .catch(({ data }) => data);
  expect(await refusal(user.refreshToken)).toEqual({ accountDeleted: true });
  expect(await refusal('unknown.token')).toBeUndefined();
  // A shared browser has one cookie, and a sleeping tab may still take it for someone else's.
  expect(await refusal(user.refreshToken, anna.user.id)).toBeUndefined();

  const returned = await server.signUp({ email: user.email });
  expect(returned.id).not.toBe(user.id);
  expect(await returned.api.premium.claim({ store: 'apple', token })).toMatchObject({ premium: true });
});

test('when the owner and the senior editor delete their accounts together, the next editor owns the space', async () => {
  // Not before now: it has a stand-in for Apple, and could take the job that the first test looks for.
  const second = await server.spawn();
  const next = await server.signUp();
  for (let round = 0; round < 5; round++) {
    const { spaceId, owner, editor } = await createFamily(server);
    await addMember(owner, spaceId, next, 'editor');
    await addMember(editor, (await createSpace(editor)).id, owner, 'editor');

    await Promise.all([owner.api.account.delete(), second.as(editor).api.account.delete()]);

    expect(await next.api.spaces.get({ spaceId })).toMatchObject({
      role: 'owner',
      title: 'Remembering Tom',
      members: { length: 2 },
    });
  }
  const ownerless =
    "select from spaces where id not in (select space_id from memberships where role = 'owner')";
  expect((await server.pool.query(ownerless)).rowCount).toBe(0);
});
