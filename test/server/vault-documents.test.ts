import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { folderOf } from '@grief/server/core/files-volume';
import { BOX_OVERHEAD, MAX_DOCUMENT_BYTES } from '@grief/shared/vault/limits';
import { wraps } from '@grief/shared/vault/wraps';
import { afterAll, expect, test } from 'vitest';
import { ownDocuments } from '../../app/src/data/vault/export';
import { offerFile, uploadFile } from '../support/files';
import { pdfOf } from '../support/pdf';
import { startServer } from '../support/server';
import { familyWithVault, vaultDevice } from '../support/vault';

const server = await startServer();
afterAll(server.close);

async function newDevice() {
  const device = vaultDevice(await server.signUp());
  await device.makeSheet();
  return device;
}

async function pathOf({ id }) {
  const { storedAs } = await server.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return join(folderOf(server.settings, storedAs), 'full');
}

const filesOnDisk = () =>
  readdirSync(server.settings.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

test("a marker in a file's text, name and folder is nowhere in the database, the disk, the logs or the mail", async () => {
  const { spaceId, margaret, david } = await familyWithVault(server);
  const code = await margaret.makeSheet();
  await margaret.share(await margaret.add('ZEBRAFINCH', pdfOf(['ZEBRAFINCH']), 'ZEBRAFINCH'), spaceId);
  expect(await david.read('ZEBRAFINCH')).toContain('(ZEBRAFINCH)');

  const { rows } = await server.pool.query(`select schema_to_xml('public', true, false, '') as dump`);
  const [{ dump }] = rows;
  const decoded = dump.match(/[\w+/]{40,}/g).map((text) => Buffer.from(text, 'base64').toString('latin1'));
  const onDisk = [...filesOnDisk(), server.mailFile].map((path) => readFileSync(path, 'latin1'));
  const everything = [dump, ...decoded, ...filesOnDisk(), ...onDisk, server.logs()].join('\n');
  const [{ privateKey, publicKey }] = (await margaret.keyring.read()).keys;
  expect(everything).toContain(publicKey);
  for (const secret of ['ZEBRAFINCH', '%PDF-', privateKey, code.replaceAll(' ', '')])
    expect(everything.includes(secret), secret).toBe(false);
});

test('25 MiB is accepted, one byte more is refused, and a body longer than declared leaves nothing', async () => {
  const device = await newDevice();
  const largest = pdfOf(['Deeds'], MAX_DOCUMENT_BYTES);
  const deeds = await device.add('Deeds', largest);
  expect(deeds.sizeBytes).toBe(MAX_DOCUMENT_BYTES);
  expect(largest.equals(await device.download(deeds))).toBe(true);

  await expect(device.add('More', Buffer.concat([largest, Buffer.of(10)]))).rejects.toThrow('up to 25 MB');
  const id = await uploadFile(device.user, Buffer.alloc(MAX_DOCUMENT_BYTES + BOX_OVERHEAD + 1), {
    purpose: 'vault',
  });
  await expect(device.finishUpload({ ...deeds.own, details: deeds.details, id })).rejects.toThrow(
    'up to 25 MB',
  );

  const before = filesOnDisk();
  const { put } = await offerFile(device.user, 100, { purpose: 'vault' });
  expect((await put(Buffer.alloc(101))).status).toBe(413);
  expect(filesOnDisk()).toEqual(before);
  expect(await device.names()).toEqual(['Deeds']);
});

test('a flipped byte, two files swapped and HTML named .pdf cannot be opened', async () => {
  const device = await newDevice();
  const [one, two] = [await device.add('One'), await device.add('Two')];
  const original = readFileSync(await pathOf(one));
  const page = Buffer.from('<html><script>alert(1)</script>');
  const forgeries = [
    original.with(50, original[50] ^ 1),
    readFileSync(await pathOf(two)),
    await wraps.contents(one.id).close(one.fileKey, new Uint8Array(page)),
  ];
  for (const forgery of forgeries) {
    writeFileSync(await pathOf(one), forgery);
    await expect(device.read('One')).rejects.toThrow('Cannot open');
  }
  await expect(device.add('will.pdf', page)).rejects.toThrow('Cannot open will.pdf: it is a web page');

  const swapped = { details: two.details, sealedKey: two.own.sealedKey };
  await server.db.updateTable('vaultDocuments').set(swapped).where('id', '=', one.id).execute();
  expect(await device.fetchShelf()).toMatchObject({ documents: [{ id: two.id }], damaged: [{ id: one.id }] });
});

test('a document is renamed, moved, exported and deleted, and finishing twice makes only one', async () => {
  const device = await newDevice();
  const queued = await device.send('Scan.PDF');
  await Promise.all([device.finishUpload(queued), device.finishUpload(queued)]);
  const longest = { name: 'वसीयत'.repeat(24), folder: '遺言'.repeat(30) };
  await device.describe(await device.find('Scan'), longest);
  expect((await device.fetchShelf()).documents).toMatchObject([longest]);

  await device.describe(await device.find(longest.name), { name: ' وصية  🌹 ', folder: '../Will' });
  const second = await device.add('وصية 🌹', pdfOf(['Second']), '../Will');
  const { documents, unopened } = await ownDocuments(device);
  expect(documents.map(({ path }) => path)).toEqual(['-Will/وصية 🌹.pdf', '-Will/وصية 🌹 (2).pdf']);
  expect([Buffer.from(await documents[0].read()), unopened]).toEqual([pdfOf(['Second']), 0]);

  const path = await pathOf(second);
  await device.user.api.vault.documents.remove({ id: second.id });
  expect(await device.names()).toHaveLength(1);
  await expect.poll(() => existsSync(path)).toBe(false);
});

test('only its owner can change a document, and a private one is hidden from family and strangers alike', async () => {
  const { spaceId, margaret, anna, will } = await familyWithVault(server);
  const diary = await margaret.add('Diary');
  for (const other of [anna, await newDevice()]) {
    const { documents } = other.user.api.vault;
    const { id, details } = will;
    await expect(other.download(diary)).rejects.toThrow('no longer available');
    await expect(documents.describe({ id, details })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(documents.remove({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(
      documents.create({ ...will.own, keyId: await other.keyId(), id, details }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  }
  await expect(anna.share(diary, spaceId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await anna.user.api.vault.spaces.unshare({ spaceId, id: will.id });
  expect(await anna.user.api.vault.documents.list()).toMatchObject([{ id: will.id, own: null }]);

  expect((await fetch(`${server.url}/api/vault/documents/${will.id}/contents`)).status).toBe(401);
  for (const id of ['nonsense', '%00', randomUUID()])
    expect((await anna.user.fetch(`/api/vault/documents/${id}/contents`)).status).toBe(404);
});
