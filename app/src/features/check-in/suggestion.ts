import type { Prompt, ReflectCategory } from '@grief/shared/prompts';
import type { CheckIn, Mood } from '@grief/shared/records/writing';
import { promptFor, reflectPrompts } from '../../data/prompts';

/** Nothing leads to "What happened": a question about the death itself is for the user to go looking for. */
export const EMOTIONS: Record<string, ReflectCategory> = {
  Sad: 'missing',
  Longing: 'missing',
  Lonely: 'other-people',
  Numb: 'getting-through',
  Tired: 'getting-through',
  Anxious: 'change',
  Overwhelmed: 'getting-through',
  Angry: 'anger',
  Guilty: 'guilt',
  Relieved: 'mixed-feelings',
  Calm: 'living-with-it',
  Grateful: 'remembering',
  Hopeful: 'living-with-it',
};

const BY_MOOD: Record<Mood, ReflectCategory> = {
  1: 'getting-through',
  2: 'getting-through',
  3: 'change',
  4: 'remembering',
  5: 'living-with-it',
};

/** The first emotion that was named decides. A very heavy day is asked little, and a heavy one not to look ahead. */
export function suggestionFor({ date, mood, emotions }: Pick<CheckIn, 'date' | 'mood' | 'emotions'>): Prompt {
  const fitting = emotions
    .map((emotion) => EMOTIONS[emotion])
    .find((category) => category && (mood > 2 || (mood === 2 && category !== 'living-with-it')));
  return promptFor(date, reflectPrompts(fitting ?? BY_MOOD[mood]));
}
