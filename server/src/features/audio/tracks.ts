import { statSync } from 'node:fs';
import { join } from 'node:path';
import { AudioTrack } from '@grief/shared/contract/audio';
import { parseScript } from '@grief/shared/narration';
import * as z from 'zod';
import { CONTENT_DIR, readDocuments } from '../../core/content';

export const AUDIO_DIR = join(CONTENT_DIR, 'audio');

const Script = AudioTrack.omit({ sizeBytes: true, transcript: true, url: true })
  .extend({ order: z.number(), body: z.string().min(1) })
  .strict()
  .transform(({ body, ...track }) => ({
    ...track,
    sizeBytes: statSync(join(AUDIO_DIR, `${track.id}.mp3`)).size,
    transcript: parseScript(body).map(({ words }) => words),
  }));

export const TRACKS = readDocuments(AUDIO_DIR, Script);
