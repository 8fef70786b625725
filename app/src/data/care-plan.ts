import content from '@grief/content/care-plan.json';
import {
  CarePlanContent,
  chooseWeek,
  optionsForWeek,
  type Situation,
  type Suggestion,
} from '@grief/shared/care-plan';
import type { Profile } from '@grief/shared/contract/profile';
import { addDays, daysBetween, localDay } from '@grief/shared/dates';
import { derivedId } from '@grief/shared/ids';
import { oneAtATime } from '@grief/shared/in-turn';
import type { CarePlanItem } from '@grief/shared/records/care-plan-item';
import type { Person } from '@grief/shared/records/person';
import type { Destination } from '../routes';
import { useToday } from './locale';
import { mostRecentLoss, usePeople } from './people';
import { useRecords, type Start } from './records/hooks';
import { useProfile, useUserData } from './user-data';

const { suggestions } = CarePlanContent.parse(content);
const inTurn = oneAtATime();

export type Item = Start<'carePlanItem'>;

export function suggestionOf({ data }: Item): Suggestion | undefined {
  return suggestions.find(({ id }) => id === data.suggestionId);
}

/** The tool or guide that an item mentions. */
export function destinationOf(item: Item): Destination | undefined {
  const { tool, guide } = suggestionOf(item) ?? {};
  return guide ? { screen: 'Article', params: { id: guide } } : tool && { screen: tool };
}

interface Week {
  week: number;
  starts: string;
  situation: Situation;
  /** A week's items, not yet stored. Every device gives them the same ids. */
  suggest(situation: Situation, preferred?: string[]): Item[];
}

export function weekOf(profile: Profile, person: Person | undefined, today: string): Week {
  const joined = localDay(new Date(profile.createdAt));
  const week = Math.floor(Math.max(0, daysBetween(joined, today)) / 7) + 1;
  const starts = addDays(joined, 7 * (week - 1));
  const daysSince = person?.deathDate ? Math.max(0, daysBetween(person.deathDate, starts)) : null;
  const toItem = ({ id, text }: Suggestion, order: number): Item => ({
    id: derivedId(profile.id, `care plan ${week} ${id}`),
    revs: [],
    data: {
      week,
      order,
      text: text.replace('NAME', () => person?.name || 'them'),
      source: 'generated',
      suggestionId: id,
      done: false,
    },
  });
  return {
    week,
    starts,
    situation: {
      focus: profile.focus,
      relationship: person?.relationship ?? null,
      daysSince,
      moods: [],
      emotions: [],
      had: [],
    },
    suggest: (situation, preferred) =>
      chooseWeek(optionsForWeek(suggestions, situation), week, preferred).map(toItem),
  };
}

export interface CarePlan extends Week {
  items: Item[];
  /** Null removes an item. */
  change(changes: [Item, CarePlanItem | null][]): Promise<void>;
}

function inOrder(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.data.order - b.data.order || a.id.localeCompare(b.id));
}

/** This week's plan. A new week is stored when it is first changed, so only looking at it writes nothing. */
export function useCarePlan(): CarePlan | undefined {
  const profile = useProfile();
  const { records } = useUserData();
  const today = useToday();
  const [people, stored] = [usePeople(), useRecords('carePlanItem')];
  if (!people || !stored) return undefined;

  const current = weekOf(profile, mostRecentLoss(people)?.data, today);
  const generated = stored.filter(({ data }) => data.source === 'generated' && data.week === current.week);
  // What the user added stays until they have done it.
  const manual = stored.filter(
    ({ data }) => data.source === 'manual' && (data.week === current.week || !data.done),
  );
  // A week is stored an item at a time, and must look whole meanwhile, or if that is cut short.
  const suggested = current.suggest(current.situation);
  const unstored = suggested
    .filter((item) => !generated.some(({ id }) => id === item.id))
    .slice(0, Math.max(0, suggested.length - generated.length));
  return {
    ...current,
    items: [...inOrder([...generated, ...unstored]), ...inOrder(manual)],
    change: (changes) =>
      inTurn(async () => {
        // The change before this one may have stored the week since it was drawn, and its tick must stand.
        const settled = [...(await records.list('carePlanItem')), ...changes.map(([item]) => item)];
        for (const item of unstored) {
          if (!settled.some(({ id }) => id === item.id)) await records.save('carePlanItem', item, item.data);
        }
        for (const [item, data] of changes) {
          if (data || item.revs.length > 0) await records.save('carePlanItem', item, data);
        }
      }),
  };
}
