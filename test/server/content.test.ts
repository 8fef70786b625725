import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AUDIO_DIR } from '@grief/server/features/audio/tracks';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

/** As a media element asks: with no bearer token. */
async function play(path, headers = { range: 'bytes=0-9' }) {
  const response = await fetch(server.url + path, { headers });
  return {
    status: response.status,
    headers: response.headers,
    body: Buffer.from(await response.arrayBuffer()),
  };
}

async function subscriber() {
  const user = await server.signUp();
  await server.makePremium(user);
  return { user, tracks: (await user.api.audio.list()).filter(({ premium }) => premium) };
}

test('articles are sent once, and again only to a device with another version', async () => {
  const { api } = await server.signUp();
  const { version, articles } = await api.articles.list({});
  expect(articles).toContainEqual(expect.objectContaining({ id: 'sleep', kind: 'guide', stage: 'any' }));
  expect(await api.articles.list({ version })).toEqual({ version, articles: null });
  expect(await api.articles.list({ version: 'older' })).toEqual({ version, articles });
});

test('a recording is served whole or by range', async () => {
  const [{ id, url, sizeBytes }] = await (await server.signUp()).api.audio.list();
  const file = readFileSync(join(AUDIO_DIR, `${id}.mp3`));

  const whole = await play(url, {});
  expect(whole.headers.get('content-type')).toBe('audio/mpeg');
  expect(whole.body.equals(file)).toBe(true);

  const part = await play(url, { range: 'bytes=5000-5099' });
  expect(part).toMatchObject({ status: 206, body: file.subarray(5000, 5100) });
  expect(part.headers.get('content-range')).toBe(`bytes 5000-5099/${sizeBytes}`);
  expect((await play(url, { range: `bytes=${sizeBytes}-` })).status).toBe(416);
  expect((await play('/api/audio/no-such-session/recording')).status).toBe(404);
});

test('a free account sees the premium sessions, and is refused their sound', async () => {
  const user = await server.signUp();
  const locked = (await user.api.audio.list()).filter(({ premium }) => premium);
  expect(locked).not.toEqual([]);
  for (const { id, url } of locked) {
    expect(url).toBeNull();
    for (const query of ['', '?pass=', '?pass=a.b.c', '?pass=1&pass=2']) {
      expect((await user.fetch(`/api/audio/${id}/recording${query}`)).status).toBe(403);
    }
  }
});

test('a pass opens one session, and ends with the subscription', async () => {
  const { user, tracks } = await subscriber();
  const [first, second] = tracks;
  expect((await play(first.url)).status).toBe(206);
  expect((await play(first.url.replace(first.id, second.id))).status).toBe(403);

  await server.db.updateTable('users').set({ premiumUntil: null }).where('id', '=', user.id).execute();
  expect((await play(first.url)).status).toBe(403);
});

test('a session paused overnight plays on, but its address does not last', async () => {
  const [{ url }] = (await subscriber()).tracks;
  server.ports.clock.advance(23 * 3600_000);
  expect((await play(url)).status).toBe(206);
  server.ports.clock.advance(26 * 3600_000);
  expect((await play(url)).status).toBe(403);
});
