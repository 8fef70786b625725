import * as z from 'zod';
import { text } from './text';

/**
 * Everything that an entry may contain. The phone's editor shows a blank page when it meets a node that
 * it does not know, so these two lists configure both editors as well as the schema.
 */
export const NODES = ['heading', 'bulletList', 'orderedList', 'listItem', 'blockquote', 'hardBreak'] as const;
export const MARKS = ['bold', 'italic'] as const;

export interface RichText {
  type: 'doc' | 'paragraph' | 'text' | (typeof NODES)[number];
  text?: string;
  attrs?: { level?: number; start?: number };
  marks?: { type: (typeof MARKS)[number] }[];
  content?: RichText[];
}

export const RichText: z.ZodType<RichText, RichText> = z.object({
  type: z.enum(['doc', 'paragraph', 'text', ...NODES]),
  text: text(200_000).optional(),
  attrs: z.object({ level: z.int().optional(), start: z.int().optional() }).optional(),
  marks: z.array(z.object({ type: z.enum(MARKS) })).optional(),
  content: z.array(z.lazy(() => RichText)).optional(),
});

export function toPlainText(node: RichText): string {
  if (node.type === 'text') return node.text ?? '';
  if (node.type === 'hardBreak') return '\n';
  const inline = node.type === 'paragraph' || node.type === 'heading';
  return (node.content ?? []).map(toPlainText).join(inline ? '' : '\n');
}

export function fromPlainText(plain: string): RichText {
  const content = plain
    .split('\n')
    .map((text): RichText =>
      text ? { type: 'paragraph', content: [{ type: 'text', text }] } : { type: 'paragraph' },
    );
  return { type: 'doc', content };
}
