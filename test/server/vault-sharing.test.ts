import { leaveAllSpaces } from '@grief/server/core/memberships';
import { vault as contract } from '@grief/shared/contract/vault';
import { CannotOpen } from '@grief/shared/vault/crypto';
import { wraps } from '@grief/shared/vault/wraps';
import { afterAll, expect, test } from 'vitest';
import { grantToNewcomers, openSpaceKeys, startEpoch } from '../../app/src/data/vault/flows/space-keys';
import { asHolder } from '../../app/src/data/vault/flows/user-key';
import { addMember, createFamily, createSpace, invite } from '../support/family';
import { startServer } from '../support/server';
import { familyWithVault, vaultDevice } from '../support/vault';

const server = await startServer();
const second = await server.spawn();
afterAll(server.close);

/** The same device, talking to the other server process. */
const elsewhere = (device) => vaultDevice(second.as(device.user), device.keyStore);
const keyOf = async (device) => (await device.keyring.read()).keys[0];
const remove = (owner, spaceId, { user }) => owner.user.api.spaces.removeMember({ spaceId, userId: user.id });
const waitingMail = ({ user }) =>
  server.mailTo(user.email).filter(({ subject }) => subject.includes('is waiting'));

test('someone who joins later waits, the holders are emailed once, and any of their devices lets them in', async () => {
  const { spaceId, margaret, david } = await familyWithVault(server);
  const jo = vaultDevice(
    await margaret.addMember(spaceId, await server.signUp({ displayName: 'Jo' }), 'editor'),
  );
  await jo.tend();
  expect(await jo.fetchShelf()).toMatchObject({ documents: [], locked: [{ ownerName: 'Margaret' }] });
  await expect(jo.share(await jo.add('Receipt'), spaceId)).rejects.toThrow(
    'once Anna, David or Margaret has let you in',
  );

  await jo.user.api.vault.spaces.remind({ spaceId });
  await expect(jo.user.api.vault.spaces.remind({ spaceId })).rejects.toMatchObject({
    code: 'TOO_MANY_REQUESTS',
  });
  await expect.poll(() => waitingMail(david)).toMatchObject([{ subject: expect.stringMatching(/^Jo /) }]);

  await david.tend();
  expect(await jo.read('The will')).toContain('(The will)');
});

test("a member removed during another's upload takes their shares, and their key opens no new one", async () => {
  const { spaceId, margaret, anna, david, will } = await familyWithVault(server);
  await anna.share(await anna.add("Anna's letter"), spaceId);
  const [[oldEpoch, oldKey]] = await openSpaceKeys(await anna.space(spaceId), [await keyOf(anna)]);
  const underWay = await margaret.send('Deeds');

  await remove(elsewhere(margaret), spaceId, anna);
  await margaret.finishUpload(underWay);
  const stale = { spaceId, id: underWay.id, epoch: oldEpoch, boxedKey: will.own.sealedKey };
  await expect(
    margaret.user.api.vault.spaces.share({ ...stale, holder: await asHolder(await keyOf(margaret)) }),
  ).rejects.toMatchObject({ code: 'CONFLICT' });
  await margaret.share(await margaret.find('Deeds'), spaceId);

  expect(await david.names()).toEqual(['Deeds', 'The will']);
  expect(await david.read('The will')).toContain('(The will)');
  expect(await anna.names()).toEqual(["Anna's letter"]);
  await expect(anna.download(will)).rejects.toThrow('no longer available');
  const [{ epoch, boxedKey }] = (await david.find('Deeds')).shares;
  await expect(wraps.fileKeyForSpace(underWay.id, spaceId, epoch).open(oldKey, boxedKey)).rejects.toThrow(
    CannotOpen,
  );
});

test('rotating needs no list of files and touches none', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  const before = await anna.user.api.vault.documents.list();
  const { state, spaces } = margaret.user.api.vault;
  await remove(margaret, spaceId, david);
  await vaultDevice({ ...margaret.user, api: { vault: { state, spaces } } }, margaret.keyStore).tend();

  expect((await anna.space(spaceId)).epochs).toMatchObject([{ epoch: 2, closed: false }, { closed: true }]);
  expect(await anna.user.api.vault.documents.list()).toEqual(before);
  expect(await anna.read('The will')).toContain('(The will)');
});

test('devices that rotate and share at once, on two servers, end up with one key', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  for (const round of [1, 2, 3, 4]) {
    const letter = await anna.add(`Letter ${round}`);
    await Promise.all([
      elsewhere(anna).share(letter, spaceId),
      remove(margaret, spaceId, david).then(() => Promise.all([margaret.tend(), elsewhere(anna).tend()])),
    ]);
    expect((await margaret.space(spaceId)).epochs).toHaveLength(round + 1);
    await margaret.addMember(spaceId, david.user, 'viewer');
    await Promise.all([margaret.tend(), elsewhere(anna).tend()]);
    for (const device of [margaret, anna, david]) expect(await device.names()).toHaveLength(round + 1);
  }
});

test('of devices that make the first key at once, on two servers, one wins and the others keep nothing', async () => {
  const user = await server.signUp();
  await createSpace(user);
  const devices = [server, second, server, second, server, second].map((each) => vaultDevice(each.as(user)));
  await Promise.all(devices.map((device) => device.tend()));
  const held = await Promise.all(devices.map(async ({ keyring }) => (await keyring.read()).keys));
  const { keys } = await user.api.vault.state();
  expect(keys).toHaveLength(1);
  expect(held.flat()).toMatchObject([{ id: keys[0].id }]);
});

test("two first shares at once agree on the space's key", async () => {
  const { spaceId, owner, editor } = await createFamily(server);
  const devices = [vaultDevice(owner), vaultDevice(second.as(editor))];
  await Promise.all(devices.map((device) => device.tend()));
  const documents = await Promise.all(devices.map((device, index) => device.add(`Paper ${index}`)));
  await Promise.all(devices.map((device, index) => device.share(documents[index], spaceId)));
  for (const device of devices) expect(await device.names()).toEqual(['Paper 0', 'Paper 1']);
});

test('a file shared to two spaces and unshared from one is lost only to that one', async () => {
  const { spaceId, margaret, anna, will } = await familyWithVault(server);
  const other = await createSpace(margaret.user, { name: 'Mum' });
  const jo = vaultDevice(await addMember(margaret.user, other.id, await server.signUp(), 'viewer'));
  await jo.tend();
  await margaret.share(will, other.id);
  expect((await jo.find('The will')).shares).toMatchObject([{ spaceId: other.id }]);

  await margaret.user.api.vault.spaces.unshare({ spaceId, id: will.id });
  expect(await anna.user.api.vault.documents.list()).toEqual([]);
  await expect(anna.download(will)).rejects.toThrow('no longer available');
  expect(await jo.read('The will')).toContain('(The will)');
});

test('a viewer cannot share, only the owner can abandon a chain, and outsiders can do nothing', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  const note = await david.add('Note');
  await expect(david.share(note, spaceId)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  for (const device of [anna, david])
    await expect(device.restartSharing(spaceId)).rejects.toMatchObject({ code: 'FORBIDDEN' });

  await remove(margaret, spaceId, david);
  const holder = await asHolder(await keyOf(david));
  const { sealedKey, keyId } = note.own;
  const input = {
    spaceId,
    holder,
    keyId,
    id: note.id,
    epoch: 2,
    checkValue: holder.proof,
    previousKey: sealedKey,
    boxedKey: sealedKey,
    evenIfInUse: true,
    grants: [note.own],
  };
  for (const { api } of [david.user, await server.signUp()]) {
    for (const route of Object.keys(contract.spaces))
      await expect(api.vault.spaces[route](input), route).rejects.toMatchObject({ code: 'NOT_FOUND' });
  }
});

test("a sign-in from a member's mailbox gets no key, and cannot vouch for itself or rotate", async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  const stranger = vaultDevice(await server.signIn(anna.user.email));
  await expect(stranger.makeSheet()).rejects.toThrow('locked on this device');
  await stranger.startAgain(await stranger.state());
  const key = await keyOf(stranger);
  await expect(stranger.confirmMember(spaceId, key.id)).rejects.toMatchObject({ code: 'FORBIDDEN' });

  const space = await margaret.space(spaceId);
  const tooTrusting = { ...space, members: space.members.map((member) => ({ ...member, trusted: true })) };
  await expect(grantToNewcomers(margaret.user, tooTrusting, await keyOf(margaret))).rejects.toMatchObject({
    code: 'CONFLICT',
  });

  await remove(margaret, spaceId, david);
  const holder = await asHolder(key);
  const grants = [key.id, await margaret.keyId()].map((keyId) => ({ keyId, sealedKey: holder.proof }));
  const next = {
    spaceId,
    epoch: 2,
    checkValue: holder.proof,
    previousKey: holder.proof,
    evenIfInUse: false,
    grants,
  };
  const { spaces } = stranger.user.api.vault;
  await expect(spaces.startEpoch({ ...next, holder })).rejects.toMatchObject({ code: 'CONFLICT' });
  const { id: keyId, verifier } = (await stranger.state()).keys.find(({ retired }) => retired);
  await expect(spaces.startEpoch({ ...next, holder: { keyId, proof: verifier } })).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });

  await margaret.tend();
  expect(await stranger.names()).toEqual([]);
});

async function joinWith({ code }) {
  const device = vaultDevice(await server.signUp({ displayName: 'Jo' }));
  await device.api.spaces.join({ code });
  await device.tend();
  return device;
}

test("an invitation made or read without the owner's key lets its newcomer in only after a relative's tap", async () => {
  const { spaceId, margaret, david } = await familyWithVault(server);
  const phone = { ...margaret.user, ...(await margaret.asInviter()) };
  const [{ id: keyId, verifier }] = (await margaret.state()).keys;
  const locked = { ...(await server.signIn(phone.email)), holder: { keyId, proof: verifier } };

  const made = await joinWith(await invite(locked, spaceId));
  await invite(phone, spaceId);
  const open = (await locked.api.spaces.listInvites({ spaceId })).find(({ status }) => status === 'open');
  const read = await joinWith(open);
  const { id } = await invite(phone, spaceId);
  const repeated = await joinWith(await locked.api.spaces.createInvite({ spaceId, id, role: 'editor' }));
  const proper = await invite(phone, spaceId);
  await phone.api.spaces.listInvites({ spaceId, holder: phone.holder });
  const invited = await joinWith(proper);

  await david.tend();
  expect(await invited.names()).toEqual(['The will']);
  await remove(margaret, spaceId, invited);
  await margaret.tend();
  for (const device of [made, read, repeated]) expect(await device.names()).toEqual([]);

  await david.confirmMember(spaceId, await made.keyId());
  await margaret.tend();
  expect(await made.names()).toEqual(['The will']);
});

test('keys that the family has not confirmed gain nothing by inviting, confirming or handing over to each other', async () => {
  const { spaceId, margaret, anna } = await familyWithVault(server);
  const changed = vaultDevice(await server.signIn(margaret.user.email));
  await changed.startAgain(await changed.state());
  const jo = vaultDevice(await changed.addMember(spaceId, await server.signUp({ displayName: 'Jo' })));
  await jo.tend();
  await changed.api.spaces.handOver({ spaceId, userId: jo.userId });
  const sam = vaultDevice(await jo.addMember(spaceId, await server.signUp({ displayName: 'Sam' })));
  await sam.tend();
  await changed.confirmMember(spaceId, await jo.keyId());
  await jo.confirmMember(spaceId, await changed.keyId());
  for (const device of [margaret, anna]) await device.tend();
  for (const device of [changed, jo, sam]) expect(await device.names()).toEqual([]);

  // In a chain of their own they need no tap, and the family shares nothing into it unasked.
  await jo.restartSharing(spaceId);
  await jo.share(await jo.add('Note'), spaceId);
  expect(await sam.names()).toEqual(['Note']);
  await sam.confirmMember(spaceId, await jo.keyId());
  await expect(anna.share(await anna.add('Letter'), spaceId)).rejects.toThrow('your family invited Jo');
});

test('an owner who first shares from a second device, before anyone has joined, needs no confirming', async () => {
  const user = await server.signUp();
  const { id: spaceId } = await createSpace(user);
  await vaultDevice(user).tend();
  const laptop = vaultDevice(user);
  await laptop.makeSheet();
  await laptop.share(await laptop.add('The will'), spaceId);
  const anna = vaultDevice(await laptop.addMember(spaceId, await server.signUp()));
  for (const device of [anna, laptop]) await device.tend();
  await anna.share(await anna.add('Letter'), spaceId);
  expect(await anna.names()).toEqual(['Letter', 'The will']);
});

test('nobody shares into a chain that a changed key started until they have confirmed it', async () => {
  const { spaceId, owner, editor } = await createFamily(server);
  const [margaret, annasPhone, annasLaptop] = [owner, editor, editor].map((user) => vaultDevice(user));
  await Promise.all([margaret.tend(), annasPhone.tend()]);
  await annasLaptop.makeSheet();
  await annasLaptop.share(await annasLaptop.add('Letter'), spaceId);

  const will = await margaret.add('The will');
  await expect(margaret.share(will, spaceId)).rejects.toThrow("confirm that Anna's new phone");
  await margaret.confirmMember(spaceId, await annasLaptop.keyId());
  await margaret.share(will, spaceId);
  expect(await annasLaptop.names()).toEqual(['Letter', 'The will']);
});

test('a rotation that leaves out someone who remains, or keeps someone who has gone, is refused', async () => {
  const { spaceId, margaret, david } = await familyWithVault(server);
  const { members } = await margaret.space(spaceId);
  await david.user.api.spaces.leave({ spaceId });
  for (const wrong of [members, members.filter(({ name }) => name === 'Margaret')]) {
    const space = { ...(await margaret.space(spaceId)), members: wrong };
    await expect(startEpoch(margaret.user, space, await keyOf(margaret), 'rotate')).rejects.toMatchObject({
      code: 'CONFLICT',
    });
  }
});

test('when nobody can grant the key, the owner starts a new chain and owners share again', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  await anna.share(await anna.add('Letter'), spaceId);
  const newPhone = vaultDevice(margaret.user);
  await newPhone.startAgain(await newPhone.state());
  await newPhone.restartSharing(spaceId);
  expect(await david.user.api.vault.documents.list()).toEqual([]);
  expect((await anna.find('Letter')).shares).toMatchObject([{ lapsed: true }]);

  await anna.confirmMember(spaceId, await newPhone.keyId());
  await anna.share(await anna.find('Letter'), spaceId);
  for (const device of [newPhone, david]) expect(await device.read('Letter')).toContain('(Letter)');
});

test("a deleted account's documents go, and the family's stay", async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  await anna.share(await anna.add('Letter'), spaceId);
  await server.db.transaction().execute(async (trx) => {
    await leaveAllSpaces(trx, margaret.user.id);
    await trx.deleteFrom('users').where('id', '=', margaret.user.id).execute();
  });
  await david.tend();
  expect((await david.space(spaceId)).epochs).toHaveLength(2);
  expect(await david.names()).toEqual(['Letter']);
});
