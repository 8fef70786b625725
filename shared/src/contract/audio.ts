import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';

export const AudioTrack = z.object({
  id: z.string(),
  title: z.string().min(1).max(60),
  summary: z.string().min(1).max(120),
  durationSec: z.int().positive(),
  sizeBytes: z.int(),
  premium: z.boolean(),
  /** The words, a paragraph at a time. */
  transcript: z.array(z.string()),
  /** A path on the server that needs no header. Null where this user may not listen. */
  url: z.string().nullable(),
});
export type AudioTrack = z.infer<typeof AudioTrack>;

export const audio = {
  list: oc.meta(openapi({ method: 'GET', path: '/audio' })).output(z.array(AudioTrack)),
};
