import * as z from 'zod';
import { Day } from './dates';
import { Circumstance, StartingEvent } from './records/checklist';

const Link = z.strictObject({ name: z.string(), url: z.url({ protocol: /^https$/ }) });

const Count = z.strictObject({
  from: StartingEvent,
  amount: z.int().positive(),
  unit: z.enum(['days', 'workingDays', 'months', 'monthEnds']),
});
export type Count = z.infer<typeof Count>;

/** What the user has said, or that they died in one place and lived in another. */
const Condition = z.enum([...Circumstance.options, 'awayFromHome']);
export type Condition = z.infer<typeof Condition>;

export const STAGES = ['hours', 'days', 'weeks', 'months'] as const;

export const Step = z.strictObject({
  id: z.string(),
  stage: z.enum(STAGES),
  kind: z.enum(['duty', 'claim', 'advice']),
  title: z.string(),
  text: z.string(),
  /** It has a count only where the sources agree on one. */
  deadline: z
    .strictObject({
      /** With a count, this is followed by "That is by" and the date, so it must end with the limit that is counted. */
      words: z.string(),
      count: Count.optional(),
      waitsForInvestigation: z.boolean().optional(),
    })
    .optional(),
  /** Who usually does it. */
  by: z.string().optional(),
  phone: z.string().optional(),
  link: Link.optional(),
  only: z.array(Condition).default([]),
  unless: z.array(Condition).default([]),
  /** The id of a step in everywhere.json that would be too late if it came first. */
  comesBefore: z.string().optional(),
  /** It joins the short path when the burial is within a day or two. */
  beforeBurial: z.boolean().optional(),
  checked: Day,
});
export type Step = z.infer<typeof Step>;

/** Registration follows where they died. Benefits and the estate follow where they lived. */
export const Steps = z.strictObject({ died: z.array(Step), lived: z.array(Step) });

export const JurisdictionGuide = Steps.extend({ name: z.string(), authority: Link.optional() });
export type JurisdictionGuide = z.infer<typeof JurisdictionGuide>;
