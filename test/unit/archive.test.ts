import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createArchive } from '../../app/src/features/settings/export/archive';

function inMemory(limits?) {
  const parts = [];
  const archive = createArchive((number) => {
    parts[number - 1] = [];
    return { write: (bytes) => parts[number - 1].push(Buffer.from(bytes)), save: async () => {} };
  }, limits);
  return { archive, parts, unzipped: () => parts.map((pieces) => unzipSync(Buffer.concat(pieces))) };
}

test('a document is written out as it is added, and long text arrives whole', async () => {
  const { archive, parts, unzipped } = inMemory();
  const document = randomBytes(100_000);
  await archive.add('Documents/Di chúc.pdf', document);
  expect(Buffer.concat(parts[0]).includes(document)).toBe(true);

  const lines = Array.from({ length: 60_000 }, (_, line) => `${line} أفتقدك 🌹 याद आती है\n`);
  await archive.add('Journal.html', lines);
  await archive.save();
  const [files] = unzipped();
  expect(document.equals(files['Documents/Di chúc.pdf'])).toBe(true);
  expect(Buffer.from(lines.join('')).equals(files['Journal.html'])).toBe(true);
});

test('what one ZIP cannot hold goes on in another', async () => {
  const { archive, unzipped } = inMemory({ bytes: 1000, files: 2 });
  for (const [name, size] of Object.entries({ a: 1000, b: 1, c: 1, d: 1 }))
    await archive.add(name, randomBytes(size));
  await archive.save();
  expect(unzipped().map(Object.keys)).toEqual([['a'], ['b', 'c'], ['d']]);
});
