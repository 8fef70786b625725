import * as z from 'zod';
import { Instant } from '../dates';
import { RichText } from '../rich-text';
import { Id, text } from '../text';

export const ANSWER_LENGTH = 3000;

const AnswerId = z.enum([
  'name',
  'age',
  'home',
  'died',
  'speaker',
  'parents',
  'life',
  'traits',
  'loves',
  'story',
  'secondStory',
  'thirdStory',
  'together',
  'hopes',
  'leaves',
  'goodbye',
  'family',
  'before',
  'service',
  'donations',
]);
export type AnswerId = z.infer<typeof AnswerId>;

/** What a draft is made from. */
export const TributeBrief = z.object({
  type: z.enum(['obituary', 'eulogy']),
  forBaby: z.boolean(),
  answers: z.partialRecord(AnswerId, text(ANSWER_LENGTH)),
  tone: z.enum(['formal', 'warm', 'light']),
  targetWords: z.int().min(50).max(1500),
});
export type TributeBrief = z.infer<typeof TributeBrief>;

const Wording = z.object({ body: RichText, byAi: z.boolean() });
export type Wording = z.infer<typeof Wording>;

export const TributeDraft = TributeBrief.extend({
  ...Wording.shape,
  personId: Id.nullable(),
  /** What each new draft took the place of, newest first. */
  earlier: z.array(Wording.extend({ keptAt: Instant })),
  createdAt: Instant,
});
export type TributeDraft = z.infer<typeof TributeDraft>;
