import type { Prompt, ReflectCategory } from '@grief/shared/prompts';
import type { CheckIn, Mood } from '@grief/shared/records/writing';
import { promptFor, promptsSuiting, reflectPrompts } from '../../data/prompts';

/** Nothing leads to "What happened": a question about the death itself is for the user to go looking for. */
const BY_MOOD: Record<Mood, ReflectCategory> = {
  1: 'getting-through',
  2: 'getting-through',
  3: 'change',
  4: 'remembering',
  5: 'living-with-it',
};

/** The first emotion that was named decides, except on a very heavy day, which is asked as little as can be. */
export function suggestionFor({ date, mood, emotions }: Pick<CheckIn, 'date' | 'mood' | 'emotions'>): Prompt {
  const suited = mood > 1 && emotions.map(promptsSuiting).find((prompts) => prompts.length > 0);
  return promptFor(date, suited || reflectPrompts(BY_MOOD[mood]));
}
