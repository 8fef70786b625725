import { randomUUID } from 'node:crypto';
import { Lexer } from 'marked';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ownAddress } from '../support/clients';
import { createFamily, createSpace } from '../support/family';
import { uploadPhoto } from '../support/files';
import { addMemory, draftMemorial, publishMemorial, sendForm } from '../support/memories';
import { times } from '../support/outcomes';
import { startServer } from '../support/server';

let server, spaceId, owner, editor, viewer, hoursAhead;

beforeAll(async () => {
  server = await startServer({
    ports: { clock: { now: () => new Date(Date.now() + (hoursAhead ?? 0) * 3_600_000) } },
  });
});
beforeEach(async () => {
  hoursAhead = 0;
  ({ spaceId, owner, editor, viewer } = await createFamily(server));
});
afterAll(() => server.close());

const read = async (url) => (await fetch(url)).text();
const statusOf = async (url, headers?) => (await fetch(url, { headers })).status;

test("an editor's draft is not public until the owner publishes that very version", async () => {
  const url = await publishMemorial(owner, spaceId, { headline: 'Husband and dad' });
  expect(url).toMatch(/\/m\/[0-9a-f]{24}$/);
  const seen = await owner.api.memorial.get({ spaceId });
  const id = await uploadPhoto(editor, spaceId);
  const drafted = await draftMemorial(editor, spaceId, {
    headline: 'A draft',
    photos: [{ id, caption: '' }],
  });
  expect([seen.changed, drafted.changed, drafted.editedByName]).toEqual([false, true, 'Anna']);

  await expect(owner.api.memorial.publish({ spaceId, version: seen.version })).rejects.toThrow(
    'preview it again',
  );
  expect(await read(url)).not.toContain('A draft');
  expect(await statusOf(`${url}/photos/${id}/small`)).toBe(404);
  expect(await owner.api.memorial.publish({ spaceId, version: drafted.version })).toMatchObject({
    url,
    changed: false,
  });
  expect(await read(url)).toContain('A draft');
});

test('after unpublishing, a saved photo address gives the same 404 as an unknown page', async () => {
  const [id, unchosen] = [await uploadPhoto(owner, spaceId), await uploadPhoto(viewer, spaceId)];
  await addMemory(viewer, spaceId, 'Only for the family', unchosen);
  const url = await publishMemorial(owner, spaceId, { photos: [{ id, caption: '' }] });
  const page = await read(url);
  const [, photo] = /property="og:image" content="(.+?)"/.exec(page);
  const { headers } = await fetch(photo);
  const saved = { 'if-none-match': headers.get('etag'), range: 'bytes=0-99' };
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'image/jpeg',
    'private, no-cache',
  ]);
  expect(await statusOf(photo, saved)).toBe(304);
  expect(page).not.toContain('Only for the family');
  expect(await statusOf(`${url}/photos/${unchosen}/small`)).toBe(404);
  for (const typed of [`${url}/`, `${url}.`, url.replace(/\w+$/, (slug) => slug.toUpperCase())])
    expect(await read(typed)).toBe(page);

  await owner.api.memorial.unpublish({ spaceId });
  const unknown = await read(`${server.url}/m/${'0'.repeat(24)}`);
  expect(unknown).toContain('not available');
  for (const address of [url, photo, `${url}/photos/${id}`, `${url}/report`, `${url}/x/y`, `${url}%00`]) {
    const response = await fetch(address, { headers: saved });
    expect([response.status, response.headers.get('etag'), await response.text()]).toEqual([
      404,
      null,
      unknown,
    ]);
  }
  expect(await publishMemorial(owner, spaceId)).toBe(url);
});

test('a script is shown as text wherever it is typed, and other alphabets stay whole', async () => {
  const script = '"><script>alert(1)</script>';
  const alphabets = 'سلام שלום नमस्ते Nguyễn 🌱';
  const url = await publishMemorial(owner, spaceId, {
    ...Object.fromEntries(
      ['name', 'headline', 'serviceVenue', 'serviceNotes', 'donationCause'].map((field) => [field, script]),
    ),
    showService: true,
    bio: `<script>alert(2)</script>\n\n**Kind** ${alphabets} ![x](https://example.org/x.png) [y](javascript:alert(3))`,
    photos: [{ id: await uploadPhoto(owner, spaceId), caption: script }],
    stories: [{ id: randomUUID(), text: script, author: script, memoryId: null }],
  });
  const response = await fetch(url);
  const page = await response.text();
  expect(page).not.toMatch(/<script|src="http|href="javascript/);
  for (const kept of ['&#60;script&#62;alert(2)', '<strong>Kind</strong>', alphabets])
    expect(page).toContain(kept);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
  });
});

test('a biography is parsed when it is saved, and never for a visitor', async () => {
  const parse = vi.spyOn(Lexer, 'lex');
  const url = await publishMemorial(owner, spaceId, { bio: 'Always *early*' });
  expect(parse).toHaveBeenCalled();
  parse.mockClear();
  const { previewUrl } = await owner.api.memorial.get({ spaceId });
  for (const address of [url, previewUrl]) expect(await read(address)).toContain('Always <em>early</em>');
  expect(parse).not.toHaveBeenCalled();
  parse.mockRestore();
});

test('when the funeral is moved, the family is told until the published page has caught up', async () => {
  const contradicts = async () => (await editor.api.memorial.get({ spaceId })).contradictsPlan;
  await owner.api.funeral.updatePlan({ spaceId, date: '2090-07-14' });
  await publishMemorial(owner, spaceId, { showService: true, serviceDate: '2090-07-14' });
  expect(await contradicts()).toBe(false);
  await editor.api.funeral.updatePlan({ spaceId, date: '2090-07-17' });
  await draftMemorial(editor, spaceId, { serviceDate: '2090-07-17' });
  expect(await contradicts()).toBe(true);
  await publishMemorial(owner, spaceId);
  expect(await contradicts()).toBe(false);
});

test("a draft takes only its own space's photos and memories, 30 photos, and web addresses", async () => {
  const elsewhere = (await createSpace(owner)).id;
  const id = await uploadPhoto(owner, elsewhere);
  const memoryId = (await addMemory(owner, elsewhere, 'Elsewhere')).id;
  const refusals = [
    [{ portraitId: id }, 'Their photo is no longer here'],
    [{ photos: [{ id, caption: '' }] }, 'Photo 1 is no longer here'],
    [{ photos: Array(2).fill({ id, caption: '' }) }, 'are the same'],
    [{ photos: Array.from({ length: 31 }, () => ({ id: randomUUID(), caption: '' })) }, 'room for 30 photos'],
    [{ stories: [{ id, text: 'x', author: '', memoryId }] }, 'Story 1'],
    ...['javascript:alert(1)', 'javascript://example.org/%0Aalert(1)', 'the hospice', 'ann@example.org'].map(
      (donationUrl) => [{ donationUrl }, 'web address'],
    ),
  ];
  for (const [fields, message] of refusals)
    await expect(draftMemorial(owner, spaceId, fields)).rejects.toThrow(message);
  const { draft } = await draftMemorial(owner, spaceId, { donationUrl: ' www.example.org/@tom ' });
  expect(draft.donationUrl).toBe('https://www.example.org/@tom');
});

test('a preview ends with its time or with the membership', async () => {
  await draftMemorial(editor, spaceId, { bio: 'Not yet public' });
  const [mine, theirs] = await Promise.all(
    [owner, viewer].map(async ({ api }) => (await api.memorial.get({ spaceId })).previewUrl),
  );
  expect(await read(theirs)).toContain('Not yet public');
  await owner.api.spaces.removeMember({ spaceId, userId: viewer.id });
  hoursAhead = 0.9;
  expect(
    await Promise.all([mine, theirs, theirs.replace(viewer.id, owner.id)].map((url) => statusOf(url))),
  ).toEqual([200, 404, 404]);
  hoursAhead = 2;
  expect(await statusOf(mine)).toBe(404);
});

test('the service shows only when asked, with directions and a calendar file at the right instant', async () => {
  const url = await publishMemorial(owner, spaceId, {
    serviceDate: '2090-07-14',
    serviceTime: '09:30',
    serviceTimeZone: 'Australia/Sydney',
    serviceVenue: 'Rookwood',
    serviceNotes: 'No black\nEND:VEVENT',
    livestreamUrl: 'example.org/watch',
  });
  expect(await read(url)).not.toMatch(/Rookwood|No black|example\.org/);
  expect(await statusOf(`${url}/service.ics`)).toBe(404);

  await publishMemorial(owner, spaceId, { showService: true });
  expect(await read(url)).toMatch(
    /14 July 2090[^]*9:30\sam, Sydney time[^]*destination=Rookwood[^]*example\.org\/watch/,
  );
  const calendar = await read(`${url}/service.ics`);
  expect(calendar).toContain('DTSTART:20900713T233000Z');
  expect(calendar.match(/^END:VEVENT/gm)).toHaveLength(1);

  await publishMemorial(owner, spaceId, { serviceDate: '2025-11-27', serviceTime: null });
  expect(await read(`${url}/service.ics`)).toContain('DTSTART;VALUE=DATE:20251127');
  expect(await read(url)).not.toContain('Get directions');
});

test("visitors' memories are off at first, wait for approval, and are limited without losing words", async () => {
  const url = await publishMemorial(owner, spaceId);
  const words = { name: 'Priya', text: 'He mended our gate.' };
  async function expectReturned(response, status, text = words.text) {
    expect(response.status).toBe(status);
    expect(await response.text()).toContain(`${text}</textarea`);
  }
  expect(await read(url)).not.toContain('<form');
  await expectReturned(await sendForm(`${url}/memories`, words), 403);

  await owner.api.memorial.acceptMemories({ spaceId, acceptsMemories: true });
  await expectReturned(await sendForm(`${url}/memories`, { text: words.text }), 400);
  const address = ownAddress();
  for (const response of await times(40, () => sendForm(`${url}/memories`, words, address)))
    expect(await response.text()).toContain('Thank you');
  await expectReturned(await sendForm(`${url}/memories`, words, address), 429);

  const [{ id }, ...repeats] = await owner.api.memorial.visitorMemories({ spaceId });
  expect(repeats).toEqual([]);
  await sendForm(`${url}/memories`, { name: 'Colin', text: 'a\r\n'.repeat(1000) });
  expect(await owner.api.memorial.get({ spaceId })).toMatchObject({ waiting: 2 });
  const told = () =>
    server.mailTo(owner.email).filter(({ subject }) => subject === 'Someone has left a memory');
  await expect.poll(told).toHaveLength(1);

  expect(await read(url)).not.toContain(words.text);
  await owner.api.memorial.approveMemory({ spaceId, id, approved: true });
  expect(await read(url)).toContain(words.text);
  await owner.api.memorial.deleteMemory({ spaceId, id });
  expect(await read(url)).not.toContain(words.text);
});

test('a report reaches the operator, who can take the page down', async () => {
  const url = await publishMemorial(owner, spaceId);
  await owner.api.memorial.acceptMemories({ spaceId, acceptsMemories: true });
  await sendForm(`${url}/memories`, { name: 'Someone', text: 'Unkind words' });
  const [{ id }] = await owner.api.memorial.visitorMemories({ spaceId });
  await owner.api.memorial.approveMemory({ spaceId, id, approved: true });

  await sendForm(`${url}/memories`, { name: 'Colin', text: 'Not yet approved' });
  const form = await read(`${url}/report`);
  expect([form.includes(id), form.includes('Colin')]).toEqual([true, false]);
  expect((await sendForm(`${url}/report`, { reason: ' ' })).status).toBe(400);
  await sendForm(`${url}/report`, { reason: 'This is cruel.', memory: id, email: 'jean@example.com' });
  await expect
    .poll(() => server.mailTo('operator@example.com')[0]?.text)
    .toMatch(new RegExp(`${url}[^]*Unkind words[^]*This is cruel[^]*jean@example.com`));
  const address = ownAddress();
  const flood = await Promise.all(
    Array.from({ length: 7 }, () => sendForm(`${url}/report`, { reason: 'x', memory: '?' }, address)),
  );
  expect(flood.filter(({ ok }) => ok)).toHaveLength(5);

  await server.db.updateTable('memorials').set({ suspended: true }).where('spaceId', '=', spaceId).execute();
  await expect(publishMemorial(owner, spaceId)).rejects.toThrow('operator@example.com');
  expect(await statusOf(url)).toBe(404);
  expect(server.logs()).not.toMatch(/cruel|a request failed/);
});
