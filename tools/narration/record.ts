// Records the named sessions, or all of them: npm run record -- [ID...]
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseScript } from '../../shared/src/narration';
import { encode } from './encode';
import { secondsOf, silence, speak } from './voice';

const FOLDER = join(import.meta.dirname, '../../content/audio');
const FRONT_MATTER = /^---\r?\n.*?\n---\r?\n/s;
const BETWEEN_SENTENCES_SEC = 0.9;

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

async function narrate(script: string): Promise<Buffer> {
  const parts = [silence(0.5)];
  for (const { words, pauseSec } of parseScript(script)) {
    for (const { segment } of sentences.segment(words)) {
      parts.push(await speak(segment.trim()), silence(BETWEEN_SENTENCES_SEC));
    }
    parts.push(silence(pauseSec));
  }
  return Buffer.concat(parts);
}

async function record(id: string): Promise<void> {
  const scriptFile = join(FOLDER, `${id}.md`);
  const source = await readFile(scriptFile, 'utf8');
  const speech = await narrate(source.replace(FRONT_MATTER, ''));
  const durationSec = Math.ceil(secondsOf(speech)) + 2;
  encode(Buffer.concat([speech, silence(durationSec - secondsOf(speech))]), join(FOLDER, `${id}.mp3`));
  await writeFile(scriptFile, source.replace(/^durationSec:.*$/m, `durationSec: ${durationSec}`));
  console.log(`${id}: ${durationSec} seconds`);
}

const named = process.argv.slice(2);
const scripts = (await readdir(FOLDER)).filter((name) => name.endsWith('.md'));
for (const name of named.length > 0 ? named : scripts) await record(basename(name, '.md'));
