import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { convert, type Layers } from './convert';
import type { Part } from './gguf';

export interface EncoderSource extends Layers {
  /** Of the file that is made from it. */
  sha256: string;
}

/** Hears the share that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Carries on from the end of the file. Two processes may do so at once, since both write the same bytes. */
async function complete(path: string, parts: Part[], onProgress?: OnProgress): Promise<void> {
  const file = await open(path, constants.O_CREAT | constants.O_WRONLY);
  try {
    let position = 0;
    for (const [index, { length, bytes }] of parts.entries()) {
      if ((await file.stat()).size >= position + length) position += length;
      else {
        onProgress?.(index / parts.length);
        for await (const some of bytes())
          position += (await file.write(some, 0, some.length, position)).bytesWritten;
      }
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

async function check(path: string, expected: string): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  const sha256 = hash.digest('hex');
  if (sha256 === expected) return;
  await rm(path);
  throw new Error(`the encoder has the wrong checksum, ${sha256}`);
}

/**
 * The path of the encoder in `folder`, made from the publisher's weights if it is not there yet. It takes its
 * name only once its checksum is right, so no process ever loads half a file or one that was tampered with.
 */
export async function encoderFile(
  source: EncoderSource,
  folder: string,
  onProgress?: OnProgress,
): Promise<string> {
  const path = join(folder, `crisis-encoder-${source.sha256.slice(0, 12)}.gguf`);
  if (existsSync(path)) return path;

  const partial = `${path}.partial`;
  await mkdir(folder, { recursive: true });
  await complete(partial, await convert(source), onProgress);
  await check(partial, source.sha256)
    .then(() => rename(partial, path))
    .catch((error: unknown) => {
      // Another process may have finished first, and moved it.
      if (!existsSync(path)) throw error;
    });
  return path;
}
