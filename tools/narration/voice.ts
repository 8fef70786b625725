import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AutoTokenizer, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';

export const SAMPLE_RATE = 24_000;

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const DELIVERY = { voice: 'af_heart', speed: 0.8 } as const;
/** Zero leaves it to the runtime, which takes every core. */
const THREADS = Number(process.env.THREADS ?? 0);
const CACHE = join(import.meta.dirname, '.cache');

let narrator: Promise<KokoroTTS> | undefined;

async function loadNarrator(): Promise<KokoroTTS> {
  const model = await StyleTextToSpeech2Model.from_pretrained(MODEL, {
    dtype: 'fp32',
    session_options: { intraOpNumThreads: THREADS },
  });
  return new KokoroTTS(model, await AutoTokenizer.from_pretrained(MODEL));
}

/**
 * One sentence as 32-bit float samples. Kokoro cuts long text short, so never give it more.
 * Sentences are kept, so a stopped run carries on and an edit costs only what changed.
 */
export async function speak(sentence: string): Promise<Buffer> {
  const key = createHash('sha256').update(JSON.stringify([MODEL, DELIVERY, sentence]));
  const file = join(CACHE, key.digest('hex'));
  if (!existsSync(file)) {
    const { audio } = await (await (narrator ??= loadNarrator())).generate(sentence, DELIVERY);
    await mkdir(CACHE, { recursive: true });
    await writeFile(`${file}.part`, audio);
    await rename(`${file}.part`, file);
  }
  return readFile(file);
}

export function silence(seconds: number): Buffer {
  return Buffer.alloc(Math.round(seconds * SAMPLE_RATE) * Float32Array.BYTES_PER_ELEMENT);
}

export function secondsOf(samples: Buffer): number {
  return samples.length / Float32Array.BYTES_PER_ELEMENT / SAMPLE_RATE;
}
