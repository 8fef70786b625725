import * as z from 'zod';

export const REFLECT_CATEGORIES = {
  'getting-through': 'Getting through today',
  missing: 'Missing them',
  remembering: 'Remembering',
  guilt: 'Guilt and regret',
  anger: 'Anger',
  'mixed-feelings': 'Mixed feelings',
  'what-happened': 'What happened',
  'other-people': 'Other people',
  change: 'Worry and change',
  'living-with-it': 'Living with it',
} as const;
export type ReflectCategory = keyof typeof REFLECT_CATEGORIES;

/** The feelings that a check-in offers. */
export const EMOTIONS = [
  'Sad',
  'Longing',
  'Lonely',
  'Numb',
  'Tired',
  'Anxious',
  'Overwhelmed',
  'Angry',
  'Guilty',
  'Relieved',
  'Calm',
  'Grateful',
  'Hopeful',
];

/** Check-ins and entries keep a prompt's id, so an id is never given to a different question. */
const question = { id: z.string().regex(/^[a-z-]{1,80}$/), text: z.string().min(10).max(160) };

const Prompt = z.discriminatedUnion('kind', [
  z.strictObject({
    ...question,
    kind: z.literal('checkin'),
    category: z.enum(['feelings', 'body', 'the-day', 'people', 'remembering', 'needs']),
  }),
  z.strictObject({
    ...question,
    kind: z.literal('reflect'),
    category: z.enum(Object.keys(REFLECT_CATEGORIES) as ReflectCategory[]),
    /** The feelings after which a check-in may suggest it. */
    suits: z.array(z.enum(EMOTIONS)).optional(),
  }),
]);
export type Prompt = z.infer<typeof Prompt>;

/** content/prompts.json */
export const Prompts = z
  .array(Prompt)
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'Two prompts have the same id.')
  .refine((all) => all.some(({ kind }) => kind === 'checkin'), 'There is no check-in prompt.')
  .refine(
    (all) =>
      Object.keys(REFLECT_CATEGORIES).every((name) =>
        all.some(({ kind, category }) => kind === 'reflect' && category === name),
      ),
    'Every Reflect category needs a prompt.',
  );
