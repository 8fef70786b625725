import * as z from 'zod';
import { Day, Instant } from '../dates';
import { derivedId } from '../ids';
import { RichText } from '../rich-text';
import { cleanText, Id, line, text } from '../text';

export const MOODS = { 1: 'Very heavy', 2: 'Heavy', 3: 'In between', 4: 'Lighter', 5: 'Light' } as const;
export type Mood = keyof typeof MOODS;
const Mood = z.literal([1, 2, 3, 4, 5]);

export const CheckIn = z.object({
  date: Day,
  mood: Mood,
  emotions: z.array(line(40)).max(20),
  note: text(1000),
  promptId: line(80),
});
export type CheckIn = z.infer<typeof CheckIn>;

/** Every device arrives at the same id for a day, which is what makes it one check-in a day. */
export function checkInId(userId: string, day: string): string {
  return derivedId(userId, day);
}

export const Title = z.string().overwrite(cleanText).max(120, 'Please keep the title to 120 characters.');

export const JournalEntry = z.object({
  title: Title,
  body: RichText,
  mood: Mood.nullable(),
  tags: z.array(line(40)).max(10, 'An entry can have up to 10 tags.'),
  promptId: line(80).nullable(),
  /** The writer's own day, which travel does not change. */
  date: Day,
  createdAt: Instant,
  updatedAt: Instant,
});
export type JournalEntry = z.infer<typeof JournalEntry>;

export const Letter = z.object({
  personId: Id.nullable(),
  title: Title,
  body: RichText,
  createdAt: Instant,
});
export type Letter = z.infer<typeof Letter>;
