import * as z from 'zod';
import { line } from '../text';

/** What the server never learns about a document, besides its contents. */
export const Details = z.object({
  name: line(120, 'Please give it a name.'),
  folder: line(60, 'Please give the folder a name.'),
  type: z.enum(['pdf', 'jpg', 'png', 'heic']),
});
export type Details = z.infer<typeof Details>;

/** A name that any file system takes, and that cannot lead out of its folder. */
export function safeName(name: string): string {
  const plain = name.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu, '-');
  // File systems count bytes, and a character can take four.
  return (
    [...plain]
      .slice(0, 60)
      .join('')
      .replace(/^[. ]+|[. ]+$/g, '') || 'Untitled'
  );
}

export function fileNameOf({ name, type }: Details): string {
  return `${safeName(name)}.${type}`;
}
