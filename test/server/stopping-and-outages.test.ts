import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startSaying } from '../support/chat';
import { createSpace } from '../support/family';
import { offerFile } from '../support/files';
import { publishMemorial, sendForm } from '../support/memories';
import { withoutDatabase } from '../support/outages';
import { startServer } from '../support/server';

let server;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

async function openEvents(user, signal?) {
  const batches = await user.api.spaces.events(undefined, { signal });
  await batches.next();
  return batches;
}

/** An upload that the server has begun to store, and whose second half is yet to be sent. */
async function halfUpload(user) {
  const { id, put } = await offerFile(user, 200, { purpose: 'vault' });
  const body = new PassThrough();
  const answer = put(body);
  body.write(Buffer.alloc(100));
  const incoming = join(server.settings.DATA_DIR, 'files', 'incoming');
  await expect.poll(() => existsSync(incoming) && readdirSync(incoming).length).toBe(1);
  return { id, finish: () => (body.end(Buffer.alloc(100)), answer) };
}

test('SIGTERM ends open streams, finishes an upload, and waits for no aborted stream or unused connection', async () => {
  const stopping = await server.spawn();
  const [staying, leaving] = await Promise.all([stopping.signUp(), stopping.signUp()]);
  const hangUp = new AbortController();
  const [events] = await Promise.all([openEvents(staying), openEvents(leaving, hangUp.signal)]);
  const reply = await startSaying(staying, 'I miss him [stall]');
  await reply.until('writing');
  const abandoned = await startSaying(leaving, 'I miss her');
  await abandoned.until('waiting');
  const upload = await halfUpload(staying);
  await once(connect(stopping.port, '127.0.0.1').resume(), 'connect');

  hangUp.abort();
  abandoned.stop();
  const exit = stopping.kill('SIGTERM');
  await expect.poll(async () => (await events.next()).done).toBe(true);
  expect((await upload.finish()).status).toBe(204);
  await expect(reply.until('done')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });

  expect(await exit).toEqual([0, null]);
  // Waiting until the time limit would have logged a warning.
  expect(server.logs()).not.toMatch(/"level":[45]0/);
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual([{ id: upload.id }]);
  for (const user of [staying, leaving]) expect((await server.as(user).api.chat.usage()).used).toBe(0);
});

test('a server outlives its database going away in the middle of a job and of a reply', async () => {
  const owner = await server.signUp();
  const page = await publishMemorial(owner, (await createSpace(owner)).id);
  const health = async () => (await fetch(`${server.url}/api/health`)).status;
  const outage = new EventTarget();
  const sending = vi.spyOn(server.ports.mailer, 'send').mockReturnValueOnce(once(outage, 'begun'));
  await sendForm(`${page}/report`, { reason: 'Before the outage' });
  await expect.poll(() => sending.mock.calls).toHaveLength(1);
  const cue = join(server.settings.DATA_DIR, '..', 'cue');
  const reply = await startSaying(owner, `[await ${cue}][say That is hard.]`);
  await reply.until('writing');

  await withoutDatabase(server, async () => {
    outage.dispatchEvent(new Event('begun'));
    writeFileSync(cue, '');
    await expect(reply.until('done')).rejects.toThrow();
    expect(await health()).toBe(503);
  });

  await expect.poll(health).toBe(200);
  expect(server.logs()).toContain('"route":"chat.send"');
  await sendForm(`${page}/report`, { reason: 'After the outage' });
  await expect.poll(() => server.mailTo('operator@example.com').at(-1)?.text).toContain('After the outage');
});
