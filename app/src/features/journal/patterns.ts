import { addDays } from '@grief/shared/dates';
import { MOODS, type CheckIn, type JournalEntry, type Mood } from '@grief/shared/records/writing';
import { countTags } from './tags';

const MOST_TAGS = 5;

export interface DayMood {
  day: string;
  /** The average of that day's check-in and entries. Null for a day with neither. */
  mood: number | null;
}

interface Patterns {
  /** Every day of the span, oldest first. */
  days: DayMood[];
  emotions: ReturnType<typeof countTags>;
  tags: ReturnType<typeof countTags>;
}

/** What the `span` days up to and including today hold. */
export function findPatterns(
  allCheckIns: CheckIn[],
  allEntries: JournalEntry[],
  today: string,
  span: number,
): Patterns {
  const moods = new Map(
    Array.from({ length: span }, (_, index) => [addDays(today, index + 1 - span), [] as number[]]),
  );
  const checkIns = allCheckIns.filter(({ date }) => moods.has(date));
  const entries = allEntries.filter(({ date }) => moods.has(date));
  for (const { date, mood } of [...checkIns, ...entries]) if (mood) moods.get(date)?.push(mood);

  return {
    days: [...moods].map(([day, given]) => ({
      day,
      mood: given.length > 0 ? given.reduce((sum, mood) => sum + mood) / given.length : null,
    })),
    emotions: countTags(checkIns.flatMap(({ emotions }) => emotions)).slice(0, MOST_TAGS),
    tags: countTags(entries.flatMap(({ tags }) => tags)).slice(0, MOST_TAGS),
  };
}

/** "Heavy", or "Heavy to in between" for an average that falls between two moods. */
export function moodInWords(average: number): string {
  const [below, above] = [MOODS[Math.floor(average) as Mood], MOODS[Math.ceil(average) as Mood]];
  return below === above ? below : `${below} to ${above.toLowerCase()}`;
}
