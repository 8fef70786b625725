import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { aiAdapters } from '@grief/server/adapters/ai';
import { aiSettings } from '@grief/server/settings/ai';
import Fastify from 'fastify';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { devAiPorts } from '../../dev/stand-ins/ai';
import { writeTinyModel } from '../support/tiny-model';

const folder = mkdtempSync(join(tmpdir(), 'grief-model-'));
const [logged, opened, completions] = [[], [], []];
const http = Fastify();
let url;

function open(settings, adapters = aiAdapters) {
  const config = z
    .object(aiSettings)
    .parse({ MODEL_DIR: join(folder, 'cache'), CHAT_THREADS: 1, CHAT_CONTEXT_TOKENS: 2048, ...settings });
  const { chatModel } = adapters(config, pino({}, { write: (line) => logged.push(line) }));
  opened.push(chatModel);
  return chatModel;
}

const asking = (...texts) => ({
  system: 'Be kind.',
  turns: texts.map((text, index) => ({ role: index % 2 ? 'assistant' : 'user', text })),
  maxTokens: 24,
  temperature: 0,
});

async function ask(model, request, signal = new AbortController().signal) {
  const pieces = [];
  for await (const piece of model.reply(request, signal)) pieces.push(piece);
  return { text: pieces.join(''), chunksRead: pieces.findIndex(Boolean) };
}

// One loopback server plays both the model hub and a model server.
beforeAll(async () => {
  writeTinyModel(join(folder, 'tiny.gguf'));
  await http.register(fastifyStatic, { root: folder, prefix: '/maker/tiny/resolve/main/' });
  http.post('/v1/chat/completions', ({ body }, reply) => {
    completions.push(body);
    const events = [{ role: 'assistant' }, { content: 'Zoë, ' }, { content: 'hello.' }].map(
      (delta) => `data: ${JSON.stringify({ choices: [{ delta }] })}\n\n`,
    );
    if (body.model === 'moved') return reply.redirect(`${url}/elsewhere`, 307);
    if (body.model === 'missing') return reply.code(404).send();
    return [': ping\n\n', ...events, body.model === 'cut-off' ? '' : 'data: [DONE]\n\n'].join('');
  });
  url = await http.listen({ host: '127.0.0.1', port: 0 });
  vi.stubEnv('MODEL_ENDPOINT', url);
});

afterAll(async () => {
  await Promise.all([http.close(), ...opened.map((model) => model?.close())]);
  rmSync(folder, { recursive: true });
});

describe('the built-in engine', () => {
  let model;
  const [ann, bob] = ['Ann misses her sister. '.repeat(20), 'Bob misses his father. '.repeat(20)];

  beforeAll(async () => {
    model = open({ CHAT_MODEL: 'hf:maker/tiny/tiny.gguf' });
    expect(model.state()).toBe('starting');
    await vi.waitFor(() => expect(model.state(), logged.join('')).toBe('ready'), 80_000);
  });

  test('reports its progress while fetching', () => {
    expect(logged.join('')).toContain('model: 100%');
  });

  test("two users' turns alternate, and neither's words bear on the other's reply", async () => {
    const alone = await ask(model, asking(ann));
    const [other, again] = await Promise.all([ask(model, asking(bob)), ask(model, asking(ann))]);
    expect(other.text).not.toBe(alone.text);
    expect(again.text).toBe(alone.text);
  });

  test('reads only what is new, after a reply or a preload', async () => {
    await ask(model, asking(bob));
    const cold = await ask(model, asking(ann, 'I see.', 'Yes.'));
    expect(cold.chunksRead).toBeGreaterThan(5);
    expect((await ask(model, asking(ann, 'I see.', 'No.'))).chunksRead).toBe(0);

    await model.preload(asking(bob, 'I see.'), new AbortController().signal);
    expect((await ask(model, asking(bob, 'I see.', 'Yes.'))).chunksRead).toBe(0);
  });

  test('can be stopped while it is reading, and then serves the next request', async () => {
    const stop = new AbortController();
    const pieces = model.reply(asking('long '.repeat(300)), stop.signal);
    await pieces.next();
    stop.abort();
    await expect(pieces.next()).rejects.toThrow(/abort/);
    expect((await ask(model, asking(ann))).text).toHaveLength(24);
  });

  test('answers when the history, or one message alone, overflows the context', async () => {
    for (const request of [asking(...Array(21).fill('word '.repeat(800))), asking('😢'.repeat(2000))]) {
      expect((await ask(model, request)).text).toHaveLength(24);
    }
  });

  test('holds its output to a schema', async () => {
    const Plan = z.object({ tools: z.array(z.enum(['breathe', 'write'])).length(2) });
    const { text } = await ask(model, { ...asking(ann), maxTokens: 200, schema: z.toJSONSchema(Plan) });
    expect(Plan.parse(JSON.parse(text)).tools).toHaveLength(2);
  });

  test.each(['no-such.gguf', 'hf:maker/tiny/no-such.gguf'])(
    'is unavailable, and says why, with %s',
    async (CHAT_MODEL) => {
      const absent = open({ CHAT_MODEL });
      await expect.poll(absent.state).toBe('unavailable');
      expect(logged.at(-1)).toContain(`${CHAT_MODEL} could not be loaded`);
    },
  );
});

describe('a model server', () => {
  test('streams its reply, and is sent no more than fits', async () => {
    const model = open({ CHAT_SERVER_URL: url, CHAT_MODEL: 'gemma' });
    expect((await ask(model, asking('a'.repeat(9000), 'I see.', 'Hello'))).text).toBe('Zoë, hello.');
    const { messages } = completions.at(-1);
    expect(messages.map(({ role }) => role)).toEqual(['system', 'user', 'assistant', 'user']);
    expect(messages[1].content.length).toBeLessThan(3000);
  });

  test.each(['moved', 'missing', 'cut-off'])('fails when its answer is %s', async (CHAT_MODEL) => {
    await expect(ask(open({ CHAT_SERVER_URL: url, CHAT_MODEL }), asking('Hello'))).rejects.toThrow();
  });

  test('must be on this machine', () => {
    const allowed = (address) => aiSettings.CHAT_SERVER_URL.safeParse(address).success;
    expect(['http://localhost:11434', 'http://127.0.0.1:8080/v1', 'http://[::1]:8000'].every(allowed)).toBe(
      true,
    );
    expect(
      ['https://example.com', 'http://localhost.example.com', 'http://127.0.0.1@example.com'].some(allowed),
    ).toBe(false);
  });
});

test('with the model off, production has none and development has a stand-in that says what it is', async () => {
  expect(open({ CHAT_MODEL: ' OFF ' })).toBeNull();
  expect((await ask(open({ CHAT_MODEL: 'off' }, devAiPorts), asking('Hello'))).text).toMatch(
    /stand-in, not the AI/,
  );
});
