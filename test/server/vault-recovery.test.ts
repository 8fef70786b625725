import { randomUUID } from 'node:crypto';
import { fingerprintOf } from '@grief/shared/vault/wraps';
import { afterAll, expect, test } from 'vitest';
import { asHolder } from '../../app/src/data/vault/flows/user-key';
import { addMember, createSpace } from '../support/family';
import { startServer } from '../support/server';
import { familyWithVault, vaultDevice } from '../support/vault';

const server = await startServer();
afterAll(server.close);

async function ask(device, toContact) {
  await device.requestKey(await device.keyId(), toContact);
  const { id, publicKey } = (await device.keyring.read()).request;
  return { id, fingerprint: await fingerprintOf(publicKey) };
}

async function nameContact(device, spaceId, relative) {
  const { members } = await device.space(spaceId);
  await device.nameContact(members.find(({ userId }) => userId === relative.user.id));
}

async function startAgain(user) {
  const device = vaultDevice(user);
  await device.startAgain(await device.state());
  return device;
}

test('a device keeps its key when the answer to making it is lost, and a key off the curve is refused', async () => {
  const user = await server.signUp();
  const { state, keys } = user.api.vault;
  const create = (input) => keys.create(input).then(() => Promise.reject(new Error('Connection lost')));
  const cutOff = vaultDevice({ ...user, api: { vault: { state, keys: { create } } } });
  await expect(cutOff.makeSheet()).rejects.toThrow('Connection lost');
  await vaultDevice(user, cutOff.keyStore).makeSheet();
  const [{ id: replaces, verifier }, ...others] = (await state()).keys;
  expect(others).toEqual([]);

  const publicKey = Buffer.alloc(65, 4).toString('base64');
  await expect(
    keys.create({ id: randomUUID(), publicKey, verifier, replaces, evenIfInUse: true }),
  ).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('a second device just works before any upload, and nothing is stored under the key that it retired', async () => {
  const user = await server.signUp();
  const [phone, laptop] = [vaultDevice(user), vaultDevice(user)];
  await phone.makeSheet();
  const waiting = await phone.send('From the phone');
  expect(await laptop.isLocked()).toBe(false);
  const sheet = await laptop.makeSheet();
  await laptop.add('From the laptop');

  await expect(phone.finishUpload(waiting)).rejects.toThrow('locked on this device');
  await phone.unlockWithSheet(sheet);
  await phone.finishUpload(waiting);
  expect(await laptop.read('From the phone')).toContain('(From the phone)');
});

test('the sheet unlocks a new device, a typo is named, and a new sheet ends the old one', async () => {
  const { margaret } = await familyWithVault(server);
  const [old, sheet] = [await margaret.makeSheet(), await margaret.makeSheet()];
  const newPhone = vaultDevice(margaret.user);
  const typo = sheet.slice(0, 11) + (sheet[11] === 'B' ? '8' : 'B') + sheet.slice(12);
  await expect(newPhone.unlockWithSheet(typo)).rejects.toThrow('group 3');
  await expect(newPhone.unlockWithSheet(old)).rejects.toThrow('newer one');
  expect(await newPhone.isLocked()).toBe(true);
  await newPhone.unlockWithSheet(sheet.toLowerCase());
  expect(await newPhone.read('The will')).toContain('(The will)');
});

test('another device unlocks a new one, and only a key holder can see or answer the request', async () => {
  const { spaceId, margaret, anna } = await familyWithVault(server);
  await nameContact(margaret, spaceId, anna);
  const laptop = vaultDevice(margaret.user);
  const { id, fingerprint } = await ask(laptop, false);
  await expect(anna.reviewRequest(id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  const holder = await asHolder({ id: await laptop.keyId(), privateKey: 'a guess' });
  const { requests, keys } = laptop.user.api.vault;
  for (const route of [requests.read, requests.answer, keys.setSheet, keys.setContact]) {
    await expect(
      route({ id, holder, sealedKey: 'AAAA', boxedKey: 'AAAA', contact: null }),
    ).rejects.toMatchObject({ code: 'FORBIDDEN' });
  }

  const review = await margaret.reviewRequest(id);
  expect(review.fingerprint).toBe(fingerprint);
  await review.approve();
  await laptop.tend();
  expect(await laptop.read('The will')).toContain('(The will)');
  expect((await laptop.state()).requests).toEqual([]);
});

test('the recovery contact unlocks a new device, gets their copy only meanwhile, and the user is told', async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  await margaret.add('Diary');
  await nameContact(margaret, spaceId, anna);
  const newPhone = vaultDevice(margaret.user);
  const { id, fingerprint } = await ask(newPhone, true);
  await expect.poll(() => server.mailTo(margaret.user.email).at(-1).text).toContain('has asked Anna');
  await expect(david.reviewRequest(id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  const [listed] = (await anna.state()).requests;
  expect(Object.keys(listed).sort()).toEqual(['answer', 'id', 'keyId', 'name', 'toContact', 'userId']);

  const review = await anna.reviewRequest(id);
  expect(review.fingerprint).toBe(fingerprint);
  await review.approve();
  await expect(anna.reviewRequest(id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await newPhone.tend();
  expect(await newPhone.read('Diary')).toContain('(Diary)');
  expect(await anna.names()).toEqual(['The will']);
});

test("a contact's copy goes when they change key, or when the last space in common does", async () => {
  const { spaceId, margaret, anna, david } = await familyWithVault(server);
  const lost = { contact: null, contactLost: true };
  await nameContact(margaret, spaceId, anna);
  await startAgain(anna.user);
  expect(await margaret.state()).toMatchObject(lost);

  await nameContact(margaret, spaceId, david);
  const other = await createSpace(david.user);
  await addMember(david.user, other.id, margaret.user, 'viewer');
  await david.user.api.spaces.leave({ spaceId });
  expect(await margaret.state()).toMatchObject({ contact: { name: 'David' }, contactLost: false });
  await david.user.api.spaces.delete({ spaceId: other.id });
  expect(await margaret.state()).toMatchObject(lost);
});

test("with no way back in, shared documents return after a relative's tap, and the rest when the sheet turns up", async () => {
  const { spaceId, margaret, david } = await familyWithVault(server);
  const oldSheet = await margaret.makeSheet();
  await margaret.add('Diary');
  const newPhone = await startAgain(margaret.user);
  await david.tend();
  expect(await newPhone.names()).toEqual([]);

  await david.confirmMember(spaceId, await newPhone.keyId());
  await david.tend();
  expect(await newPhone.names()).toEqual(['The will']);

  await newPhone.unlockWithSheet(oldSheet);
  await newPhone.bringBack();
  const third = vaultDevice(margaret.user);
  await third.unlockWithSheet(await newPhone.makeSheet());
  expect(await third.read('Diary')).toContain('(Diary)');
});

test("the user's own document that came back through the family stays theirs after unsharing", async () => {
  const { spaceId, margaret, david, will } = await familyWithVault(server);
  const newPhone = await startAgain(margaret.user);
  await david.confirmMember(spaceId, await newPhone.keyId());
  await david.tend();
  await newPhone.tend();
  await margaret.user.api.vault.spaces.unshare({ spaceId, id: will.id });
  expect(await newPhone.read('The will')).toContain('(The will)');
});

test('starting again on one device and then opening the old one loses nothing, and needs no relative', async () => {
  const { spaceId, margaret: oldPhone, anna } = await familyWithVault(server);
  await oldPhone.add('Before');
  await anna.share(await anna.add('Letter'), spaceId);
  const newPhone = await startAgain(oldPhone.user);
  await newPhone.add('After');
  await oldPhone.tend();
  expect(await oldPhone.names()).toEqual(['Before', 'Letter', 'The will']);
  expect(await newPhone.names()).toEqual(['After']);

  await (await newPhone.reviewRequest((await ask(oldPhone, false)).id)).approve();
  await oldPhone.tend();
  await oldPhone.bringBack();
  for (const device of [oldPhone, newPhone])
    expect(await device.names()).toEqual(['After', 'Before', 'Letter', 'The will']);
});

test('a request ends after a day', async () => {
  const { margaret } = await familyWithVault(server);
  const { id } = await ask(vaultDevice(margaret.user), false);
  server.ports.clock.advance(24 * 3_600_000);
  const later = vaultDevice(await server.signIn(margaret.user.email), margaret.keyStore);
  await expect(later.reviewRequest(id)).rejects.toThrow('no longer waiting');
});
