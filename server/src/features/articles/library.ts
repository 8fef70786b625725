import { join } from 'node:path';
import { Article } from '@grief/shared/contract/articles';
import { lexer, walkTokens } from 'marked';
import * as z from 'zod';
import { readDocuments } from '../../core/content';

/** Slower than the usual figure: grief makes reading hard. */
const WORDS_A_MINUTE = 180;
const SHOWN = 'space paragraph heading list list_item blockquote text escape strong em link br'.split(' ');

const Body = Article.shape.body.superRefine((body, context) => {
  walkTokens(lexer(body), (token) => {
    if (!SHOWN.includes(token.type)) context.addIssue(`The app cannot show this ${token.type}: ${token.raw}`);
    if (token.type === 'link' && !token.href.startsWith('https://'))
      context.addIssue(`A link must start with https://: ${token.raw}`);
  });
});

const Written = Article.pick({ id: true, title: true, summary: true, tool: true, next: true })
  .extend({ order: z.number(), body: Body })
  .strict();

const Thought = Written.extend({ category: Article.shape.category.unwrap() }).transform(
  (thought) => ({ ...thought, kind: 'thought', stage: 'any' }) as const,
);
const Guide = Written.extend({ stage: Article.shape.stage }).transform(
  (guide) => ({ ...guide, kind: 'guide', category: null }) as const,
);

/** Writers type straight quotation marks, and readers get a book's. */
function curlQuotes(text: string): string {
  return text
    .replace(/(?<=^|[\s([]|(?:^|\s)[*_]+)"/g, '“')
    .replace(/(?<=^|[\s([“])'/g, '‘')
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}

export function readArticles(folder: string): Article[] {
  const written = [
    ...readDocuments(join(folder, 'thoughts'), Thought),
    ...readDocuments(join(folder, 'guides'), Guide),
  ];
  const ids = written.map(({ id }) => id);
  return written.map(({ order, ...article }, index) => {
    const { id, next, summary, body } = article;
    if (ids.indexOf(id) !== index) throw new Error(`A thought and a guide are both named ${id}.md.`);
    if (next === id || !ids.includes(next))
      throw new Error(`In ${id}.md, "next: ${next}" does not name another article.`);
    const minutes = Math.ceil(body.split(/\s+/).length / WORDS_A_MINUTE);
    return { ...article, minutes, summary: curlQuotes(summary), body: curlQuotes(body) };
  });
}
