import * as z from 'zod';
import { ProfileFields } from './contract/profile';
import { EMOTIONS } from './prompts';
import { Person } from './records/person';
import { CheckIn } from './records/writing';

/** People move between facing the loss and rebuilding life, and need rest from both. A week has some of each. */
const Side = z.enum(['rest', 'loss', 'life', 'practical']);
export type Side = z.infer<typeof Side>;

const Relationship = Person.shape.relationship.unwrap();

const Suggestion = z.strictObject({
  id: z.string(),
  side: Side,
  /** NAME stands for the person who died. */
  text: z.string().max(120),
  tool: z
    .enum([
      'Breathing',
      'AudioLibrary',
      'CheckIn',
      'Journal',
      'Letters',
      'Reflect',
      'Thoughts',
      'MemoryBoard',
      'Checklist',
      'Funeral',
      'Finder',
      'Family',
      'Tributes',
      'Vault',
    ])
    .optional(),
  guide: z.string().optional(),
  /** Days since the death. */
  fromDay: z.int().default(0),
  untilDay: z.number().default(Infinity),
  takesEffort: z.boolean().default(false),
  /** Only after the death of one of these. */
  after: z.array(Relationship).optional(),
});
export type Suggestion = z.infer<typeof Suggestion>;

/** content/care-plan.json */
export const CarePlanContent = z.strictObject({ system: z.string(), suggestions: z.array(Suggestion) });

/** All that a plan is tailored to. It holds none of the user's own words. */
export const Situation = z.object({
  focus: ProfileFields.shape.focus,
  relationship: Relationship.nullable(),
  daysSince: z.int().min(0).nullable(),
  moods: z.array(CheckIn.shape.mood).max(14),
  emotions: z.array(z.enum(EMOTIONS)).max(EMOTIONS.length),
  /** Suggestions not to make again. */
  had: z.array(z.string().max(80)).max(100),
});
export type Situation = z.infer<typeof Situation>;

/** When the day is not known, nothing is suggested that belongs only to the first days or to much later. */
const ASSUMED_DAYS = 40;

function sidesOfWeek({ focus }: Situation): Side[] {
  if (!focus.includes('practical')) return ['rest', 'loss', 'life', 'rest', 'loss', 'life'];
  return [
    'rest',
    'practical',
    'loss',
    'life',
    'practical',
    focus.includes('emotional') ? 'loss' : 'practical',
  ];
}

/** For each place in a week, the suggestions that could fill it. */
export function optionsForWeek(suggestions: Suggestion[], situation: Situation): Suggestion[][] {
  const { relationship, daysSince, moods, had } = situation;
  const days = daysSince ?? ASSUMED_DAYS;
  const heavy = moods.filter((mood) => mood <= 2).length > moods.length / 2;
  const fitting = suggestions.filter(
    ({ fromDay, untilDay, takesEffort, after }) =>
      days >= fromDay &&
      days <= untilDay &&
      !(heavy && takesEffort) &&
      (!after || after.some((each) => each === relationship)),
  );
  return sidesOfWeek(situation).map((side) => {
    const all = fitting
      .filter((suggestion) => suggestion.side === side)
      .sort((a, b) => Number(!a.after) - Number(!b.after));
    const fresh = all.filter(({ id }) => !had.includes(id));
    return fresh.length > 0 ? fresh : all;
  });
}

/** Takes the `preferred` id for each place where it is on offer and not yet taken. Otherwise the weeks take turns. */
export function chooseWeek(options: Suggestion[][], week: number, preferred: string[] = []): Suggestion[] {
  return options.reduce<Suggestion[]>((chosen, offered, place) => {
    const left = offered.filter((suggestion) => !chosen.includes(suggestion));
    const pick = left.find(({ id }) => id === preferred[place]) ?? left[(2 * (week - 1)) % left.length];
    return pick ? [...chosen, pick] : chosen;
  }, []);
}
