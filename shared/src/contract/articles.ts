import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';

export const Article = z.object({
  id: z.string(),
  kind: z.enum(['thought', 'guide']),
  /** Time since the loss. Grief has no steps to pass through. */
  stage: z.enum(['early', 'middle', 'later', 'any']),
  /** Only thoughts have one. */
  category: z.enum(['feelings', 'daily-life', 'other-people', 'remembering']).nullable(),
  title: z.string().min(1).max(60),
  summary: z.string().min(1).max(120),
  minutes: z.int(),
  /** Markdown. */
  body: z.string().min(1),
  /** The tool that is offered at the end. */
  tool: z.enum([
    'breathe',
    'listen',
    'journal',
    'reflect',
    'letters',
    'memory-board',
    'care-plan',
    'checklist',
    'funeral-plan',
    'funeral-homes',
    'vault',
    'family',
    'hard-dates',
    'help',
  ]),
  /** The id of the article that is offered at the end. */
  next: z.string(),
});
export type Article = z.infer<typeof Article>;

export const articles = {
  /** Every article, in reading order. `articles` is null if the caller holds this version already. */
  list: oc
    .meta(openapi({ method: 'GET', path: '/articles' }))
    .input(z.object({ version: z.string().max(64).optional() }))
    .output(z.object({ version: z.string(), articles: z.array(Article).nullable() })),
};
