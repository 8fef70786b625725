import * as z from 'zod';
import { MARKS, NODES } from './rich-text-parts';
import { cleanText, text } from './text';

export interface RichText {
  type: 'doc' | 'paragraph' | 'text' | (typeof NODES)[number];
  text?: string;
  attrs?: { level?: number; start?: number };
  marks?: { type: (typeof MARKS)[number] }[];
  content?: RichText[];
}

/** A pasted list can start at anything, and that is no reason to refuse the words in it. */
const count = z.int().optional().catch(undefined);

export const RichText: z.ZodType<RichText, RichText> = z.object({
  type: z.enum(['doc', 'paragraph', 'text', ...NODES]),
  text: text(200_000).optional(),
  attrs: z.object({ level: count, start: count }).optional(),
  marks: z.array(z.object({ type: z.enum(MARKS) })).optional(),
  // Cleaning can leave a text node empty, and one of those blanks the whole page in either editor.
  content: z
    .array(z.lazy(() => RichText))
    .overwrite((nodes) => nodes.filter((node) => node.type !== 'text' || node.text))
    .optional(),
});

export function toPlainText(node: RichText): string {
  if (node.type === 'text') return node.text ?? '';
  if (node.type === 'hardBreak') return '\n';
  const between = node.type === 'paragraph' || node.type === 'heading' ? '' : '\n';
  // `join` would copy the words again at every level, which shows when years of entries are searched.
  return (node.content ?? []).reduce(
    (plain, inner, index) => plain + (index ? between : '') + toPlainText(inner),
    '',
  );
}

export function fromPlainText(plain: string): RichText {
  const content = plain
    .split(/\r?\n/)
    .map((text): RichText =>
      text ? { type: 'paragraph', content: [{ type: 'text', text }] } : { type: 'paragraph' },
    );
  return { type: 'doc', content };
}

const EXCERPT_LENGTH = 100;

/** The first few words, on one line. It ends between words where the script has spaces. */
export function excerptOf(body: RichText): string {
  const plain = toPlainText(body).replace(/\s+/g, ' ').trim();
  if (plain.length <= EXCERPT_LENGTH) return plain;
  return `${cleanText(plain.slice(0, EXCERPT_LENGTH)).replace(/[.,;:]? \S{0,30}$/, '')}…`;
}
