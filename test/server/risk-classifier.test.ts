import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { learnedClassifier } from '@grief/server/adapters/risk-classifier/classifier';
import { loadEncoder } from '@grief/server/adapters/risk-classifier/encoder';
import { encoderFile } from '@grief/server/adapters/risk-classifier/encoder-file';
import { passagesOf } from '@grief/server/adapters/risk-classifier/passages';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startEncoderHub, WIDTH } from '../stand-ins/encoder-hub';

/** Pinned, because a converter that wrote other bytes would make every new server refuse the real encoder. */
const sha256 = 'a11ef6aa95663ea30a58861c67540410b78440a9961269cf761886bd846ba91b';
const folder = mkdtempSync(join(tmpdir(), 'grief-encoder-'));
let hub;
beforeAll(async () => void (hub = await startEncoderHub()));
afterEach(() => vi.useRealTimers());
afterAll(() => {
  hub.close();
  rmSync(folder, { recursive: true });
});

const sourceAt = (repository) => ({ repository, weights: 'model.safetensors', layers: 1, sha256 });

test('only the first layers are downloaded, once, through an outage, and llama.cpp reads with them', async () => {
  const source = sourceAt(hub.url);
  hub.requestsLeft = 10;
  await expect(encoderFile(source, folder)).rejects.toThrow('answered 503');
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/partial$/)]);
  hub.requestsLeft = Infinity;

  const encoder = await loadEncoder({ MODEL_DIR: folder, CHAT_THREADS: 1 }, { source });
  // This vocabulary has a token for each byte, as the real one has for rare characters.
  const mostBytes = Buffer.byteLength(passagesOf('𠀀'.repeat(1000))[0]);
  const [first, other, again] = await Promise.all(
    ['a heron', 'x'.repeat(mostBytes), 'a heron'].map((text) => encoder.read(text)),
  );
  expect(first.filter(Number.isFinite)).toHaveLength(WIDTH);
  expect(again).toEqual(first);
  expect(other).not.toEqual(first);
  await expect(encoder.read('too late', AbortSignal.abort())).rejects.toThrow('aborted');
  await encoder.close();

  expect(hub.shareSent).toBeLessThan(0.1);
  await expect(encoderFile({ ...source, repository: `${hub.url}/gone` }, folder)).resolves.toMatch(/\.gguf$/);
});

test('two downloads into one folder both end with the encoder', async () => {
  const shared = mkdtempSync(join(folder, 'shared-'));
  await Promise.all([1, 2].map(() => encoderFile(sourceAt(hub.url), shared)));
  expect(readdirSync(shared)).toEqual([expect.stringMatching(/gguf$/)]);
});

test.each([
  ['', `wrong checksum, ${sha256}`],
  ['/gone', 'answered 404'],
])('a download that goes wrong leaves no file: %s %s', async (path, reason) => {
  const empty = mkdtempSync(join(folder, 'empty-'));
  await expect(encoderFile({ ...sourceAt(hub.url + path), sha256: 'another' }, empty)).rejects.toThrow(
    reason,
  );
  expect(readdirSync(empty)).toEqual([]);
});

test('the classifier has no opinion until a later try loads its encoder, and then reads to the end', async () => {
  vi.useFakeTimers();
  const read = async (passage) => [Number(passage.includes('danger')), Number(passage.includes('Dad'))];
  const load = vi.fn().mockRejectedValueOnce(new Error('no network')).mockResolvedValue({ read });
  const network = (weights) => ({ units: [{ weights, bias: 0, effect: 20 }], bias: -10 });
  const head = { atRisk: network([1, 0]), unsureFrom: -1, someoneElse: network([0, 1]) };
  const log = { info: vi.fn(), warn: vi.fn() };
  const { classify, loaded } = learnedClassifier(load, head, log);

  expect(await loaded).toBe(false);
  expect(await classify('I am in danger')).toBeNull();
  expect(log.warn).toHaveBeenCalledWith(expect.stringContaining('no network'));

  await vi.runOnlyPendingTimersAsync();
  const chatter = 'The hedge needs cutting. '.repeat(100);
  expect(await classify(chatter)).toBe('nobody');
  expect(await classify(`Dad is in danger. ${chatter}`)).toBe('someoneElse');
  expect(await classify(`Dad is in danger. ${chatter} I AM IN DANGER`)).toBe('writer');
});

test('unpunctuated writing is read in short passages that never split a phrase', () => {
  for (let before = 0; before < 120; before++) {
    const passages = passagesOf(
      `${'and then '.repeat(before)}i do not want to be here ${'you know '.repeat(120 - before)}`,
    );
    expect(passages.some((passage) => passage.includes('i do not want to be here'))).toBe(true);
    expect(Math.max(...passages.map(({ length }) => length))).toBeLessThanOrEqual(300);
  }
});
