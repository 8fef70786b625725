import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { copyPortrait } from '@grief/server/core/files';
import { folderOf } from '@grief/server/core/files-volume';
import { sweepFiles } from '@grief/server/features/files/sweep';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPerson } from '../support/clients';
import { addMember, createFamily, createSpace } from '../support/family';
import { GARDEN_HEIC, GARDEN_JPEG, offerFile, uploadFile, uploadPhoto } from '../support/files';
import { publishMemorial } from '../support/memories';
import { startServer } from '../support/server';

const garden = readFileSync(GARDEN_JPEG);
let server, spaceId, owner, viewer;

beforeAll(async () => {
  server = await startServer();
  ({ spaceId, owner, viewer } = await createFamily(server));
});
afterAll(() => server.close());

const rowOf = (id) => server.db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
const bytesOf = async (id) => folderOf(server.settings, (await rowOf(id)).storedAs);
const incoming = () => readdirSync(join(server.settings.DATA_DIR, 'files/incoming'));
const onDisk = () =>
  readdirSync(server.settings.DATA_DIR, { recursive: true }).filter((path) => /(full|original)$/.test(path));
const look = (user, id, size = 'full') => user.fetch(`/api/photos/${id}/${size}`);
const plain = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A body that the test feeds by hand. */
function slowBody(first) {
  let feed;
  const body = new ReadableStream({ start: (controller) => (feed = controller).enqueue(first) });
  return { body, feed };
}

// Where the corner that was stored top left belongs, by the EXIF standard.
test.each([
  [1, 'top left'],
  [2, 'top right'],
  [3, 'bottom right'],
  [4, 'bottom left'],
  [5, 'top left'],
  [6, 'top right'],
  [7, 'bottom right'],
  [8, 'bottom left'],
])('a JPEG with orientation %i and GPS comes back upright and without it', async (orientation, corner) => {
  const sent = await plain(60, 40)
    .composite([{ input: await plain(16, 16, 'black').png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitude: '53/1 48/1 0/1', GPSMapDatum: 'WHERE-WE-LIVE' } })
    .jpeg()
    .toBuffer();
  expect(sent.includes('WHERE-WE-LIVE')).toBe(true);
  const id = await uploadFile(viewer, sent, { spaceId });

  for (const size of ['full', 'thumbnail', 'small']) {
    const picture = sharp(await (await look(owner, id, size)).arrayBuffer());
    const { width, height, exif } = await picture.metadata();
    expect([width, height, exif]).toEqual(orientation > 4 ? [40, 60, undefined] : [60, 40, undefined]);
    const [x, y] = [corner.includes('left') ? 4 : width - 4, corner.includes('top') ? 4 : height - 4];
    expect((await picture.greyscale().raw().toBuffer())[y * width + x]).toBeLessThan(60);
  }
  expect(readdirSync(await bytesOf(id))).toEqual(['full', 'small', 'thumbnail']);
});

test('a large PNG is kept at 2048 pixels, with smaller sizes', async () => {
  const id = await uploadFile(owner, await plain(3000, 1500).png().toBuffer(), { mime: 'image/png' });
  const widthOf = async (size) =>
    (await sharp(await (await look(owner, id, size)).arrayBuffer()).metadata()).width;
  expect(await Promise.all(['full', 'thumbnail', 'small'].map(widthOf))).toEqual([2048, 720, 400]);
});

test('an SVG, a HEIC, half a JPEG and huge dimensions are refused, and leave nothing', async () => {
  const before = onDisk();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [svg, readFileSync(GARDEN_HEIC), garden.subarray(0, 3000), garden.subarray(0, 3)])
    await expect(uploadFile(owner, bytes)).rejects.toThrow('could not be read as a photo');

  const huge = Buffer.from(garden);
  huge.writeUInt32BE(0xea60ea60, huge.indexOf('ffc0', 0, 'hex') + 5);
  await expect(uploadFile(owner, huge)).rejects.toThrow('under 25 megapixels');
  await expect(offerFile(owner, 16 * 2 ** 20)).rejects.toThrow('under 15 MB');
  await expect(offerFile(owner, 9, { mime: 'image/svg+xml' })).rejects.toThrow('JPEG or PNG');
  expect(onDisk()).toEqual(before);
});

test('a body longer or shorter than declared, or one that breaks off, leaves nothing', async () => {
  const before = onDisk();
  const { id, put } = await offerFile(owner, 1000, { purpose: 'vault' });
  // This body never ends, so an answer shows that it was cut off.
  expect((await put(slowBody(randomBytes(1001)).body)).status).toBe(413);
  expect((await put(randomBytes(999))).status).toBe(400);

  const { body, feed } = slowBody(randomBytes(500));
  const sending = put(body).catch(() => 'broken');
  await expect.poll(incoming).toHaveLength(1);
  feed.error(new Error('no signal'));
  expect(await sending).toBe('broken');
  await expect.poll(incoming).toEqual([]);
  expect([await rowOf(id), onDisk()]).toEqual([undefined, before]);
  expect(server.logs()).not.toContain('a request failed');
});

test("a token works only for its user, and an id never replaces anyone's file", async () => {
  const mine = await offerFile(owner, 4, { purpose: 'vault' });
  const theirs = await offerFile(viewer, 4, { purpose: 'vault', id: mine.id });
  expect((await mine.put('evil', viewer)).status).toBe(403);
  expect((await mine.put('good')).status).toBe(204);
  const before = onDisk();
  expect((await theirs.put('evil')).status).toBe(409);
  expect((await mine.put('late')).status).toBe(204);
  expect((await offerFile(owner, 4, { purpose: 'vault', id: mine.id })).token).toBeNull();
  expect(readFileSync(join(await bytesOf(mine.id), 'full'), 'utf8')).toBe('good');
  expect(onDisk()).toEqual(before);
  expect((await look(owner, mine.id)).status).toBe(404);
});

test('photos are for members, and a member removed during an upload stores nothing', async () => {
  const cousin = await server.signUp();
  const [photo, portrait] = [await uploadPhoto(owner, spaceId), await uploadPhoto(owner)];
  const unknown = await (await look(cousin, randomUUID())).text();
  for (const response of [
    await look(cousin, photo),
    await look(viewer, portrait),
    await look(owner, 'x', 'y'),
  ])
    expect([response.status, await response.text()]).toEqual([404, unknown]);
  expect((await fetch(`${server.url}/api/photos/${photo}/full`)).status).toBe(401);
  await expect(uploadPhoto(cousin, spaceId)).rejects.toMatchObject({ code: 'NOT_FOUND' });

  await addMember(owner, spaceId, cousin, 'viewer');
  const before = onDisk();
  const { body, feed } = slowBody(garden);
  const sending = (await offerFile(cousin, garden.length, { spaceId })).put(body);
  await expect.poll(incoming).toHaveLength(1);
  await owner.api.spaces.removeMember({ spaceId, userId: cousin.id });
  feed.close();
  expect([(await sending).status, onDisk()]).toEqual([404, before]);
});

test('an account that has used its allowance is told so', async () => {
  const user = await server.signUp();
  for (let count = 0; count < 3; count++) await uploadFile(user, randomBytes(9), { purpose: 'vault' });
  await server.db.updateTable('files').set({ size: 2e9 }).where('userId', '=', user.id).execute();
  await expect(uploadPhoto(user)).rejects.toThrow('5 GB');
});

test("bytes follow their row, and a space's copy of a portrait outlives the account", async () => {
  const user = await server.signUp();
  const { id: spaceId } = await createSpace(owner);
  const photoId = await uploadPhoto(user);
  const copyFor = ({ id }) => copyPortrait(server.services, server.db, { photoId, spaceId, userId: id });
  expect(await copyFor(owner)).toBeNull();
  const copy = await copyFor(user);
  const folders = [await bytesOf(photoId), await bytesOf(copy)];

  await server.db.deleteFrom('users').where('id', '=', user.id).execute();
  await expect.poll(() => folders.map(existsSync)).toEqual([false, true]);
  expect((await look(owner, copy, 'small')).status).toBe(200);
  await owner.api.spaces.delete({ spaceId });
  await expect.poll(() => folders.map(existsSync)).toEqual([false, false]);
});

test('a file whose bytes were not restored is not found, and stops nothing else', async () => {
  const photoId = await uploadPhoto(owner);
  const space = await createSpace(owner, { photoId });
  const url = await publishMemorial(owner, space.id, { portraitId: space.photoId });
  for (const id of [photoId, space.photoId]) rmSync(await bytesOf(id), { recursive: true });

  const response = await look(owner, photoId);
  expect([response.status, (await response.json()).message]).toEqual([404, 'That file is no longer here.']);
  const visitors = await fetch(`${url}/photos/${space.photoId}/small`);
  expect([visitors.status, visitors.headers.get('etag')]).toEqual([404, null]);
  expect(await createSpace(owner, { photoId })).toMatchObject({ photoId: null });
  expect(server.logs()).toContain('a stored file is missing');
});

test('the sweep takes old files that nothing uses, and no others', async () => {
  const [unused, onPerson, onSpace] = [
    await uploadPhoto(owner),
    await uploadPhoto(owner),
    await uploadPhoto(owner, spaceId),
  ];
  await addPerson(owner, { photoId: onPerson });
  await server.db.updateTable('spaces').set({ photoId: onSpace }).where('id', '=', spaceId).execute();
  await server.db.updateTable('files').set({ createdAt: '2020-01-01' }).execute();
  const recent = await uploadPhoto(owner);
  const [stray, arriving] = [randomUUID(), randomUUID()].map((name) => folderOf(server.settings, name));
  for (const folder of [stray, arriving]) mkdirSync(folder, { recursive: true });
  const old = await bytesOf(onPerson);
  for (const folder of [stray, old]) utimesSync(folder, 0, 0);

  await sweepFiles(server.services);
  const left = await Promise.all([unused, onPerson, onSpace, recent].map(rowOf));
  expect(left.map(Boolean)).toEqual([false, true, true, true]);
  expect([stray, arriving, old].map(existsSync)).toEqual([false, true, true]);
});
